import type {Receipt} from '../../../domain/receipts/receipt';
import {isAwaitingRecognition} from '../../../domain/receipts/receiptStatus';
import {useRepository} from '../../contexts/SessionContext';
import {useFocusedPolling} from '../../hooks/useFocusedPolling';
import {useIsOnline} from '../../hooks/useRecords';

const POLL_INTERVAL_MS = 5000;

/** Fetches the results of recognition that another device started, while the screen is focused. */
export function useRecognitionPolling(receipts: readonly Receipt[]): void {
  const repository = useRepository();
  const isOnline = useIsOnline();
  useFocusedPolling(
    () => repository.pullChanges(['receipts']),
    POLL_INTERVAL_MS,
    isOnline && receipts.some(isAwaitingRecognition),
  );
}
