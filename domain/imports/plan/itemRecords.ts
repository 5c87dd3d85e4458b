import type {Transaction} from '../../transactions/transaction';
import {amendedFieldsSchema, type ImportChanges} from '../importChanges';
import {getPaymentId} from '../importIds';
import {computeGrossAmounts, needsGrossUp} from './grossUp';
import type {ImportContext, IssuedItem, PlanItem, ReceivedItem, RowItem} from './importPlan';
import {getFollowedSuggestion} from './itemActions';
import type {PaymentLedger} from './paymentLedger';
import {getExpenseAmounts} from './receivedItems';

export type TransactionFields = Pick<
  Transaction,
  'id' | 'type' | 'date' | 'amountCents' | 'category'
> &
  Partial<Transaction>;

/** What one included item does to the transactions. */
interface ItemOutcome {
  transaction?: TransactionFields;
  amendment?: ImportChanges['amendments'][number];
  isMissingRates?: boolean;
}

function resolveRow(row: RowItem, ledger: PaymentLedger, {profile}: ImportContext): ItemOutcome {
  const {id, type, date, cashCents, category, counterparty, description, rates} = row;
  const suggestion = getFollowedSuggestion(row);
  if (suggestion?.kind === 'paysDeadline') {
    return {};
  }
  const payment =
    suggestion?.kind === 'paysInvoice' && ledger.recordPayment(suggestion.invoiceId, row);
  if (payment) {
    return {transaction: {...payment, id, category, note: description || null}};
  }
  const note = description === counterparty ? null : description || null;
  const amounts = rates
    ? computeGrossAmounts(cashCents, rates)
    : {amountCents: Math.abs(cashCents)};
  return {
    transaction: {id, type, date, category, counterparty, note, ...amounts},
    isMissingRates: rates === null && needsGrossUp(row, profile),
  };
}

function resolveReceived(item: ReceivedItem): ItemOutcome {
  const {id, type, category, counterparty, document, paidDate} = item;
  const figures = {
    ...getExpenseAmounts(document),
    invoiceId: null,
    invoiceDate: document.date,
    hasInvoice: true,
  };
  const suggestion = getFollowedSuggestion(item);
  if (suggestion?.kind === 'paidByTransaction') {
    return {amendment: {id: suggestion.transactionId, fields: figures}};
  }
  const note = `${document.isCreditNote ? 'Nota di credito' : 'Fattura'} ${document.number}`;
  return {transaction: {id, type, date: paidDate, category, counterparty, note, ...figures}};
}

function resolveIssued(item: IssuedItem, ledger: PaymentLedger): ItemOutcome {
  const suggestion = getFollowedSuggestion(item);
  if (suggestion?.kind === 'paidByTransaction') {
    const payment = ledger.recordPayment(item.id, suggestion);
    return payment
      ? {amendment: {id: suggestion.transactionId, fields: amendedFieldsSchema.parse(payment)}}
      : {};
  }
  // A `paidByRow` invoice gets its payment from that row alone.
  const paidDate = suggestion?.kind === 'paidByRow' ? null : item.paidDate;
  const payment = paidDate && ledger.recordSettlement(item.invoice, paidDate);
  return payment
    ? {transaction: {...payment, id: getPaymentId(item.id), category: item.category}}
    : {};
}

/** Records the item's payment, if it has one, in `ledger`. */
export function resolveItem(
  item: PlanItem,
  ledger: PaymentLedger,
  context: ImportContext,
): ItemOutcome {
  switch (item.kind) {
    case 'row':
      return resolveRow(item, ledger, context);
    case 'received':
      return resolveReceived(item);
    case 'issued':
      return resolveIssued(item, ledger);
  }
}
