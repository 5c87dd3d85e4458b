import {groupBy} from '../../lists/groupBy';
import {sumCents} from '../../money/cents';
import type {Transaction} from '../../transactions/transaction';
import type {Allocation} from './allocatePayments';
import {isAssumedIncome, listLikelyPaidIds} from './assumedPayments';
import type {ImportContext, IssuedItem, PlanDraft, RowItem} from './importPlan';
import {applySuggestion, markDuplicate} from './itemActions';
import {listRecordedReceivables, matchOpenInvoices} from './matchOpenInvoices';
import {listUnexplainedRows} from './rowSuggestions';

/** Returns the shares of existing incomes that `issued` will take, as payments of those invoices. */
function listPlannedPayments(issued: IssuedItem[], transactions: readonly Transaction[]) {
  const transactionsById = new Map(transactions.map(entry => [entry.id, entry]));
  return issued
    .flatMap(({suggestion}) => (suggestion?.kind === 'paidByIncome' ? suggestion.allocations : []))
    .flatMap(({paymentId, invoiceId, cashCents}) => {
      const income = transactionsById.get(paymentId);
      return income ? {...income, invoiceId, amountCents: cashCents, withholdingCents: 0} : [];
    });
}

function explainCredit(row: RowItem, allocations: Allocation[]): RowItem {
  const recorded = allocations.filter(({recordedPayment}) => recordedPayment !== null);
  const original = recorded[0]?.recordedPayment;
  return original && sumCents(recorded, ({cashCents}) => cashCents) === row.cashCents
    ? markDuplicate(row, original)
    : applySuggestion(row, {kind: 'paysInvoice', allocations});
}

/** Links the credits to the invoices that they pay, whether existing or part of this import. */
export function explainInvoiceCredits(
  draft: PlanDraft,
  {invoices, transactions}: ImportContext,
): PlanDraft {
  const allocations = matchOpenInvoices(
    listUnexplainedRows(draft.rows).filter(row => row.type === 'income'),
    [...invoices, ...draft.issued.map(item => item.invoice)],
    [
      ...transactions.filter(transaction => !isAssumedIncome(transaction)),
      ...listPlannedPayments(draft.issued, transactions),
    ],
    {
      recordedReceivables: listRecordedReceivables(invoices, draft.unclaimedTransactions),
      likelyPaidIds: listLikelyPaidIds(transactions, draft.rows),
    },
  );
  const allocationsByRowId = groupBy(allocations, ({paymentId}) => paymentId);
  const allocationsByInvoiceId = groupBy(allocations, ({invoiceId}) => invoiceId);
  const rows = draft.rows.map(row => {
    const rowAllocations = allocationsByRowId.get(row.id);
    return rowAllocations ? explainCredit(row, rowAllocations) : row;
  });
  const issued = draft.issued.map(item => {
    const itemAllocations = allocationsByInvoiceId.get(item.id);
    return itemAllocations && item.suggestion === null
      ? applySuggestion(item, {kind: 'paidByRow', allocations: itemAllocations})
      : item;
  });
  return {...draft, rows, issued};
}
