import type {CollectionName} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {RefusalProps} from '../components/feedback/SyncStatus';
import {useSyncStates} from './useRecords';
import {useRefusalActions} from './useRefusalActions';

/** Returns the props of `RefusalMessage` for a collection that holds one record per user. */
export function useSingletonRefusal(collection: CollectionName): RefusalProps {
  return {
    recordId: SINGLETON_ID,
    syncState: useSyncStates(collection).get(SINGLETON_ID),
    actions: useRefusalActions(collection),
  };
}
