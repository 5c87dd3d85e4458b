import {buildPayment} from '../../calendar/payments';
import type {Deadline} from '../../calendar/deadline';
import {compareText} from '../../lists/ordering';
import type {SetAside} from '../../setAside/setAside';
import {isBeforeSetup} from '../../tax/taxContext';
import {transactionRecord, type Transaction} from '../../transactions/transaction';
import {amendedFieldsSchema} from '../importChanges';
import {computePosition} from './computePosition';
import type {ImportContext, PlanItem} from './importPlan';
import {getFollowedSuggestion} from './itemActions';
import {resolveItems} from './resolveItems';
import type {TransactionFields} from './transactionChanges';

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

/** Returns the records that `items` become under the user's current choices. */
export function buildImportRecords(items: readonly PlanItem[], context: ImportContext) {
  const includedItems = items.filter(item => item.action !== 'exclude');
  const issuedDocuments = includedItems.filter(item => item.kind === 'issued');
  const invoices = issuedDocuments.map(item => item.invoice);
  const {changes, rowsUsingRates} = resolveItems(includedItems, invoices, context);
  return {
    issuedDocuments,
    invoices,
    transactions: completeTransactions(changes.additions, context),
    amendments: Array.from(changes.amendedById, ([id, transaction]) => ({
      id,
      fields: amendedFieldsSchema.parse(transaction),
    })),
    removedTransactionIds: changes.removedIds,
    ...buildTaxPayments(includedItems, context),
    idsUsingRates: new Set(rowsUsingRates.map(({id}) => id)),
    idsMissingRates: rowsUsingRates.filter(({rates}) => rates === null).map(({id}) => id),
  };
}

/** Returns the user's records as they will be after the import. */
export function applyImportRecords(
  context: ImportContext,
  records: ReturnType<typeof buildImportRecords>,
): ImportContext {
  const fieldsById = new Map(records.amendments.map(({id, fields}) => [id, fields]));
  const removedIds = new Set(records.removedTransactionIds);
  const amendedTransactions = context.transactions
    .filter(({id}) => !removedIds.has(id))
    .map(transaction =>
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
