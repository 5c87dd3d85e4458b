import {compareText, groupBy} from '../../calendar/ordering';
import type {IsoDate} from '../../dates/isoDate';
import {DAY_MS} from '../../dates/romeTime';
import {getNameWords} from '../../receipts/counterpartyName';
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

/** An invoice may be issued up to 12 days after its payment. */
const NAMED_INVOICE_WINDOW: DateWindow = {daysBefore: 15, daysAfter: 180};
const UNNAMED_INVOICE_WINDOW: DateWindow = {daysBefore: 15, daysAfter: 75};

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

function sortByDate<Flow extends CashFlow>(flows: readonly Flow[]): Flow[] {
  return [...flows].sort((left, right) => compareText(left.date, right.date));
}

/** Avoids dayjs, which is too slow for tens of thousands of comparisons on a phone. */
function getDelayDays(payment: CashFlow, target: CashFlow): number {
  return (Date.parse(payment.date) - Date.parse(target.date)) / DAY_MS;
}

/**
 * Gives each payment, in date order, the oldest unclaimed target of the same amount within
 * `window`. Returns the targets by payment id.
 */
export function matchPayments<Target extends CashFlow>(
  payments: readonly CashFlow[],
  targets: readonly Target[],
  {daysBefore, daysAfter}: DateWindow,
  isCompatible: (payment: CashFlow, target: Target) => boolean = () => true,
): Map<string, Target> {
  const queuesByAmount = groupBy(sortByDate(targets), target => String(target.cashCents));
  const candidates = payments.filter(payment => queuesByAmount.has(String(payment.cashCents)));
  const matches = new Map<string, Target>();
  for (const payment of sortByDate(candidates)) {
    const queue = queuesByAmount.get(String(payment.cashCents)) ?? [];
    while (queue[0] && getDelayDays(payment, queue[0]) > daysAfter) {
      queue.shift();
    }
    for (const [index, target] of queue.entries()) {
      if (getDelayDays(payment, target) < -daysBefore) {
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
  const wordsByText = new Map<string, string[]>();
  function getWords(text: string): string[] {
    const words = wordsByText.get(text) ?? getNameWords(text);
    wordsByText.set(text, words);
    return words;
  }
  return (payment: CashFlow, invoice: CashFlow) =>
    getWords(invoice.counterparty).some(
      word =>
        getWords(payment.counterparty).includes(word) ||
        getWords(payment.description).includes(word),
    );
}

/** Matches the payments that name an invoice's counterparty first, then the rest by amount alone. */
export function matchInvoices<Target extends CashFlow>(
  payments: readonly CashFlow[],
  invoices: readonly Target[],
): Map<string, Target> {
  const namedMatches = matchPayments(
    payments,
    invoices,
    NAMED_INVOICE_WINDOW,
    createNameComparator(),
  );
  const claimedInvoices = new Set(namedMatches.values());
  const unnamedMatches = matchPayments(
    payments.filter(payment => !namedMatches.has(payment.id)),
    invoices.filter(invoice => !claimedInvoices.has(invoice)),
    UNNAMED_INVOICE_WINDOW,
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
