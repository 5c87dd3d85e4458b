import {addDays} from '../../dates/isoDate';
import {computeBalances} from '../../invoices/balances';
import {getClientName} from '../../invoices/clients';
import type {Invoice} from '../../invoices/invoice';
import {groupBy} from '../../lists/groupBy';
import {sortByDate} from '../../lists/ordering';
import {sumCents} from '../../money/cents';
import type {Transaction} from '../../transactions/transaction';
import {hasIdPrefix} from '../importIds';
import {
  allocateNamedInstalments,
  allocatePayments,
  createAllocation,
  type Allocation,
  type Receivable,
} from './allocatePayments';
import {
  BOOKING_WINDOW,
  matchByAmount,
  matchByName,
  NAMED_INVOICE_WINDOW,
  toCashFlow,
  type CashFlow,
} from './matchPayments';
import {addUnnamedAllocations} from './unnamedPayments';

function toReceivable(invoice: Invoice, cashCents: number): Receivable {
  const {id, date, number, sequenceNumber, client} = invoice;
  return {
    id,
    date,
    number: number ?? '',
    sequenceNumber,
    cashCents,
    counterparty: getClientName(client),
    description: '',
    firstDate: addDays(date, -NAMED_INVOICE_WINDOW.daysBefore),
    lastDate: addDays(date, NAMED_INVOICE_WINDOW.daysAfter),
    recordedPayment: null,
  };
}

function listOpenReceivables(invoices: readonly Invoice[], transactions: readonly Transaction[]) {
  const balances = computeBalances(invoices, transactions);
  return invoices.flatMap(invoice => {
    const outstandingCents = balances.get(invoice.id)?.outstandingCents ?? 0;
    return outstandingCents > 0 ? toReceivable(invoice, outstandingCents) : [];
  });
}

/** Lists the invoice payments among `transactions`, which a bank may show combined or in parts. */
export function listRecordedReceivables(
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
): Receivable[] {
  const invoicesById = new Map<string | null, Invoice>(invoices.map(entry => [entry.id, entry]));
  return transactions.flatMap(transaction => {
    const invoice = invoicesById.get(transaction.invoiceId);
    if (!invoice) {
      return [];
    }
    const recordedPayment = toCashFlow(transaction);
    const {id, date, cashCents} = recordedPayment;
    // The date of an imported statement row is exact.
    const dates = hasIdPrefix(id, 'bank')
      ? {firstDate: date, lastDate: date}
      : {lastDate: addDays(date, BOOKING_WINDOW.daysAfter)};
    return {...toReceivable(invoice, cashCents), ...dates, recordedPayment};
  });
}

function createExactAllocator(matchExactly: typeof matchByName): typeof allocatePayments {
  return (payments, receivables) => {
    const matches = matchExactly(payments, receivables);
    return payments.flatMap(payment => {
      const receivable = matches.get(payment.id);
      return receivable ? createAllocation(payment, receivable, payment.cashCents) : [];
    });
  };
}

/** Allocates only the groups of payments and invoices that settle each other to the cent. */
function allocateBalancedGroups(payments: readonly CashFlow[], receivables: readonly Receivable[]) {
  const allocations = allocatePayments(payments, receivables);
  const allocationsById = new Map([
    ...groupBy(allocations, ({paymentId}) => paymentId),
    ...groupBy(allocations, ({invoiceId}) => invoiceId),
  ]);
  const isUnbalanced = ({id, cashCents}: CashFlow) =>
    sumCents(allocationsById.get(id) ?? [], entry => entry.cashCents) !== cashCents;
  const unbalancedIds = new Set(
    [...payments, ...receivables].filter(isUnbalanced).map(({id}) => id),
  );
  // The loop also visits the ids that it adds, and so covers each unbalanced group.
  for (const id of unbalancedIds) {
    allocationsById
      .get(id)
      ?.forEach(entry => unbalancedIds.add(entry.paymentId).add(entry.invoiceId));
  }
  return allocations.filter(({paymentId}) => !unbalancedIds.has(paymentId));
}

const allocateByName = createExactAllocator(matchByName);
const allocateByAmount = createExactAllocator(matchByAmount);

interface PriorPayments {
  recordedReceivables?: readonly Receivable[];
  /** Invoices that count as open, but were probably paid before the first of the payments. */
  likelyPaidIds?: ReadonlySet<string | null>;
}

/**
 * Allocates `payments` to issued invoices, from the strongest evidence to the weakest. A payment
 * may equal what an invoice's credit notes have left, or the amount that was due before them.
 */
export function matchOpenInvoices(
  payments: readonly CashFlow[],
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
  {recordedReceivables = [], likelyPaidIds = new Set()}: PriorPayments = {},
): Allocation[] {
  const creditedIds = new Set(invoices.map(invoice => invoice.creditedInvoiceId));
  const creditedInvoices = invoices.filter(({id}) => creditedIds.has(id));
  const netReceivables = listOpenReceivables(invoices, transactions);
  const grossReceivables = listOpenReceivables(creditedInvoices, transactions);
  const unpaid = netReceivables.filter(({id}) => !likelyPaidIds.has(id));
  const likelyPaid = netReceivables.filter(({id}) => likelyPaidIds.has(id));
  const allReceivables = [recordedReceivables, unpaid, likelyPaid].flatMap(sortByDate);
  const steps = [
    {allocate: allocateBalancedGroups, receivables: allReceivables},
    {allocate: allocateByName, receivables: unpaid},
    {allocate: allocateByName, receivables: likelyPaid},
    {allocate: allocateByName, receivables: grossReceivables},
    {allocate: allocateNamedInstalments, receivables: allReceivables},
    {allocate: allocatePayments, receivables: allReceivables},
    {allocate: allocateByAmount, receivables: unpaid},
    {allocate: allocateByAmount, receivables: likelyPaid},
    {allocate: allocateByAmount, receivables: grossReceivables},
  ];
  const priorAllocations = steps.reduce<Allocation[]>((allocations, {allocate, receivables}) => {
    const usedIds = new Set(
      allocations.flatMap(({paymentId, invoiceId}) => [paymentId, invoiceId]),
    );
    const isUnused = ({id}: CashFlow) => !usedIds.has(id);
    return [...allocations, ...allocate(payments.filter(isUnused), receivables.filter(isUnused))];
  }, []);
  return addUnnamedAllocations(priorAllocations, payments, allReceivables);
}
