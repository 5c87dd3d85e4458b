import type {Deadline} from '../calendar/deadline';
import type {IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {getClientName} from '../invoices/clients';
import type {Invoice} from '../invoices/invoice';
import {applySign, isIssued, isLocked} from '../invoices/invoiceStatus';
import {compareText} from '../lists/ordering';
import {sumCents} from '../money/cents';
import type {Transaction} from '../transactions/transaction';
import {MAX_DOCUMENT_COUNT, type AccountantRequest, type DocumentKind} from './accountantRequest';
import {isInPeriod, type Period} from './period';

export interface DocumentSources {
  invoices: readonly Invoice[];
  transactions: readonly Transaction[];
  deadlines: readonly Deadline[];
}

/** One item that a user can send to an accountant. */
export interface RequestDocument {
  id: string;
  kind: DocumentKind;
  recordId: string;
  date: IsoDate;
  /** The counterparty, or the title of a deadline that the user added. It can be empty. */
  name: string;
  invoiceNumber: string | null;
  /** Negative for a credit note, and for an expense among the transactions. */
  amountCents: number;
}

type DocumentFilter = Period & Pick<AccountantRequest, 'neededKinds'>;

export function hasDocumentKind(documentId: string, kind: DocumentKind): boolean {
  return documentId.startsWith(`${kind}:`);
}

function identifyDocument(kind: DocumentKind, record: {id: string}) {
  return {id: `${kind}:${record.id}`, kind, recordId: record.id, invoiceNumber: null};
}

function describeTransaction(transaction: Transaction): RequestDocument {
  const {type, date, counterparty, amountCents} = transaction;
  return {
    ...identifyDocument('transaction', transaction),
    date,
    name: counterparty,
    amountCents: type === 'income' ? amountCents : 0 - amountCents,
  };
}

export function describeReceipt(transaction: Transaction): RequestDocument {
  const {date, counterparty, amountCents} = transaction;
  return {...identifyDocument('receipt', transaction), date, name: counterparty, amountCents};
}

function listInvoiceDocuments(invoices: readonly Invoice[]): RequestDocument[] {
  return invoices
    .filter(isLocked)
    .filter(isIssued)
    .map(invoice => ({
      ...identifyDocument('invoice', invoice),
      date: invoice.date,
      name: getClientName(invoice.client),
      invoiceNumber: invoice.number,
      amountCents: applySign(invoice, invoice.totals.totalCents),
    }));
}

function listPaymentDocuments(deadlines: readonly Deadline[]): RequestDocument[] {
  return deadlines
    .filter(deadline => deadline.kind === 'payment')
    .map(payment => ({
      ...identifyDocument('payment', payment),
      date: payment.paidDate ?? payment.date,
      name: deadlines.find(({id}) => id === payment.rows[0]?.customId)?.title ?? '',
      amountCents: sumCents(payment.rows, row => row.amountCents),
    }));
}

/** Returns the documents of the needed kinds in the period, oldest first. */
export function listMatchingDocuments(
  filter: DocumentFilter,
  {invoices, transactions, deadlines}: DocumentSources,
): RequestDocument[] {
  const periodTransactions = transactions.filter(({date}) => isInPeriod(date, filter));
  return [
    ...listInvoiceDocuments(invoices),
    ...periodTransactions.filter(({attachmentKey}) => attachmentKey !== null).map(describeReceipt),
    ...periodTransactions.map(describeTransaction),
    ...listPaymentDocuments(deadlines),
  ]
    .filter(({kind, date}) => filter.neededKinds.includes(kind) && isInPeriod(date, filter))
    .sort((left, right) => compareText(left.date, right.date) || compareText(left.id, right.id));
}

export function omitExcludedDocuments(
  documents: readonly RequestDocument[],
  excludedDocumentIds: readonly string[],
): RequestDocument[] {
  const excludedIds = new Set(excludedDocumentIds);
  return documents.filter(({id}) => !excludedIds.has(id));
}

export function assertShareable(documentCount: number): void {
  if (documentCount === 0) {
    throw new AppError('shareEmpty', 'documentCount must be positive');
  }
  if (documentCount > MAX_DOCUMENT_COUNT) {
    throw new AppError(
      'shareTooLarge',
      `documentCount must be at most ${MAX_DOCUMENT_COUNT}, received ${documentCount}`,
      {maxCount: MAX_DOCUMENT_COUNT},
    );
  }
}
