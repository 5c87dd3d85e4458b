import {compareText} from '../../calendar/ordering';
import {buildPayment} from '../../calendar/payments';
import type {Deadline} from '../../calendar/deadline';
import type {SetAside} from '../../setAside/setAside';
import {isBeforeSetup} from '../../tax/taxContext';
import {transactionRecord, type Transaction} from '../../transactions/transaction';
import {computePosition} from './computePosition';
import type {ImportContext, PlanItem} from './importPlan';
import {getFollowedSuggestion} from './itemActions';
import {resolveItem, type TransactionFields} from './itemRecords';
import {createPaymentLedger} from './paymentLedger';

/** Parses the defaults once: the review screen rebuilds every record after each choice. */
function completeTransactions(
  inputs: TransactionFields[],
  {userId, importId, today}: ImportContext,
): Transaction[] {
  const defaults = transactionRecord.schema.parse({
    id: importId,
    userId,
    importId,
    type: 'expense',
    category: 'general',
    date: today,
    amountCents: 0,
  });
  return inputs.map(fields => ({...defaults, ...fields}));
}

/** Each payment changes the balance and the rows that the next one sees. */
function buildTaxPayments(items: readonly PlanItem[], context: ImportContext) {
  const deadlines: Deadline[] = [];
  const setAsides: SetAside[] = [];
  const payments = items.flatMap(item => {
    const suggestion = getFollowedSuggestion(item);
    return suggestion?.kind === 'paysDeadline'
      ? {entryId: suggestion.entryId, paidDate: item.date}
      : [];
  });
  for (const {entryId, paidDate} of payments.sort((left, right) =>
    compareText(left.paidDate, right.paidDate),
  )) {
    const position = computePosition({
      ...context,
      deadlines: [...context.deadlines, ...deadlines],
      setAsides: [...context.setAsides, ...setAsides],
    });
    const entry = position.calendar.find(({id, rows}) => id === entryId && rows.length > 0);
    if (entry) {
      // The balance entered at setup already reflects earlier payments.
      const isPaidFromElsewhere = isBeforeSetup(position.context, paidDate);
      const {payment, withdrawal} = buildPayment(position, entry, {paidDate, isPaidFromElsewhere});
      deadlines.push(payment);
      setAsides.push(...(withdrawal ? [withdrawal] : []));
    }
  }
  return {deadlines, setAsides};
}

function isSettledByDate(item: PlanItem): boolean {
  return item.kind === 'issued' && item.action === 'add';
}

/** Returns the records that `items` become under the user's current choices. */
export function buildImportRecords(items: readonly PlanItem[], context: ImportContext) {
  const includedItems = items.filter(item => item.action !== 'exclude');
  const issuedDocuments = includedItems.filter(item => item.kind === 'issued');
  const invoices = issuedDocuments.map(item => item.invoice);
  const ledger = createPaymentLedger([...context.invoices, ...invoices], context.transactions);
  // Actual payments come first, so that a paid date settles only what they leave open.
  const outcomes = [
    ...includedItems.filter(item => !isSettledByDate(item)),
    ...includedItems.filter(isSettledByDate),
  ].map(item => ({itemId: item.id, ...resolveItem(item, ledger, context)}));
  return {
    issuedDocuments,
    invoices,
    transactions: completeTransactions(
      outcomes.flatMap(({transaction}) => transaction ?? []),
      context,
    ),
    amendments: outcomes.flatMap(({amendment}) => amendment ?? []),
    ...buildTaxPayments(includedItems, context),
    idsMissingRates: outcomes
      .filter(({isMissingRates}) => isMissingRates)
      .map(({itemId}) => itemId),
  };
}

/** Returns the user's records as they will be after the import. */
export function applyImportRecords(
  context: ImportContext,
  records: ReturnType<typeof buildImportRecords>,
): ImportContext {
  const fieldsById = new Map(records.amendments.map(({id, fields}) => [id, fields]));
  const amendedTransactions = context.transactions.map(transaction =>
    fieldsById.has(transaction.id)
      ? {...transaction, ...fieldsById.get(transaction.id)}
      : transaction,
  );
  return {
    ...context,
    transactions: [...amendedTransactions, ...records.transactions],
    invoices: [...context.invoices, ...records.invoices],
    deadlines: [...context.deadlines, ...records.deadlines],
    setAsides: [...context.setAsides, ...records.setAsides],
  };
}
