import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {CollectionName, RecordInput} from '../../domain/records/collections';
import {showErrorToast, showToast} from '../components/feedback/toasts';
import {useRepository} from '../contexts/SessionContext';

/** Returns a function that deletes a record and shows `message` with an Undo action. */
export function useUndoableDelete<Name extends CollectionName>(collection: Name, message: string) {
  const {t} = useTranslation();
  const repository = useRepository();
  return useCallback(
    (record: RecordInput<Name>) => {
      const restoreRecord = () => repository.saveRecord(collection, record).catch(showErrorToast);
      return repository
        .deleteRecord(collection, record)
        .then(
          () => showToast(message, {label: t('common.undo'), onPress: restoreRecord}),
          showErrorToast,
        );
    },
    [collection, message, repository, t],
  );
}
