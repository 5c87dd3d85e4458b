import {useTranslation} from 'react-i18next';
import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';

/**
 * Returns a function that saves a record and shows `message` with an Undo action, which restores
 * `previousRecord`, or deletes the record if there was none. It rejects if the save fails.
 */
export function useUndoableSave<Name extends CollectionName>(collection: Name) {
  const {t} = useTranslation();
  const repository = useRepository();
  return async (
    record: RecordInput<Name>,
    previousRecord: RecordInput<Name> | null,
    message: string,
  ) => {
    await repository.saveRecord(collection, record);
    const undoSave = () =>
      previousRecord
        ? repository.saveRecord(collection, previousRecord)
        : repository.deleteRecord(collection, record);
    showToast(message, {label: t('common.undo'), onPress: () => undoSave().catch(showErrorToast)});
  };
}
