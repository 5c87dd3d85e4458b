import type {CalendarEntry} from '../../calendar/calendarEntry';
import type {Invoice} from '../../invoices/invoice';
import type {Issuer} from '../../invoices/issuer';
import type {Transaction} from '../../transactions/transaction';
import {hasIdPrefix} from '../importIds';
import {normalizeText} from '../normalizeText';
import {hasAssumedDate} from './assumedPayments';
import type {RowItem} from './importPlan';
import {applySuggestion, markDuplicate} from './itemActions';
import {
  BOOKING_WINDOW,
  matchInvoices,
  matchPayments,
  SAME_DAY,
  toCashFlow,
  type CashFlow,
  type DateWindow,
} from './matchPayments';

const DEADLINE_WINDOW: DateWindow = {daysBefore: 45, daysAfter: 45};

const F24_PATTERN = /\b([fi]24|delega unificata|deleghe fisco)\b/;
const OWN_TRANSFER_PATTERN =
  /\b(giroconto|girofondi|top(ped)? up|ricarica (carta|postepay|conto)|saldo e c carta|(to|from) (eur )?(pocket|vault|savings)|exchanged to)\b/;
const FEE_PATTERN = /^commission[ei]\b/;

export function listUnexplainedRows(rows: readonly RowItem[]): RowItem[] {
  return rows.filter(row => row.suggestion === null);
}

export function markDuplicates(
  rows: readonly RowItem[],
  originalsByRowId: ReadonlyMap<string, CashFlow>,
): RowItem[] {
  return rows.map(row => {
    const original = originalsByRowId.get(row.id);
    return original ? markDuplicate(row, original) : row;
  });
}

/** Returns a test for the user's own name as the sender of a credit or the recipient of a debit. */
function createOwnNameTest(issuer: Issuer | null): (row: RowItem, text: string) => boolean {
  const firstName = normalizeText(issuer?.firstName ?? '');
  const lastName = normalizeText(issuer?.lastName ?? '');
  if (firstName === '' || lastName === '') {
    return () => false;
  }
  const name = `(${firstName} ${lastName}|${lastName} ${firstName})\\b`;
  const patterns = {
    income: new RegExp(`(^|\\b(da|ord|ordinante|from) )${name}`),
    expense: new RegExp(`(^|\\b(favore di|ben|beneficiario|to) )${name}`),
  };
  return (row, text) => patterns[row.type].test(text);
}

/** Marks the rows whose text shows that they are neither income nor expense. */
export function suggestFromText(rows: readonly RowItem[], issuer: Issuer | null): RowItem[] {
  const namesUser = createOwnNameTest(issuer);
  return rows.map(row => {
    const text = normalizeText(`${row.counterparty} ${row.description}`);
    if (row.suggestion !== null || FEE_PATTERN.test(text)) {
      return row;
    }
    if (row.type === 'expense' && F24_PATTERN.test(text)) {
      return applySuggestion(row, {kind: 'taxPayment'});
    }
    return OWN_TRANSFER_PATTERN.test(text) || namesUser(row, text)
      ? applySuggestion(row, {kind: 'ownTransfer'})
      : row;
  });
}

/** Links each `taxPayment` row to an unpaid deadline of exactly its amount. */
export function suggestDeadlines(
  rows: readonly RowItem[],
  calendar: readonly CalendarEntry[],
): RowItem[] {
  const unpaidEntries = calendar.map(({id, date, total}) => ({
    id,
    date,
    cashCents: -total.amountCents,
    counterparty: '',
    description: '',
  }));
  const taxPayments = rows.filter(row => row.suggestion?.kind === 'taxPayment');
  const entriesByRowId = matchPayments(taxPayments, unpaidEntries, DEADLINE_WINDOW);
  return rows.map(row => {
    const entry = entriesByRowId.get(row.id);
    return entry
      ? applySuggestion(row, {kind: 'paysDeadline', entryId: entry.id, dueDate: entry.date})
      : row;
  });
}

/** Returns, by row id, the transaction of the same amount on or near the row's date. */
export function matchRecordedPayments(
  rows: readonly RowItem[],
  transactions: readonly Transaction[],
): Map<string, CashFlow> {
  const sameDayMatches = matchPayments(rows, transactions.map(toCashFlow), SAME_DAY);
  const claimedIds = new Set([...sameDayMatches.values()].map(({id}) => id));
  // The date of an imported statement row is exact, and an assumed date is corrected instead.
  const enteredPayments = transactions.filter(
    entry => !claimedIds.has(entry.id) && !hasIdPrefix(entry.id, 'bank') && !hasAssumedDate(entry),
  );
  const nearbyMatches = matchPayments(
    rows.filter(row => !sameDayMatches.has(row.id)),
    enteredPayments.map(toCashFlow),
    BOOKING_WINDOW,
  );
  return new Map([...sameDayMatches, ...nearbyMatches]);
}

/**
 * Returns, by row id, the transaction that an earlier import created from an invoice. Its date is
 * an assumption, so the match starts from the date of the invoice.
 */
export function matchAssumedPayments(
  rows: readonly RowItem[],
  transactions: readonly Transaction[],
  invoices: readonly Invoice[],
): Map<string, CashFlow> {
  const datesByInvoiceId = new Map<string | null, string>(invoices.map(({id, date}) => [id, date]));
  const assumedPayments = transactions.filter(hasAssumedDate).map(transaction => ({
    ...toCashFlow(transaction),
    date:
      transaction.invoiceDate ?? datesByInvoiceId.get(transaction.invoiceId) ?? transaction.date,
  }));
  return matchInvoices(rows, assumedPayments);
}
