import type {CalendarEntry} from '../calendar/calendarEntry';
import {getRomeDate} from '../dates/romeTime';
import {isIssued} from '../invoices/invoiceStatus';
import {compareText} from '../lists/ordering';
import type {Receipt} from '../receipts/receipt';
import {DOCUMENT_KINDS, type AccountantRequest, type DocumentKind} from './accountantRequest';
import {
  describeReceipt,
  listMatchingDocuments,
  omitExcludedDocuments,
  type DocumentSources,
  type RequestDocument,
} from './documents';
import {isInPeriod, type Period} from './period';

export interface ReviewSources extends DocumentSources {
  receipts: readonly Receipt[];
  calendar: readonly Pick<CalendarEntry, 'date' | 'state'>[];
}

export type MissingReason =
  'expenseWithoutReceipt' | 'unfiledReceipt' | 'unissuedInvoice' | 'unpaidDeadline';

export interface RequestReview {
  documentIds: string[];
  /** One entry for each needed kind. */
  checklist: {kind: DocumentKind; selectedCount: number; matchingCount: number}[];
  missingItems: {reason: MissingReason; count: number}[];
  /** True when the selection or the recipient differs from that of the latest share. */
  hasChangedSinceShare: boolean;
}

export function listMissingReceipts(
  period: Period,
  transactions: DocumentSources['transactions'],
): RequestDocument[] {
  return transactions
    .filter(({type, attachmentKey}) => type === 'expense' && attachmentKey === null)
    .filter(({date}) => isInPeriod(date, period))
    .map(describeReceipt)
    .sort((left, right) => compareText(left.date, right.date));
}

function listMissingItems(request: AccountantRequest, sources: ReviewSources) {
  const countInPeriod = (dates: string[]) => dates.filter(date => isInPeriod(date, request)).length;
  const unfiledReceipts = sources.receipts.filter(receipt => receipt.transactionId === null);
  const unissuedInvoices = sources.invoices.filter(invoice => !isIssued(invoice));
  const overdueEntries = sources.calendar.filter(entry => entry.state === 'overdue');
  const items: {reason: MissingReason; kind: DocumentKind; count: number}[] = [
    {
      reason: 'expenseWithoutReceipt',
      kind: 'receipt',
      count: listMissingReceipts(request, sources.transactions).length,
    },
    {
      reason: 'unfiledReceipt',
      kind: 'receipt',
      count: countInPeriod(unfiledReceipts.map(item => getRomeDate(Date.parse(item.capturedAt)))),
    },
    {
      reason: 'unissuedInvoice',
      kind: 'invoice',
      count: countInPeriod(unissuedInvoices.map(invoice => invoice.date)),
    },
    {
      reason: 'unpaidDeadline',
      kind: 'payment',
      count: countInPeriod(overdueEntries.map(entry => entry.date)),
    },
  ];
  return items
    .filter(({kind, count}) => count > 0 && request.neededKinds.includes(kind))
    .map(({reason, count}) => ({reason, count}));
}

/** Works out what `request` would send now, and what its period lacks. */
export function reviewRequest(request: AccountantRequest, sources: ReviewSources): RequestReview {
  const matchingDocuments = listMatchingDocuments(request, sources);
  const selectedDocuments = omitExcludedDocuments(matchingDocuments, request.excludedDocumentIds);
  const documentIds = selectedDocuments.map(({id}) => id);
  const sharedIds = new Set(request.documentIds);
  const isSharedSelection =
    sharedIds.size === documentIds.length && documentIds.every(id => sharedIds.has(id));
  const isSharedRecipient = request.recipientEmail === request.shareRecipientEmail;
  return {
    documentIds,
    checklist: DOCUMENT_KINDS.filter(kind => request.neededKinds.includes(kind)).map(kind => ({
      kind,
      selectedCount: selectedDocuments.filter(item => item.kind === kind).length,
      matchingCount: matchingDocuments.filter(item => item.kind === kind).length,
    })),
    missingItems: listMissingItems(request, sources),
    hasChangedSinceShare: request.shareId !== null && !(isSharedSelection && isSharedRecipient),
  };
}
