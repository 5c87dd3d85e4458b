import type {IsoDate} from '../dates/isoDate';
import {compareText} from '../lists/ordering';
import {sumCents} from '../money/cents';
import type {Transaction} from '../transactions/transaction';
import {computeBalances, type InvoiceBalance} from './balances';
import {getClientName} from './clients';
import type {Invoice} from './invoice';
import {applySign, isLocked} from './invoiceStatus';
import {getInvoiceTotals, type InvoiceContext} from './invoiceTerms';
import {filterByQuery} from './search';

export const INVOICE_FILTERS = ['all', 'draft', 'unpaid', 'paid', 'needsAction'] as const;

export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

export interface InvoiceListItem {
  invoice: Invoice;
  clientName: string;
  /** Negative for a credit note. */
  payableCents: number;
  /** Null for an editable invoice, and for a credit note, which counts in its invoice's balance. */
  balance: InvoiceBalance | null;
  isOverdue: boolean;
}

const FILTER_PREDICATES: Record<InvoiceFilter, (item: InvoiceListItem) => boolean> = {
  all: () => true,
  draft: ({invoice}) => invoice.status === 'draft',
  unpaid: ({balance}) => getReceivableCents(balance) > 0,
  paid: ({balance}) => balance?.state === 'paid',
  needsAction: ({invoice, balance}) =>
    invoice.status === 'rejected' || invoice.status === 'failed' || balance?.state === 'refundDue',
};

function getReceivableCents(balance: InvoiceBalance | null): number {
  return Math.max(0, balance?.outstandingCents ?? 0);
}

/** Newest first. Within one date, unnumbered invoices precede the numbered ones. */
function compareInvoices(left: Invoice, right: Invoice): number {
  if (left.date !== right.date) {
    return compareText(right.date, left.date);
  }
  if (left.sequenceNumber !== right.sequenceNumber) {
    return (right.sequenceNumber ?? Infinity) - (left.sequenceNumber ?? Infinity);
  }
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

/** Returns an item for each of `context.invoices`, newest first. */
export function listInvoiceItems(
  context: InvoiceContext,
  transactions: readonly Transaction[],
  today: IsoDate,
): InvoiceListItem[] {
  const balances = computeBalances(context.invoices, transactions);
  return [...context.invoices].sort(compareInvoices).map(invoice => {
    const balance = balances.get(invoice.id) ?? null;
    const isPastDueDate = invoice.dueDate !== null && invoice.dueDate < today;
    return {
      invoice,
      clientName: getClientName(invoice.client),
      payableCents: applySign(invoice, getInvoiceTotals(invoice, context).payableCents),
      balance,
      isOverdue: isPastDueDate && getReceivableCents(balance) > 0,
    };
  });
}

/** Returns one invoice's item, without calculating unrelated invoices. */
export function findInvoiceItem(
  invoiceId: string,
  context: InvoiceContext,
  transactions: readonly Transaction[],
  today: IsoDate,
): InvoiceListItem | null {
  const ledgerId =
    context.invoices.find(({id}) => id === invoiceId)?.creditedInvoiceId ?? invoiceId;
  const invoices = context.invoices.filter(
    ({id, creditedInvoiceId}) => id === ledgerId || creditedInvoiceId === ledgerId,
  );
  const items = listInvoiceItems({...context, invoices}, transactions, today);
  return items.find(({invoice}) => invoice.id === invoiceId) ?? null;
}

/** Returns the newest invoice that was sent to a client, whose options the next one repeats. */
export function findLatestSentInvoice(
  clientId: string,
  invoices: readonly Invoice[],
): Invoice | null {
  const sentInvoices = invoices.filter(
    invoice => invoice.clientId === clientId && invoice.type === 'invoice' && isLocked(invoice),
  );
  return sentInvoices.sort(compareInvoices)[0] ?? null;
}

/** `query` matches the client's name and the invoice number. */
export function filterInvoiceItems(
  items: readonly InvoiceListItem[],
  filter: InvoiceFilter,
  query = '',
): InvoiceListItem[] {
  return filterByQuery(
    items.filter(FILTER_PREDICATES[filter]),
    ({clientName, invoice}) => `${clientName} ${invoice.number ?? ''}`,
    query,
  );
}

export function summarizeOutstanding(items: readonly InvoiceListItem[]) {
  const unpaidItems = items.filter(FILTER_PREDICATES.unpaid);
  const overdueItems = unpaidItems.filter(item => item.isOverdue);
  return {
    unpaidCount: unpaidItems.length,
    outstandingCents: sumCents(unpaidItems, item => getReceivableCents(item.balance)),
    overdueCents: sumCents(overdueItems, item => getReceivableCents(item.balance)),
  };
}
