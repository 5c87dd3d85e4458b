import type {IsoDate} from '../../../domain/dates/isoDate';
import {listInvoiceItems} from '../../../domain/invoices/invoiceList';
import type {InvoiceContext} from '../../../domain/invoices/invoiceTerms';
import type {Transaction} from '../../../domain/transactions/transaction';
import {useToday} from '../../contexts/TodayContext';
import {useRecords} from '../../hooks/useRecords';
import {memoizeBySources} from '../../stores/memoizeBySources';
import {useInvoiceContext} from './useInvoiceContext';

interface ItemSources extends InvoiceContext {
  transactions: readonly Transaction[];
  today: IsoDate;
}

const listSharedItems = memoizeBySources(({transactions, today, ...context}: ItemSources) =>
  listInvoiceItems(context, transactions, today),
);

/** Computes the items once per change of their records, for all screens. */
export function useInvoiceItems() {
  const context = useInvoiceContext();
  const transactions = useRecords('transactions');
  const today = useToday();
  return listSharedItems({...context, transactions, today});
}
