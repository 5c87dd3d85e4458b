import {useIsFocused} from '@react-navigation/native';
import {refreshInvoicesContract} from '../../../domain/invoices/contracts';
import {useRepository} from '../../contexts/SessionContext';
import {usePolling} from '../../hooks/usePolling';
import {useIsOnline} from '../../hooks/useRecords';

/** Asks for SdI's notices while the visible screen shows a pending invoice. */
export function useNoticePolling(hasPendingInvoice: boolean, intervalMs: number): void {
  const repository = useRepository();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  async function refreshInvoices() {
    // A failure needs no message: the next poll repeats the request.
    await repository.callFunction(refreshInvoicesContract, {}).catch(() => {});
  }

  usePolling(refreshInvoices, intervalMs, hasPendingInvoice && isFocused && isOnline);
}
