// Matches the part and combined payments that name neither the client nor the invoice, such as a
// cheque or a transfer from the personal account of the client's owner.
import {addDays} from '../../dates/isoDate';
import {groupBy} from '../../lists/groupBy';
import {sortByDate} from '../../lists/ordering';
import {sumCents} from '../../money/cents';
import {hasIdPrefix} from '../importIds';
import {normalizeText} from '../normalizeText';
import {isPayableOn, settleCents, type Allocation, type Receivable} from './allocatePayments';
import {findCombination} from './findCombination';
import {UNNAMED_INVOICE_WINDOW, type CashFlow} from './matchPayments';

/** Words that describe a credit without identifying its payer. */
const GENERIC_WORDS = new Set([
  ...['bonifico', 'sepa', 'pagamento', 'favore', 'da', 'di', 'del'],
  ...['accredito', 'incasso', 'versamento', 'assegno', 'assegni', 'bancario', 'circolare'],
  ...['contanti', 'istantaneo', 'estero', 'ricevuto', 'in', 'entrata', 'vostro', 'vs', 'per'],
  ...['acconto', 'anticipo', 'saldo', 'rata', 'tranche', 'prima', 'seconda', 'fattura'],
  ...['incoming', 'transfer', 'payment', 'deposit'],
]);

/** Among more credits, such as a card terminal's, some would add up to an invoice by chance. */
const MAX_INSTALMENT_COUNT = 4;

/** Returns '' for a payment that names nobody. */
function getPayerKey({counterparty}: CashFlow): string {
  return normalizeText(counterparty)
    .split(' ')
    .filter(word => /^[a-z]{2,}$/.test(word) && !GENERIC_WORDS.has(word))
    .join(' ');
}

/** Allocates `cashCents` of `payment` to `receivable`, and lowers both by that amount. */
function allocateCents(payment: CashFlow, receivable: Receivable, cashCents: number): Allocation {
  payment.cashCents -= cashCents;
  return settleCents(payment, receivable, cashCents);
}

/** One payment that equals the sum of one client's receivables. */
function allocateCombinedPayments(payments: CashFlow[], receivables: Receivable[]): Allocation[] {
  const clientGroups = [...groupBy(receivables, ({counterparty}) => counterparty).values()];
  return payments.flatMap(payment =>
    clientGroups.flatMap(group => {
      const candidates = group.filter(receivable => isPayableOn(receivable, payment.date));
      const targets = findCombination(candidates, payment.cashCents) ?? [];
      return targets.map(target => allocateCents(payment, target, target.cashCents));
    }),
  );
}

/** Several payments of one payer whose sum equals one receivable. */
function allocateInstalments(payments: CashFlow[], receivables: Receivable[]): Allocation[] {
  const payerGroups = [...groupBy(payments, getPayerKey).values()].filter(({length}) => length > 1);
  return receivables.flatMap(receivable =>
    payerGroups.flatMap(group => {
      const candidates = group.filter(
        ({cashCents, date}) => cashCents > 0 && isPayableOn(receivable, date),
      );
      if (candidates.length > MAX_INSTALMENT_COUNT) {
        return [];
      }
      const instalments = findCombination(candidates, receivable.cashCents) ?? [];
      return instalments.map(payment => allocateCents(payment, receivable, payment.cashCents));
    }),
  );
}

/** A bank credit that names nobody goes to the first receivable that can contain it. */
function allocateAnonymousPayments(payments: CashFlow[], receivables: Receivable[]): Allocation[] {
  return payments
    .filter(({id, cashCents}) => cashCents > 0 && hasIdPrefix(id, 'bank'))
    .filter(payment => getPayerKey(payment) === '')
    .flatMap(payment => {
      const {date, cashCents} = payment;
      const target = receivables.find(
        entry => entry.cashCents >= cashCents && entry.date <= date && isPayableOn(entry, date),
      );
      return target ? allocateCents(payment, target, cashCents) : [];
    });
}

/** Returns what `allocations` leave of each receivable, payable within the shorter window. */
function listRemainders(receivables: readonly Receivable[], allocations: Allocation[]) {
  const allocationsByInvoiceId = groupBy(allocations, ({invoiceId}) => invoiceId);
  return receivables.flatMap(receivable => {
    const shares = (allocationsByInvoiceId.get(receivable.id) ?? []).filter(
      ({recordedPayment}) => recordedPayment === receivable.recordedPayment,
    );
    const cashCents = receivable.cashCents - sumCents(shares, share => share.cashCents);
    const windowEnd = addDays(receivable.date, UNNAMED_INVOICE_WINDOW.daysAfter);
    const lastDate = receivable.recordedPayment ? receivable.lastDate : windowEnd;
    return cashCents > 0 ? {...receivable, cashCents, lastDate} : [];
  });
}

/** Extends `allocations` to the `payments` that they omit, from the strongest evidence to the weakest. */
export function addUnnamedAllocations(
  allocations: Allocation[],
  payments: readonly CashFlow[],
  receivables: readonly Receivable[],
): Allocation[] {
  const allocatedIds = new Set(allocations.map(({paymentId}) => paymentId));
  // Copies, because `cashCents` falls with each allocation.
  const openPayments = sortByDate(payments)
    .filter(({id}) => !allocatedIds.has(id))
    .map(payment => ({...payment}));
  const remainders = listRemainders(receivables, allocations);
  return [
    ...allocations,
    ...allocateCombinedPayments(openPayments, remainders),
    ...allocateInstalments(openPayments, remainders),
    ...allocateAnonymousPayments(openPayments, remainders),
  ];
}
