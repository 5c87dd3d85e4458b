import {multiplyCents, sumCents} from '../../money/cents';
import type {TaxProfile} from '../../taxProfile/taxProfile';
import type {Transaction} from '../../transactions/transaction';
import {getCashFlowCents} from '../../transactions/transactionAmounts';
import {amendedFieldsSchema} from '../importChanges';
import {getPartId, getPaymentId} from '../importIds';
import type {Allocation} from './allocatePayments';
import {buildConfirmedDates} from './assumedPayments';
import {computeGrossAmounts, needsGrossUp} from './grossUp';
import type {IssuedItem, PlanItem, ReceivedItem, RowItem} from './importPlan';
import {getFollowedSuggestion, listPaidInvoices} from './itemActions';
import type {PaymentLedger} from './paymentLedger';
import {getExpenseAmounts} from './receivedItems';
import type {TransactionChanges, TransactionFields} from './transactionChanges';

/** The state that resolving the items builds up. */
export interface Resolution {
  profile: TaxProfile;
  ledger: PaymentLedger;
  changes: TransactionChanges;
  /** The credits that no invoice explains in full, in a year of regime ordinario. */
  rowsUsingRates: RowItem[];
}

function buildPlainTransaction(row: RowItem, cashCents: number, profile: TaxProfile) {
  const {id, type, date, category, counterparty, description, rates} = row;
  const note = description === counterparty ? null : description || null;
  const amounts =
    rates && needsGrossUp(row, profile)
      ? computeGrossAmounts(cashCents, rates)
      : {amountCents: type === 'income' ? cashCents : -cashCents};
  return {id, type, date, category, counterparty, note, ...amounts};
}

function recordInvoicePayments(row: RowItem, {ledger, changes}: Resolution) {
  return listPaidInvoices(row).flatMap(allocation => {
    const {invoiceId, recordedPayment} = allocation;
    const payment = recordedPayment ? null : ledger.recordPayment(invoiceId, allocation);
    if (!payment) {
      return [];
    }
    return {
      ...payment,
      id: getPartId(row.id, invoiceId),
      category: row.category,
      note: row.description || null,
      attachmentKey: changes.findTransaction(getPaymentId(invoiceId))?.attachmentKey ?? null,
    };
  });
}

/** A row becomes one transaction for each invoice that it pays, and one for what is left. */
function addRowTransactions(row: RowItem, resolution: Resolution): void {
  const {profile, changes, rowsUsingRates} = resolution;
  const payments = recordInvoicePayments(row, resolution);
  const recordedCents = sumCents(listPaidInvoices(row), ({recordedPayment, cashCents}) =>
    recordedPayment ? cashCents : 0,
  );
  const remainingCents = row.cashCents - recordedCents - sumCents(payments, getCashFlowCents);
  const parts: TransactionFields[] = payments;
  if (remainingCents !== 0) {
    parts.push(buildPlainTransaction(row, remainingCents, profile));
    if (needsGrossUp(row, profile)) {
      rowsUsingRates.push(row);
    }
  }
  // One part takes the row's id, by which a later import recognizes the row.
  const lastPart = parts.pop();
  if (lastPart) {
    changes.additions.push(...parts, {...lastPart, id: row.id});
  }
}

function resolveRow(row: RowItem, resolution: Resolution): void {
  const suggestion = getFollowedSuggestion(row);
  if (suggestion?.kind === 'correctsDate') {
    const {findTransaction, amendTransaction} = resolution.changes;
    const invoiceDate = findTransaction(suggestion.transactionId)?.invoiceDate ?? null;
    amendTransaction(suggestion.transactionId, buildConfirmedDates(row.date, invoiceDate));
  } else if (suggestion?.kind !== 'paysDeadline') {
    addRowTransactions(row, resolution);
  }
}

function resolveReceived(item: ReceivedItem, {changes}: Resolution): void {
  const {id, type, category, counterparty, document, paidDate} = item;
  const figures = {
    ...getExpenseAmounts(document),
    invoiceId: null,
    invoiceDate: document.date,
    hasInvoice: true,
  };
  const suggestion = getFollowedSuggestion(item);
  if (suggestion?.kind === 'paidByExpense') {
    changes.amendTransaction(suggestion.transactionId, figures);
    return;
  }
  const note = `${document.isCreditNote ? 'Nota di credito' : 'Fattura'} ${document.number}`;
  const dates = paidDate ? buildConfirmedDates(paidDate, document.date) : {date: document.date};
  changes.additions.push({id, type, category, counterparty, note, ...figures, ...dates});
}

/** Returns the amounts of `income` without `cashCents`, at the same rates of VAT and ritenuta. */
function subtractCash(income: Transaction, cashCents: number) {
  const remainingCents = getCashFlowCents(income) - cashCents;
  const share = remainingCents / getCashFlowCents(income);
  const withholdingCents = multiplyCents(income.withholdingCents, share);
  return {
    amountCents: remainingCents + withholdingCents,
    vatCents: multiplyCents(income.vatCents, share),
    withholdingCents,
  };
}

/** Gives an existing income the invoice's figures, or splits the invoice's share off it. */
function linkIncome(allocation: Allocation, {ledger, changes}: Resolution): void {
  const {paymentId, invoiceId, cashCents} = allocation;
  const income = changes.findTransaction(paymentId);
  const payment = ledger.recordPayment(invoiceId, allocation);
  if (!income || !payment) {
    return;
  }
  if (cashCents === getCashFlowCents(income)) {
    changes.amendTransaction(paymentId, amendedFieldsSchema.parse(payment));
    return;
  }
  const {category, note} = income;
  changes.amendTransaction(paymentId, subtractCash(income, cashCents));
  changes.additions.push({...payment, id: getPartId(paymentId, invoiceId), category, note});
}

function resolveIssued(item: IssuedItem, resolution: Resolution): void {
  const suggestion = getFollowedSuggestion(item);
  if (suggestion?.kind === 'paidByIncome') {
    suggestion.allocations.forEach(allocation => linkIncome(allocation, resolution));
    return;
  }
  // A `paidByRow` invoice gets its payments from the rows alone.
  const paidDate = suggestion?.kind === 'paidByRow' ? null : item.paidDate;
  const payment = paidDate && resolution.ledger.recordSettlement(item.invoice, paidDate);
  if (payment) {
    resolution.changes.additions.push({
      ...payment,
      id: getPaymentId(item.id),
      category: item.category,
    });
  }
}

/** Records in `resolution` what an included item does to the transactions. */
export function resolveItem(item: PlanItem, resolution: Resolution): void {
  switch (item.kind) {
    case 'row':
      return resolveRow(item, resolution);
    case 'received':
      return resolveReceived(item, resolution);
    case 'issued':
      return resolveIssued(item, resolution);
  }
}
