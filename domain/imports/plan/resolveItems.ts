import type {Invoice} from '../../invoices/invoice';
import type {Transaction} from '../../transactions/transaction';
import {getCashFlowCents} from '../../transactions/transactionAmounts';
import {amendedFieldsSchema} from '../importChanges';
import {isAssumedIncome} from './assumedPayments';
import type {ImportContext, PlanItem} from './importPlan';
import {listPaidInvoices} from './itemActions';
import {resolveItem, type Resolution} from './itemRecords';
import {createPaymentLedger} from './paymentLedger';
import {createTransactionChanges} from './transactionChanges';

function isSettledByDate(item: PlanItem): boolean {
  return item.kind === 'issued' && item.action === 'add';
}

function listReplacedIncomes(items: readonly PlanItem[], transactions: readonly Transaction[]) {
  const paidInvoiceIds = new Set<string | null>(
    items.flatMap(listPaidInvoices).map(({invoiceId}) => invoiceId),
  );
  return transactions.filter(
    entry => paidInvoiceIds.has(entry.invoiceId) && isAssumedIncome(entry),
  );
}

/** Reduces an assumed income to what the bank's credits leave of its invoice. */
function reduceAssumedIncome(income: Transaction, {ledger, changes}: Resolution): void {
  const invoiceId = income.invoiceId ?? '';
  const cashCents = Math.min(getCashFlowCents(income), ledger.getOutstandingCents(invoiceId));
  const payment = cashCents > 0 && ledger.recordPayment(invoiceId, {date: income.date, cashCents});
  if (payment) {
    changes.amendTransaction(income.id, amendedFieldsSchema.parse(payment));
  } else {
    changes.removedIds.push(income.id);
  }
}

/** Works out what the included `items`, which add `newInvoices`, do to the transactions. */
export function resolveItems(
  items: readonly PlanItem[],
  newInvoices: readonly Invoice[],
  {profile, invoices, transactions}: ImportContext,
): Resolution {
  const replacedIncomes = new Set(listReplacedIncomes(items, transactions));
  const resolution: Resolution = {
    profile,
    ledger: createPaymentLedger(
      [...invoices, ...newInvoices],
      transactions.filter(transaction => !replacedIncomes.has(transaction)),
    ),
    changes: createTransactionChanges(transactions),
    rowsUsingRates: [],
  };
  // Actual payments come first, so that an assumed date settles only what they leave open.
  items.filter(item => !isSettledByDate(item)).forEach(item => resolveItem(item, resolution));
  replacedIncomes.forEach(income => reduceAssumedIncome(income, resolution));
  items.filter(isSettledByDate).forEach(item => resolveItem(item, resolution));
  return resolution;
}
