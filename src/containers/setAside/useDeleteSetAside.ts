import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {AppError} from '../../../domain/errors/AppError';
import {getSpentCents} from '../../../domain/setAside/balance';
import type {SetAside} from '../../../domain/setAside/setAside';
import {showErrorToast} from '../../components/feedback/toasts';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';

/** Returns a function that deletes a record unless it is spent, and returns whether it did. */
export function useDeleteSetAside() {
  const {t} = useTranslation();
  const {history} = useTaxPosition().setAside;
  const deleteRecord = useUndoableDelete('setAsides', t('setAside.form.deleted'));
  return useCallback(
    (record: SetAside): boolean => {
      if (getSpentCents(history, record.id) > 0) {
        showErrorToast(new AppError('transferAlreadySpent', `record ${record.id} is spent`));
        return false;
      }
      void deleteRecord(record);
      return true;
    },
    [deleteRecord, history],
  );
}
