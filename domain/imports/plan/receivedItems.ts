import {multiplyCents} from '../../money/cents';
import {DEFAULT_CATEGORIES} from '../../transactions/categories';
import {getCashFlowCents} from '../../transactions/transactionAmounts';
import {hasIdPrefix} from '../importIds';
import type {InvoiceDocument} from '../invoiceDocument';
import type {IdentifiedDocument} from './classifyDocuments';
import type {ImportContext, ReceivedItem} from './importPlan';
import {applySuggestion, markDuplicate} from './itemActions';
import {invertMatches, matchInvoices, matchPayments, SAME_DAY, toCashFlow} from './matchPayments';

/** Returns the amounts of the expense, which are negative for a credit note. */
export function getExpenseAmounts({
  isCreditNote,
  totalCents,
  vatCents,
  withholdingCents,
}: InvoiceDocument) {
  const sign = isCreditNote ? -1 : 1;
  return {
    amountCents: multiplyCents(totalCents, sign),
    vatCents: multiplyCents(vatCents, sign),
    withholdingCents: multiplyCents(withholdingCents, sign),
  };
}

function createReceivedItem({id, fileName, document}: IdentifiedDocument): ReceivedItem {
  return {
    kind: 'received',
    id,
    fileName,
    type: 'expense',
    date: document.date,
    cashCents: getCashFlowCents({type: 'expense', ...getExpenseAmounts(document)}),
    counterparty: document.supplier.name,
    description: document.lines[0]?.description ?? '',
    category: DEFAULT_CATEGORIES.expense,
    suggestion: null,
    action: 'add',
    document,
    paidDate: null,
  };
}

export function buildReceivedItems(
  documents: readonly IdentifiedDocument[],
  {transactions}: ImportContext,
): ReceivedItem[] {
  const items = documents.map(createReceivedItem);
  const expenses = transactions.filter(
    ({id, type}) => type === 'expense' && !hasIdPrefix(id, 'received'),
  );

  // An expense with an invoice date already has its invoice, from the user or an earlier import.
  const invoicedExpenses = expenses.flatMap(expense =>
    expense.invoiceDate ? [{...toCashFlow(expense), date: expense.invoiceDate}] : [],
  );
  const duplicatesByItemId = matchPayments(items, invoicedExpenses, SAME_DAY);

  const payments = expenses.filter(({invoiceDate}) => invoiceDate === null).map(toCashFlow);
  const newItems = items.filter(({id}) => !duplicatesByItemId.has(id));
  const paymentsByItemId = invertMatches(payments, matchInvoices(payments, newItems));

  return items.map(item => {
    const duplicate = duplicatesByItemId.get(item.id);
    const payment = paymentsByItemId.get(item.id);
    if (payment) {
      return applySuggestion(item, {
        kind: 'paidByExpense',
        transactionId: payment.id,
        date: payment.date,
      });
    }
    return duplicate ? markDuplicate(item, duplicate) : item;
  });
}
