import {useTranslation} from 'react-i18next';
import type {AccountantRequest} from '../../../domain/accountant/accountantRequest';
import {createShareLinkContract} from '../../../domain/accountant/contracts';
import {SHARE_LIFETIME_DAYS} from '../../../domain/accountant/shareLink';
import {showToast} from '../../components/feedback/toasts';
import {useOverlays} from '../../contexts/OverlayContext';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCopyText} from '../../hooks/useCopyText';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {useIsPremium} from '../../hooks/useRecords';
import type {LinkActions} from '../../screens/accountant/RequestScreen';
import {buildRevokeRequests, buildShareRequests} from './shareRequests';

export function useLinkActions(request: AccountantRequest, documentIds: string[]): LinkActions {
  const {t} = useTranslation();
  const {requestConfirmation} = useOverlays();
  const {store, commitRequests, cancelCalls, callFunction} = useRepository();
  const copyText = useCopyText();
  const isPremium = useIsPremium();
  const openSubscription = useOpenSubscription();
  const {id: requestId, shareId, recipientEmail: email} = request;

  const sending = useAsyncAction(async () => {
    const isConfirmed =
      shareId === null ||
      (await requestConfirmation({
        title: t('accountant.link.renewTitle'),
        message: t('accountant.link.renewMessage', {email, dayCount: SHARE_LIFETIME_DAYS}),
        confirmLabel: t('accountant.request.send'),
      }));
    if (isConfirmed) {
      await commitRequests(buildShareRequests(request, documentIds, store.getState().outbox));
    }
  });

  const cancellation = useAsyncAction(async () => {
    await cancelCalls({collection: 'accountantRequests', id: requestId});
    showToast(t('common.sendCancelled'));
  });

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('accountant.link.revokeTitle'),
      message: t('accountant.link.revokeMessage'),
      confirmLabel: t('accountant.link.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitRequests(buildRevokeRequests(request));
    }
  });

  const copying = useAsyncAction(async () => {
    if (shareId !== null) {
      const {url} = await callFunction(createShareLinkContract, {requestId, shareId});
      copyText(t('accountant.link.name'), url);
    }
  });

  const isSendErrorResolved = sending.error?.code === 'shareEmpty' && documentIds.length > 0;
  const sendError = isSendErrorResolved ? null : sending.error;
  return {
    isCopying: copying.isRunning,
    error: sendError ?? cancellation.error ?? revocation.error ?? copying.error,
    onSend: isPremium ? sending.run : openSubscription,
    onCancelSend: cancellation.run,
    onCopy: copying.run,
    onRevoke: revocation.run,
  };
}
