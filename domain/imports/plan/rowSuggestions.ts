import type {CalendarEntry} from '../../calendar/calendarEntry';
import type {Issuer} from '../../invoices/issuer';
import type {Transaction} from '../../transactions/transaction';
import {hasIdPrefix} from '../importIds';
import {normalizeText} from '../normalizeText';
import {hasAssumedDate} from './assumedPayments';
import type {RowItem} from './importPlan';
import {applySuggestion, markDuplicate} from './itemActions';
import {
  BOOKING_WINDOW,
  matchPayments,
  SAME_DAY,
  toCashFlow,
  type CashFlow,
  type DateWindow,
} from './matchPayments';

const DEADLINE_WINDOW: DateWindow = {daysBefore: 45, daysAfter: 45};

const F24_PATTERN = /\b([fi]24|delega unificata|deleghe fisco)\b/;
const TAX_REFUND_PATTERN =
  /\brimb(ors[oi])? ((credito|di|del|da|mod|modello) )*(irpef|iva|730|redditi|impost[ae](?! (di )?bollo)|tasse|tributi|contributi|fiscal[ei])\b|\btax refund\b/;
const TAX_AUTHORITY_PATTERN = /\b(ag(enzia)? (delle )?entrate|(da|ord|ordinante) inps)\b|^inps\b/;
const OWN_TRANSFER_PATTERN =
  /\b(giroconto|girofondi|top(ped)? up|ricarica (carta|postepay|conto)|saldo e c carta|rimborso (titoli|obbligazioni|bot|btp)|(to|from) (eur )?(pocket|vault|savings)|exchanged to)\b/;
const FEE_PATTERN = /^commission[ei]\b/;
/** What a client pays is revenue, even when it reimburses the user's costs. */
export const REVENUE_PATTERN =
  /\b(fatt(ur[ae])?|ft|invoice|compenso|parcella|servizio reso|rimborso (delle )?(spese|km|trasfert[ae]))\b/;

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

/** An authority's name alone is no evidence, because it can also be the user's client. */
function isTaxRefund(text: string): boolean {
  const isFromAuthority = TAX_AUTHORITY_PATTERN.test(text) && /\brimb/.test(text);
  return (
    (isFromAuthority || TAX_REFUND_PATTERN.test(text) || F24_PATTERN.test(text)) &&
    !REVENUE_PATTERN.test(text)
  );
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
    if (row.type === 'income' && isTaxRefund(text)) {
      return applySuggestion(row, {kind: 'taxRefund'});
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
  const payments = transactions.filter(entry => !hasAssumedDate(entry)).map(toCashFlow);
  const sameDayMatches = matchPayments(rows, payments, SAME_DAY);
  const claimedPayments = new Set(sameDayMatches.values());
  const nearbyMatches = matchPayments(
    rows.filter(row => !sameDayMatches.has(row.id)),
    // The date of an imported statement row is exact.
    payments.filter(payment => !claimedPayments.has(payment) && !hasIdPrefix(payment.id, 'bank')),
    BOOKING_WINDOW,
  );
  return new Map([...sameDayMatches, ...nearbyMatches]);
}
