import {getRomeDate} from '../../../../domain/dates/romeTime';
import {isLocked} from '../../../../domain/invoices/invoiceStatus';
import {listIssuedInvoiceFigures} from '../../../../domain/invoices/issuedFigures';
import {sortByDate} from '../../../../domain/lists/ordering';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../../../../domain/records/collections';
import {createTaxContext} from '../../../../domain/tax/taxContext';
import {openCollection} from '../../core/records';
import {createInvoiceCsv} from '../../packages/csv/invoiceCsv';
import {createPaymentCsv} from '../../packages/csv/paymentCsv';
import {createTransactionCsv} from '../../packages/csv/transactionCsv';
import {listAttachments, loadAttachmentFiles, loadInvoiceFiles} from '../../packages/documentFiles';
import type {PackageDependencies, PackageFile} from '../../packages/packageFile';
import {createRecordFiles} from './recordFiles';

type AllRecords = {[Name in CollectionName]: RecordOf<Name>[]};

async function loadAllRecords({firestore}: PackageDependencies, userId: string) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async name => [
      name,
      await openCollection(firestore, userId, name).listRecords(),
    ]),
  );
  return Object.fromEntries(entries) as AllRecords;
}

/** The F24 codes depend on the tax profile, which a new user does not have. */
function listPaymentFiles(records: AllRecords, today: string): PackageFile[] {
  const payments = sortByDate(records.deadlines.filter(({kind}) => kind === 'payment'));
  const invoices = listIssuedInvoiceFigures(records.invoices);
  return records.taxProfile.map(profile =>
    createPaymentCsv(createTaxContext({...records, profile, invoices, today}), payments),
  );
}

export async function collectExportFiles(dependencies: PackageDependencies, userId: string) {
  const records = await loadAllRecords(dependencies, userId);
  const transactions = sortByDate(records.transactions);
  const invoices = sortByDate(records.invoices.filter(isLocked));
  const unfiledReceipts = records.receipts
    .filter(({transactionId}) => transactionId === null)
    .map(({imageKey, capturedAt}) => ({
      key: imageKey,
      name: `${getRomeDate(Date.parse(capturedAt))} da registrare`,
    }));
  const attachments = [...listAttachments(transactions), ...unfiledReceipts];
  const attachmentFileByKey = await loadAttachmentFiles(dependencies, userId, attachments);
  const filesByInvoiceId = await loadInvoiceFiles(dependencies, invoices);

  const files = [
    createTransactionCsv(transactions, invoices, attachmentFileByKey),
    createInvoiceCsv(invoices),
    ...listPaymentFiles(records, getRomeDate(dependencies.getNowMs())),
    ...COLLECTION_NAMES.flatMap(name => createRecordFiles(name, records[name])),
    ...[...filesByInvoiceId.values()].flat(),
    ...attachmentFileByKey.values(),
  ];
  return {
    files,
    invoiceCount: invoices.length,
    missingFileCount: attachments.filter(({key}) => !attachmentFileByKey.has(key)).length,
  };
}
