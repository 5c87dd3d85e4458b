import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getIsoMonth} from '../../../domain/dates/isoDate';
import type {TransactionActions} from '../../components/transactions/TransactionListItem';
import {useToday} from '../../contexts/TodayContext';
import {useBackPress} from '../../hooks/useBackPress';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRecords, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {TabScreenProps} from '../../navigation/types';
import {TransactionListScreen} from '../../screens/transactions/TransactionListScreen';
import {usePendingReceipts} from '../receipts/usePendingReceipts';

/** Android's back button closes the search. As a component, it keeps focus renders from the list. */
function SearchBackHandler({onClose}: {onClose: () => void}) {
  useBackPress(onClose, useIsFocused());
  return null;
}

export function TransactionListContainer({navigation, route}: TabScreenProps<'Transactions'>) {
  const {t} = useTranslation();
  const today = useToday();
  const {month = getIsoMonth(today), typeFilter = 'all', isSearching = false} = route.params ?? {};
  const transactions = useRecords('transactions');
  const invoices = useRecords('invoices');
  const syncStates = useSyncStates('transactions');
  const pendingReceipts = usePendingReceipts();
  const refresh = usePullToRefresh();
  const refusalActions = useRefusalActions('transactions');
  const deleteWithUndo = useUndoableDelete('transactions', t('transactions.deleted'));

  const invoiceNumbersById = useMemo(
    () => new Map(invoices.map(({id, number}) => [id, number])),
    [invoices],
  );
  const actions = useMemo<TransactionActions>(
    () => ({
      ...refusalActions,
      onOpen: transactionId => navigation.navigate('TransactionForm', {transactionId}),
      onDelete: deleteWithUndo,
    }),
    [refusalActions, navigation, deleteWithUndo],
  );

  return (
    <>
      <TransactionListScreen
        transactions={transactions}
        syncStates={syncStates}
        invoiceNumbersById={invoiceNumbersById}
        pendingReceipts={pendingReceipts}
        filters={{month, typeFilter, isSearching}}
        actions={actions}
        refresh={refresh}
        onChangeFilters={navigation.setParams}
        onAdd={() =>
          navigation.navigate('TransactionForm', typeFilter === 'all' ? {} : {type: typeFilter})
        }
        onCapture={() => navigation.navigate('ReceiptCapture')}
        onImport={() => navigation.navigate('Import')}
      />
      {isSearching && (
        <SearchBackHandler onClose={() => navigation.setParams({isSearching: false})} />
      )}
    </>
  );
}
