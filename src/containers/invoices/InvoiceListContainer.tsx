import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {listInvoiceItems} from '../../../domain/invoices/invoiceList';
import {isPending} from '../../../domain/invoices/invoiceStatus';
import {useToday} from '../../contexts/TodayContext';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsPremium, useRecords, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import type {SectionProps} from '../../navigation/types';
import {InvoiceListScreen} from '../../screens/invoices/InvoiceListScreen';
import {useInvoiceContext} from './useInvoiceContext';
import {useNoticePolling} from './useNoticePolling';

const POLL_INTERVAL_MS = 15_000;

export function InvoiceListContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const context = useInvoiceContext();
  const transactions = useRecords('transactions');
  const today = useToday();
  const items = useMemo(
    () => listInvoiceItems(context, transactions, today),
    [context, transactions, today],
  );
  const openInvoice = useCallback(
    (invoiceId: string) => navigation.navigate('Invoice', {invoiceId}),
    [navigation],
  );
  useNoticePolling(
    items.some(({invoice}) => isPending(invoice)),
    POLL_INTERVAL_MS,
  );
  return (
    <InvoiceListScreen
      sectionTabs={sectionTabs}
      items={items}
      isPremium={useIsPremium()}
      syncStates={useSyncStates('invoices')}
      refusalActions={useRefusalActions('invoices')}
      refresh={usePullToRefresh()}
      onAdd={() => navigation.navigate('InvoiceEditor')}
      onOpen={openInvoice}
      onUpgrade={useOpenSubscription()}
    />
  );
}
