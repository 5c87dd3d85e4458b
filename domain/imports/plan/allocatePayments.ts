import type {IsoDate} from '../../dates/isoDate';
import {groupBy} from '../../lists/groupBy';
import {sortByDate} from '../../lists/ordering';
import {getNameWords} from '../../receipts/counterpartyName';
import {normalizeText} from '../normalizeText';
import {findCombination} from './findCombination';
import {type CashFlow} from './matchPayments';

/** An amount of the issued invoice `id` that a payment from `firstDate` to `lastDate` can explain. */
export interface Receivable extends CashFlow {
  number: string;
  sequenceNumber: number | null;
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The transaction that already records this amount. Null for an open amount. */
  recordedPayment: CashFlow | null;
}

/** The part of one payment that goes to one invoice. */
export interface Allocation extends Pick<Receivable, 'number' | 'recordedPayment'> {
  paymentId: string;
  invoiceId: string;
  date: IsoDate;
  cashCents: number;
  /** Whether some of the invoice is still open afterwards. */
  isPartial: boolean;
}

/** Banks truncate long names. */
const COMPARED_WORD_COUNT = 3;
const INVOICE_REFERENCE_PATTERN = /\b(?:fatt[a-z]*|ft|invoice|inv) ?(?:n|nr|no|num|numero)? ?(\d+)/;

export function createAllocation(
  payment: CashFlow,
  receivable: Receivable,
  cashCents: number,
): Allocation {
  return {
    paymentId: payment.id,
    invoiceId: receivable.id,
    number: receivable.number,
    recordedPayment: receivable.recordedPayment,
    date: payment.date,
    cashCents,
    isPartial: cashCents < receivable.cashCents,
  };
}

/** Allocates `cashCents` of `payment` to `receivable`, and lowers the latter by that amount. */
export function settleCents(payment: CashFlow, receivable: Receivable, cashCents: number) {
  const allocation = createAllocation(payment, receivable, cashCents);
  receivable.cashCents -= cashCents;
  return allocation;
}

export function isPayableOn({cashCents, firstDate, lastDate}: Receivable, date: IsoDate): boolean {
  return cashCents > 0 && firstDate <= date && date <= lastDate;
}

/** Returns a lookup of the receivables whose number or client a payment's text states. */
function createReceivableLookup(receivables: readonly Receivable[]) {
  const receivablesByNumber = groupBy(receivables, ({sequenceNumber}) => String(sequenceNumber));
  const receivablesByName = groupBy(receivables, ({counterparty}) =>
    getNameWords(counterparty).slice(0, COMPARED_WORD_COUNT).join(' '),
  );
  const namesByFirstWord = groupBy([...receivablesByName.keys()], name => name.split(' ')[0] ?? '');

  return function findReceivables({counterparty, description, date}: CashFlow) {
    const text = `${counterparty} ${description}`;
    const words = new Set(getNameWords(text));
    const citedNumber = Number(INVOICE_REFERENCE_PATTERN.exec(normalizeText(text))?.[1]);
    const isPayable = (receivable: Receivable) => isPayableOn(receivable, date);
    const named = [...words]
      .flatMap(word => namesByFirstWord.get(word) ?? [])
      .filter(name => name.split(' ').every(word => words.has(word)))
      .flatMap(name => receivablesByName.get(name) ?? []);
    return {
      cited: (receivablesByNumber.get(String(citedNumber)) ?? []).filter(isPayable),
      named: named.filter(isPayable),
    };
  };
}

/** Prefers one exact amount, then an exact combination, then whatever was issued by that day. */
function selectTargets(payment: CashFlow, cited: Receivable[], named: Receivable[]): Receivable[] {
  const issued = [...new Set([...cited, ...named.filter(({date}) => date <= payment.date)])];
  const exactMatch = issued.find(({cashCents}) => cashCents === payment.cashCents);
  if (exactMatch) {
    return [exactMatch];
  }
  return findCombination(issued, payment.cashCents) ?? issued;
}

/**
 * Spreads each payment that names a client or an invoice number over those invoices: the cited one
 * first, and then in the order of `receivables`.
 */
export function allocatePayments(
  payments: readonly CashFlow[],
  receivables: readonly Receivable[],
): Allocation[] {
  // Copies, because `cashCents` falls with each allocation.
  const findReceivables = createReceivableLookup(receivables.map(entry => ({...entry})));
  const allocations: Allocation[] = [];
  for (const payment of sortByDate(payments)) {
    const {cited, named} = findReceivables(payment);
    let remainingCents = payment.cashCents;
    for (const target of selectTargets(payment, cited, named)) {
      const cashCents = Math.min(remainingCents, target.cashCents);
      if (cashCents > 0) {
        allocations.push(settleCents(payment, target, cashCents));
        remainingCents -= cashCents;
      }
    }
  }
  return allocations;
}

/** Gives each receivable the payments that name its client and add up to exactly its amount. */
export function allocateNamedInstalments(
  payments: readonly CashFlow[],
  receivables: readonly Receivable[],
): Allocation[] {
  const findReceivables = createReceivableLookup(receivables);
  const paymentsByReceivable = new Map<Receivable, CashFlow[]>(
    receivables.map(entry => [entry, []]),
  );
  for (const payment of sortByDate(payments)) {
    const {cited, named} = findReceivables(payment);
    const targets = cited.length > 0 ? cited : named;
    targets.forEach(target => paymentsByReceivable.get(target)?.push(payment));
  }
  const allocatedPayments = new Set<CashFlow>();
  return [...paymentsByReceivable].flatMap(([receivable, candidates]) => {
    const available = candidates.filter(payment => !allocatedPayments.has(payment));
    const remainder = {...receivable};
    return (findCombination(available, receivable.cashCents) ?? []).map(payment => {
      allocatedPayments.add(payment);
      return settleCents(payment, remainder, payment.cashCents);
    });
  });
}
