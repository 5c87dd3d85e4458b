import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {listPendingReceipts} from '../../../domain/receipts/receiptProgress';
import type {PendingReceiptsProps} from '../../components/receipts/PendingReceipts';
import {useRecords, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useDiscardReceipt} from './useDiscardReceipt';
import {useRecognitionPolling} from './useRecognitionPolling';

export function usePendingReceipts(): PendingReceiptsProps {
  const navigation = useNavigation();
  const allReceipts = useRecords('receipts');
  const syncStates = useSyncStates('receipts');
  const receipts = useMemo(
    () => listPendingReceipts(allReceipts, syncStates),
    [allReceipts, syncStates],
  );
  useRecognitionPolling(receipts);
  return {
    receipts,
    syncStates,
    onOpen: ({id, transactionId}) =>
      transactionId === null
        ? navigation.navigate('ReceiptReview', {receiptId: id})
        : navigation.navigate('TransactionForm', {transactionId}),
    onRetry: useRefusalActions('receipts').onRetry,
    onDiscard: useDiscardReceipt(),
  };
}
