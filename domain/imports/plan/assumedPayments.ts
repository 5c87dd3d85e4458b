// An invoice does not state when it was paid, so the transaction imported from one has an assumed
// date until a statement shows the real one.
import {addDays, type IsoDate} from '../../dates/isoDate';
import type {Invoice} from '../../invoices/invoice';
import {sortByDate} from '../../lists/ordering';
import type {Transaction} from '../../transactions/transaction';
import {hasIdPrefix} from '../importIds';
import {matchInvoices, matchPayments, SAME_DAY, toCashFlow, type CashFlow} from './matchPayments';

const USUAL_DELAY_DAYS = 30;

/** The payment of an issued invoice. Bank credits replace it, because there can be several. */
export function isAssumedIncome({id, amountCents}: Transaction): boolean {
  return hasIdPrefix(id, 'payment') && amountCents > 0;
}

/** A received invoice or the refund of an issued credit note. A bank row corrects its date. */
export function hasAssumedDate({id, amountCents, date, invoiceDate}: Transaction): boolean {
  return hasIdPrefix(id, 'received')
    ? date === invoiceDate
    : hasIdPrefix(id, 'payment') && amountCents < 0;
}

/** Omits an `invoiceDate` equal to the bank's `date`, which tells a confirmed date from an assumed one. */
export function buildConfirmedDates(date: IsoDate, invoiceDate: IsoDate | null) {
  return {date, invoiceDate: invoiceDate === date ? null : invoiceDate};
}

/** Returns the ids of the issued invoices that are assumed paid well before the first of `rows`. */
export function listLikelyPaidIds(transactions: readonly Transaction[], rows: readonly CashFlow[]) {
  const [firstRow] = sortByDate(rows);
  const cutoffDate = firstRow ? addDays(firstRow.date, -USUAL_DELAY_DAYS) : '';
  const incomes = transactions.filter(entry => isAssumedIncome(entry) && entry.date < cutoffDate);
  return new Set(incomes.map(({invoiceId}) => invoiceId));
}

/** Returns, by row id, the transaction whose assumed date each row confirms or corrects. */
export function matchAssumedPayments(
  rows: readonly CashFlow[],
  transactions: readonly Transaction[],
  invoices: readonly Invoice[],
): Map<string, CashFlow> {
  const assumedPayments = transactions.filter(hasAssumedDate);
  const sameDayMatches = matchPayments(rows, assumedPayments.map(toCashFlow), SAME_DAY);
  const claimedIds = new Set([...sameDayMatches.values()].map(({id}) => id));
  const datesByInvoiceId = new Map<string | null, string>(invoices.map(({id, date}) => [id, date]));
  const otherMatches = matchInvoices(
    rows.filter(row => !sameDayMatches.has(row.id)),
    assumedPayments
      .filter(({id}) => !claimedIds.has(id))
      .map(entry => ({
        ...toCashFlow(entry),
        date: datesByInvoiceId.get(entry.invoiceId) ?? entry.date,
      })),
  );
  return new Map([...sameDayMatches, ...otherMatches]);
}
