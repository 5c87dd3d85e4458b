import {useNavigation} from '@react-navigation/native';
import type {Receipt} from '../../../domain/receipts/receipt';
import {isAwaitingRecognition} from '../../../domain/receipts/receiptStatus';
import {useRepository} from '../../contexts/SessionContext';
import {usePolling} from '../../hooks/usePolling';
import {useIsOnline} from '../../hooks/useRecords';

const POLL_INTERVAL_MS = 5000;

/** Fetches the results of recognition that another device started, while the screen is focused. */
export function useRecognitionPolling(receipts: readonly Receipt[]): void {
  const navigation = useNavigation();
  const repository = useRepository();
  const isOnline = useIsOnline();

  async function pullReceipts() {
    if (navigation.isFocused()) {
      await repository.pullChanges(['receipts']);
    }
  }

  usePolling(pullReceipts, POLL_INTERVAL_MS, isOnline && receipts.some(isAwaitingRecognition));
}
