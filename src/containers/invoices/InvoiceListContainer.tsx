import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {isPending} from '../../../domain/invoices/invoiceStatus';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsPremium, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import type {SectionProps} from '../../navigation/types';
import {InvoiceListScreen} from '../../screens/invoices/InvoiceListScreen';
import {useInvoiceItems} from './useInvoiceItems';
import {useNoticePolling} from './useNoticePolling';

const POLL_INTERVAL_MS = 15_000;

export function InvoiceListContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const items = useInvoiceItems();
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
