import {useMemo} from 'react';
import {findInvoiceItem} from '../../../domain/invoices/invoiceList';
import {useToday} from '../../contexts/TodayContext';
import {useRecords} from '../../hooks/useRecords';
import {useInvoiceContext} from './useInvoiceContext';

export function useInvoiceItem(invoiceId: string) {
  const context = useInvoiceContext();
  const transactions = useRecords('transactions');
  const today = useToday();
  return useMemo(
    () => findInvoiceItem(invoiceId, context, transactions, today),
    [invoiceId, context, transactions, today],
  );
}
