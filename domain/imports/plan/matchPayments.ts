import {addDays, type IsoDate} from '../../dates/isoDate';
import {groupBy} from '../../lists/groupBy';
import {sortByDate} from '../../lists/ordering';
import {getNameWords} from '../../receipts/counterpartyName';
import {memoizeByText} from '../../text/memoizeByText';
import type {Transaction} from '../../transactions/transaction';
import {getCashFlowCents} from '../../transactions/transactionAmounts';

/** A movement of money, or something that calls for one. */
export interface CashFlow {
  id: string;
  date: IsoDate;
  cashCents: number;
  counterparty: string;
  description: string;
}

/** The days by which a payment may precede or follow the date of its target. */
export interface DateWindow {
  daysBefore: number;
  daysAfter: number;
}

export const SAME_DAY: DateWindow = {daysBefore: 0, daysAfter: 0};

/** A bank books a payment some days after the user records it, and sometimes before. */
export const BOOKING_WINDOW: DateWindow = {daysBefore: 4, daysAfter: 4};

/** An invoice may be issued up to 12 days after its payment. */
export const NAMED_INVOICE_WINDOW: DateWindow = {daysBefore: 15, daysAfter: 180};
export const UNNAMED_INVOICE_WINDOW: DateWindow = {daysBefore: 15, daysAfter: 75};

export function toCashFlow(transaction: Transaction): CashFlow {
  const {id, date, counterparty, note} = transaction;
  return {
    id,
    date,
    cashCents: getCashFlowCents(transaction),
    counterparty,
    description: note ?? '',
  };
}

/** Caches the dates that a target may have, because many payments share one date. */
function createRangeLookup({daysBefore, daysAfter}: DateWindow) {
  return memoizeByText(paymentDate => ({
    firstDate: addDays(paymentDate, -daysAfter),
    lastDate: addDays(paymentDate, daysBefore),
  }));
}

/**
 * Gives each payment, in date order, the oldest unclaimed target of the same amount within
 * `dateWindow`. Returns the targets by payment id.
 */
export function matchPayments<Target extends CashFlow>(
  payments: readonly CashFlow[],
  targets: readonly Target[],
  dateWindow: DateWindow,
  isCompatible: (payment: CashFlow, target: Target) => boolean = () => true,
): Map<string, Target> {
  const getTargetRange = createRangeLookup(dateWindow);
  const queuesByAmount = groupBy(sortByDate(targets), target => String(target.cashCents));
  const candidates = payments.filter(payment => queuesByAmount.has(String(payment.cashCents)));
  const matches = new Map<string, Target>();
  for (const payment of sortByDate(candidates)) {
    const queue = queuesByAmount.get(String(payment.cashCents)) ?? [];
    const {firstDate, lastDate} = getTargetRange(payment.date);
    while (queue[0] && queue[0].date < firstDate) {
      queue.shift();
    }
    for (const [index, target] of queue.entries()) {
      if (target.date > lastDate) {
        break;
      }
      if (isCompatible(payment, target)) {
        matches.set(payment.id, target);
        queue.splice(index, 1);
        break;
      }
    }
  }
  return matches;
}

function createNameComparator() {
  const getWords = memoizeByText(getNameWords);
  return (payment: CashFlow, invoice: CashFlow) =>
    getWords(invoice.counterparty).some(
      word =>
        getWords(payment.counterparty).includes(word) ||
        getWords(payment.description).includes(word),
    );
}

/** Matches equal amounts where the payment names the invoice's counterparty. */
export function matchByName<Target extends CashFlow>(
  payments: readonly CashFlow[],
  invoices: readonly Target[],
): Map<string, Target> {
  return matchPayments(payments, invoices, NAMED_INVOICE_WINDOW, createNameComparator());
}

export function matchByAmount<Target extends CashFlow>(
  payments: readonly CashFlow[],
  invoices: readonly Target[],
): Map<string, Target> {
  return matchPayments(payments, invoices, UNNAMED_INVOICE_WINDOW);
}

/** Matches the payments that name an invoice's counterparty first, then the rest by amount alone. */
export function matchInvoices<Target extends CashFlow>(
  payments: readonly CashFlow[],
  invoices: readonly Target[],
): Map<string, Target> {
  const namedMatches = matchByName(payments, invoices);
  const claimedInvoices = new Set(namedMatches.values());
  const unnamedMatches = matchByAmount(
    payments.filter(payment => !namedMatches.has(payment.id)),
    invoices.filter(invoice => !claimedInvoices.has(invoice)),
  );
  return new Map([...namedMatches, ...unnamedMatches]);
}

/** Turns `matches`, which are targets by payment id, into payments by target id. */
export function invertMatches(
  payments: readonly CashFlow[],
  matches: ReadonlyMap<string, CashFlow>,
): Map<string, CashFlow> {
  const paymentsByTargetId = new Map<string, CashFlow>();
  for (const payment of payments) {
    const target = matches.get(payment.id);
    if (target) {
      paymentsByTargetId.set(target.id, payment);
    }
  }
  return paymentsByTargetId;
}
