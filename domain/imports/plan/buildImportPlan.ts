import {compareText} from '../../calendar/ordering';
import {createCategorySuggester} from '../../receipts/suggestCategory';
import type {Transaction} from '../../transactions/transaction';
import type {ParsedFile} from '../parsedFile';
import {classifyDocuments} from './classifyDocuments';
import {computePosition} from './computePosition';
import type {
  ImportContext,
  ImportPlan,
  IssuedItem,
  PlanItem,
  ReceivedItem,
  RowItem,
  SkippedItem,
} from './importPlan';
import {buildIssuedItems} from './issuedItems';
import {applySuggestion} from './itemActions';
import {matchOpenInvoices} from './matchOpenInvoices';
import {invertMatches, matchInvoices} from './matchPayments';
import {buildReceivedItems} from './receivedItems';
import {buildRowItems, listStatementRows} from './rowItems';
import {
  listUnexplainedRows,
  markDuplicates,
  matchAssumedPayments,
  matchRecordedPayments,
  suggestDeadlines,
  suggestFromText,
} from './rowSuggestions';

/** The items between two matching steps. */
interface Draft {
  rows: RowItem[];
  issued: IssuedItem[];
  received: ReceivedItem[];
  /** The existing transactions that no row is known to repeat. */
  unclaimedTransactions: Transaction[];
}

function omitById(
  transactions: readonly Transaction[],
  claims: Iterable<{id: string}>,
): Transaction[] {
  const claimedIds = new Set(Array.from(claims, ({id}) => id));
  return transactions.filter(({id}) => !claimedIds.has(id));
}

function explainTransfersAndTaxes(draft: Draft, context: ImportContext): Draft {
  const rows = suggestFromText(draft.rows, context.issuer);
  return {...draft, rows: suggestDeadlines(rows, computePosition(context).calendar)};
}

function explainRecordedPayments(draft: Draft): Draft {
  const matches = matchRecordedPayments(
    listUnexplainedRows(draft.rows),
    draft.unclaimedTransactions,
  );
  return {
    ...draft,
    rows: markDuplicates(draft.rows, matches),
    unclaimedTransactions: omitById(draft.unclaimedTransactions, matches.values()),
  };
}

function explainInvoiceCredits(draft: Draft, {invoices, transactions}: ImportContext): Draft {
  const newInvoices = draft.issued
    .filter(item => item.suggestion === null)
    .map(item => item.invoice);
  const matches = matchOpenInvoices(
    listUnexplainedRows(draft.rows),
    [...invoices, ...newInvoices],
    transactions,
  );
  const rowsByInvoiceId = invertMatches(draft.rows, matches);
  const rows = draft.rows.map(row => {
    const invoice = matches.get(row.id);
    return invoice
      ? applySuggestion(row, {kind: 'paysInvoice', invoiceId: invoice.id, number: invoice.number})
      : row;
  });
  const issued = draft.issued.map(item => {
    const row = rowsByInvoiceId.get(item.id);
    return row ? applySuggestion(item, {kind: 'paidByRow', date: row.date}) : item;
  });
  return {...draft, rows, issued};
}

/** A received invoice takes the date of its debit, and replaces it because it states the VAT. */
function explainInvoiceDebits(draft: Draft): Draft {
  const unpaidItems = draft.received.filter(item => item.suggestion === null);
  const matches = matchInvoices(listUnexplainedRows(draft.rows), unpaidItems);
  const rowsByItemId = invertMatches(draft.rows, matches);
  return {
    ...draft,
    rows: markDuplicates(draft.rows, matches),
    received: draft.received.map(item => ({
      ...item,
      paidDate: rowsByItemId.get(item.id)?.date ?? item.paidDate,
    })),
  };
}

function explainAssumedPayments(draft: Draft, {invoices}: ImportContext): Draft {
  const matches = matchAssumedPayments(
    listUnexplainedRows(draft.rows),
    draft.unclaimedTransactions,
    invoices,
  );
  return {...draft, rows: markDuplicates(draft.rows, matches)};
}

/** From the most certain explanation of a row to the least. */
const MATCHING_STEPS = [
  explainTransfersAndTaxes,
  explainRecordedPayments,
  explainInvoiceCredits,
  explainInvoiceDebits,
  explainAssumedPayments,
];

function suggestCategories(items: PlanItem[], {transactions}: ImportContext): PlanItem[] {
  const suggestCategory = createCategorySuggester(transactions);
  return items.map(item => {
    const category = item.type === 'expense' ? suggestCategory(item.counterparty) : null;
    return category ? {...item, category} : item;
  });
}

function listUnreadRows({fileName, content}: ParsedFile): SkippedItem[] {
  return content.kind === 'statement' ? content.skippedRows.map(row => ({...row, fileName})) : [];
}

/** Decides what `files` add to the user's records. It ignores a failed file or an open question. */
export function buildImportPlan(files: readonly ParsedFile[], context: ImportContext): ImportPlan {
  const statementRows = listStatementRows(files);
  const rowItems = buildRowItems(statementRows, context);
  const documents = classifyDocuments(files, context);
  const initialDraft: Draft = {
    rows: rowItems.items,
    issued: buildIssuedItems(documents.issued, context),
    received: buildReceivedItems(documents.received, context),
    unclaimedTransactions: omitById(context.transactions, statementRows),
  };
  const {rows, issued, received} = MATCHING_STEPS.reduce(
    (draft, runStep) => runStep(draft, context),
    initialDraft,
  );
  const items = suggestCategories([...issued, ...received, ...rows], context);
  return {
    items: items.sort((left, right) => compareText(right.date, left.date)),
    skippedItems: [
      ...files.flatMap(listUnreadRows),
      ...rowItems.skippedItems,
      ...documents.skippedItems,
    ],
  };
}
