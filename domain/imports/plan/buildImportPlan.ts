import {compareText} from '../../lists/ordering';
import {createCategorySuggester} from '../../receipts/suggestCategory';
import type {Transaction} from '../../transactions/transaction';
import {getWholeId} from '../importIds';
import type {ParsedFile} from '../parsedFile';
import {isAssumedIncome, matchAssumedPayments} from './assumedPayments';
import {classifyDocuments} from './classifyDocuments';
import {computePosition} from './computePosition';
import type {
  FailedFile,
  ImportContext,
  ImportPlan,
  PlanDraft,
  PlanItem,
  SkippedItem,
} from './importPlan';
import {explainInvoiceCredits} from './invoiceCredits';
import {buildIssuedItems} from './issuedItems';
import {applySuggestion, listPaidInvoices} from './itemActions';
import {invertMatches, matchInvoices} from './matchPayments';
import {buildReceivedItems} from './receivedItems';
import {markRefunds} from './refunds';
import {buildRowItems, listStatementRows} from './rowItems';
import {
  listUnexplainedRows,
  markDuplicates,
  matchRecordedPayments,
  suggestDeadlines,
  suggestFromText,
} from './rowSuggestions';

function omitById(
  transactions: readonly Transaction[],
  claims: Iterable<{id: string}>,
): Transaction[] {
  const claimedIds = new Set(Array.from(claims, ({id}) => id));
  return transactions.filter(({id}) => !claimedIds.has(id) && !claimedIds.has(getWholeId(id)));
}

function explainTransfersAndTaxes(draft: PlanDraft, context: ImportContext): PlanDraft {
  const rows = suggestFromText(draft.rows, context.issuer);
  return {...draft, rows: suggestDeadlines(rows, computePosition(context).calendar)};
}

function explainRecordedPayments(draft: PlanDraft): PlanDraft {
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

function explainRefunds(draft: PlanDraft, {transactions}: ImportContext): PlanDraft {
  return {...draft, rows: markRefunds(draft.rows, transactions)};
}

/** A received invoice takes the date of its debit, and replaces it because it states the VAT. */
function explainInvoiceDebits(draft: PlanDraft): PlanDraft {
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

function explainAssumedPayments(draft: PlanDraft, {invoices}: ImportContext): PlanDraft {
  const matches = matchAssumedPayments(
    listUnexplainedRows(draft.rows),
    draft.unclaimedTransactions,
    invoices,
  );
  const rows = draft.rows.map(row => {
    const payment = matches.get(row.id);
    return payment
      ? applySuggestion(row, {
          kind: 'correctsDate',
          transactionId: payment.id,
          counterparty: payment.counterparty,
        })
      : row;
  });
  return {...draft, rows};
}

/** From the most certain explanation of a row to the least. */
const MATCHING_STEPS = [
  explainTransfersAndTaxes,
  explainRecordedPayments,
  explainRefunds,
  explainInvoiceCredits,
  explainInvoiceDebits,
  explainAssumedPayments,
];

function suggestCategories(items: PlanItem[], {transactions}: ImportContext): PlanItem[] {
  const suggestCategory = createCategorySuggester(transactions);
  const categoriesByInvoiceId = new Map(
    transactions.filter(isAssumedIncome).map(({invoiceId, category}) => [invoiceId, category]),
  );
  return items.map(item => {
    const category =
      item.type === 'expense'
        ? suggestCategory(item.counterparty)
        : categoriesByInvoiceId.get(listPaidInvoices(item)[0]?.invoiceId ?? '');
    return category ? {...item, category} : item;
  });
}

function listUnreadRows({fileName, content}: ParsedFile): SkippedItem[] {
  return content.kind === 'statement'
    ? content.skippedRows.map(row => ({...row, fileName, figures: null}))
    : [];
}

function listFailure({fileName, content}: ParsedFile): FailedFile[] {
  return content.kind === 'failure' ? [{fileName, error: content.error}] : [];
}

/** Decides what `files` add to the user's records. It ignores a file with an open question. */
export function buildImportPlan(files: readonly ParsedFile[], context: ImportContext): ImportPlan {
  const statementRows = listStatementRows(files);
  const rowItems = buildRowItems(statementRows, context);
  const documents = classifyDocuments(files, context);
  const initialDraft: PlanDraft = {
    rows: rowItems.items,
    issued: buildIssuedItems(documents.issued, context),
    received: buildReceivedItems(documents.received, context),
    unclaimedTransactions: omitById(context.transactions, statementRows).filter(
      transaction => !isAssumedIncome(transaction),
    ),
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
    failedFiles: files.flatMap(listFailure),
  };
}
