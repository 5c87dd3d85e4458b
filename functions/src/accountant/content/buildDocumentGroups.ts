import type {DocumentKind} from '../../../../domain/accountant/accountantRequest';
import type {DocumentSources, RequestDocument} from '../../../../domain/accountant/documents';
import {formatDate} from '../../../../domain/dates/formatDate';
import {AppError} from '../../../../domain/errors/AppError';
import {isLocked} from '../../../../domain/invoices/invoiceStatus';
import type {TaxContext} from '../../../../domain/tax/taxContext';
import {ITALIAN_CATEGORY_NAMES} from '../../../../domain/transactions/italianCategoryNames';
import {createInvoiceCsv, INVOICE_TYPE_NAMES} from '../../packages/csv/invoiceCsv';
import {createPaymentCsv, summarizePayment} from '../../packages/csv/paymentCsv';
import {createTransactionCsv} from '../../packages/csv/transactionCsv';
import {listAttachments, loadAttachmentFiles, loadInvoiceFiles} from '../../packages/documentFiles';
import type {PackageDependencies, PackageFile} from '../../packages/packageFile';
import {KIND_NAMES} from '../wording';
import type {DocumentGroup} from './ShareContent';

interface Selection {
  userId: string;
  documents: RequestDocument[];
  sources: DocumentSources;
  taxContext: TaxContext;
}

interface GroupContent {
  kind: DocumentKind;
  csvFile: PackageFile | null;
  items: {document: RequestDocument; detail: string; files: PackageFile[]}[];
}

type FileByKey = ReadonlyMap<string, PackageFile>;

/** Pairs each selected document of `kind` with its record, in the order of the documents. */
function joinRecords<Item extends {id: string}>(
  {documents}: Selection,
  kind: DocumentKind,
  candidates: readonly Item[],
) {
  const recordById = new Map(candidates.map(record => [record.id, record]));
  const pairs = documents.flatMap(document => {
    const record = recordById.get(document.recordId);
    return record && document.kind === kind ? [{document, record}] : [];
  });
  return {pairs, records: pairs.map(({record}) => record)};
}

async function loadInvoiceGroup(
  dependencies: PackageDependencies,
  selection: Selection,
): Promise<GroupContent> {
  const lockedInvoices = selection.sources.invoices.filter(isLocked);
  const {pairs, records} = joinRecords(selection, 'invoice', lockedInvoices);
  const filesById = await loadInvoiceFiles(dependencies, records);
  const items = pairs.map(({document, record}) => ({
    document,
    detail: `${INVOICE_TYPE_NAMES[record.type]} n. ${record.number}`,
    files: filesById.get(record.id) ?? [],
  }));
  return {kind: 'invoice', csvFile: createInvoiceCsv(records), items};
}

function buildReceiptGroup(selection: Selection, fileByKey: FileByKey): GroupContent {
  const {pairs} = joinRecords(selection, 'receipt', selection.sources.transactions);
  const items = pairs.map(({document, record: {attachmentKey, category, date}}) => {
    const file = attachmentKey && fileByKey.get(attachmentKey);
    if (!file) {
      throw new AppError('shareReceiptMissing', `media key ${attachmentKey} does not exist`, {
        date: formatDate(date, 'it', 'numeric'),
      });
    }
    return {document, detail: ITALIAN_CATEGORY_NAMES[category], files: [file]};
  });
  return {kind: 'receipt', csvFile: null, items};
}

function buildTransactionGroup(selection: Selection, fileByKey: FileByKey): GroupContent {
  const {transactions, invoices} = selection.sources;
  const {pairs, records} = joinRecords(selection, 'transaction', transactions);
  const items = pairs.map(({document, record}) => ({
    document,
    detail: ITALIAN_CATEGORY_NAMES[record.category],
    files: [],
  }));
  return {kind: 'transaction', csvFile: createTransactionCsv(records, invoices, fileByKey), items};
}

function buildPaymentGroup(selection: Selection): GroupContent {
  const {sources, taxContext} = selection;
  const {pairs, records} = joinRecords(selection, 'payment', sources.deadlines);
  const items = pairs.map(({document, record}) => ({
    document,
    detail: summarizePayment(taxContext, record),
    files: [],
  }));
  return {kind: 'payment', csvFile: createPaymentCsv(taxContext, records), items};
}

function toDocumentGroup({kind, csvFile, items}: GroupContent): DocumentGroup {
  const rows = items.map(({document, detail, files}) => ({
    date: document.date,
    title: document.name || KIND_NAMES[kind].untitled,
    detail,
    amountCents: document.amountCents,
    filePaths: files.map(file => file.path),
  }));
  return {kind, rows, csvPath: csvFile?.path ?? null};
}

function listGroupFiles({csvFile, items}: GroupContent): PackageFile[] {
  return [...(csvFile ? [csvFile] : []), ...items.flatMap(item => item.files)];
}

/** Returns the rows of the page and the files of the ZIP, for each kind that has documents. */
export async function buildDocumentGroups(dependencies: PackageDependencies, selection: Selection) {
  const receipts = joinRecords(selection, 'receipt', selection.sources.transactions).records;
  const attachments = listAttachments(receipts);
  const fileByKey = await loadAttachmentFiles(dependencies, selection.userId, attachments);
  const contents = [
    await loadInvoiceGroup(dependencies, selection),
    buildReceiptGroup(selection, fileByKey),
    buildTransactionGroup(selection, fileByKey),
    buildPaymentGroup(selection),
  ].filter(({items}) => items.length > 0);
  return {groups: contents.map(toDocumentGroup), files: contents.flatMap(listGroupFiles)};
}
