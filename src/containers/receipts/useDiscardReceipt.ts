import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipts/receipt';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useOverlays} from '../../contexts/OverlayContext';
import {useSession} from '../../contexts/SessionContext';
import {discardReceipt} from '../../services/media/receiptActions';

/** Returns a function that discards a receipt after the user confirms. */
export function useDiscardReceipt() {
  const {t} = useTranslation();
  const session = useSession();
  const {requestConfirmation} = useOverlays();
  return useCallback(
    async (receipt: Receipt) => {
      const isConfirmed = await requestConfirmation({
        title: t('receipts.discard.title'),
        message: t('receipts.discard.message'),
        confirmLabel: t('receipts.discard.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await discardReceipt(session, receipt).then(
          () => showToast(t('receipts.discard.done')),
          showErrorToast,
        );
      }
    },
    [requestConfirmation, session, t],
  );
}
