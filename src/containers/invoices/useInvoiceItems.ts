import {useMemo} from 'react';
import {listInvoiceItems} from '../../../domain/invoices/invoiceList';
import {useToday} from '../../contexts/TodayContext';
import {useRecords} from '../../hooks/useRecords';
import {useInvoiceContext} from './useInvoiceContext';

export function useInvoiceItems() {
  const context = useInvoiceContext();
  const transactions = useRecords('transactions');
  const today = useToday();
  return useMemo(
    () => listInvoiceItems(context, transactions, today),
    [context, transactions, today],
  );
}
