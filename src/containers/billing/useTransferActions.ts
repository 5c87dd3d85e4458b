import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  cancelTransferContract,
  confirmTransferContract,
  retryTransferContract,
} from '../../../domain/billing/contracts';
import type {SetAside} from '../../../domain/setAside/setAside';
import type {TransferAction} from '../../components/billing/TransferFooter';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {useOverlays} from '../../contexts/OverlayContext';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';

/** The calls are never queued, so the screen shows only a status that the server has stored. */
export function useTransferActions() {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {requestConfirmation} = useOverlays();
  const {callFunction} = useRepository();
  const reportGuideAction = useReportGuideAction();
  const [latestAction, setLatestAction] = useState<TransferAction | null>(null);

  async function confirmTransfer({id, amountCents}: SetAside) {
    const isConfirmed = await requestConfirmation({
      title: t('billing.transfer.confirm.title', {amount: formatAmount(amountCents)}),
      message: t('billing.transfer.confirm.message'),
      confirmLabel: t('billing.transfer.confirm.accept'),
      cancelLabel: t('billing.transfer.confirm.dismiss'),
    });
    if (isConfirmed) {
      await callFunction(confirmTransferContract, {setAsideId: id, amountCents});
      reportGuideAction('saveTransfer');
    }
  }

  async function cancelTransfer({id}: SetAside) {
    const isConfirmed = await requestConfirmation({
      title: t('billing.transfer.cancel.title'),
      message: t('billing.transfer.cancel.message'),
      confirmLabel: t('billing.transfer.cancel.action'),
      cancelLabel: t('billing.transfer.cancel.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction(cancelTransferContract, {setAsideId: id});
    }
  }

  async function retryTransfer({id}: SetAside) {
    const {status} = await callFunction(retryTransferContract, {setAsideId: id});
    if (status === 'done') {
      reportGuideAction('saveTransfer');
    }
  }

  const handlers = {confirm: confirmTransfer, cancel: cancelTransfer, retry: retryTransfer};
  const {run, isRunning, error} = useAsyncAction((action: TransferAction, transfer: SetAside) => {
    setLatestAction(action);
    return handlers[action](transfer);
  });
  return {runAction: run, runningAction: isRunning ? latestAction : null, actionError: error};
}
