import {refreshInvoicesContract} from '../../../domain/invoices/contracts';
import {useRepository} from '../../contexts/SessionContext';
import {useFocusedPolling} from '../../hooks/useFocusedPolling';
import {useIsOnline} from '../../hooks/useRecords';

/** Asks for SdI's notices while the visible screen shows a pending invoice. */
export function useNoticePolling(hasPendingInvoice: boolean, intervalMs: number): void {
  const repository = useRepository();
  const isOnline = useIsOnline();

  async function refreshInvoices() {
    // A failure needs no message: the next poll repeats the request.
    await repository.callFunction(refreshInvoicesContract, {}).catch(() => {});
  }

  useFocusedPolling(refreshInvoices, intervalMs, hasPendingInvoice && isOnline);
}
