import {useMemo} from 'react';
import type {CollectionName} from '../../domain/records/collections';
import {showErrorToast} from '../components/feedback/toasts';
import {useRepository} from '../contexts/SessionContext';

export interface RefusalActions {
  onRetry: (id: string) => void;
  onDiscard: (id: string) => void;
}

/** What the user can do about a change to a record of `collection` that the server refused. */
export function useRefusalActions(collection: CollectionName): RefusalActions {
  const repository = useRepository();
  return useMemo(
    () => ({
      onRetry: id => repository.retryRefused({collection, id}).catch(showErrorToast),
      onDiscard: id => repository.discardChanges({collection, id}).catch(showErrorToast),
    }),
    [collection, repository],
  );
}
