import {extname} from 'node:path';
import {getClientName} from '../../../domain/invoices/clients';
import type {Invoice} from '../../../domain/invoices/invoice';
import {getMediaFileName} from '../../../domain/receipts/media';
import type {Transaction} from '../../../domain/transactions/transaction';
import {findInvoiceXml} from '../invoices/invoiceFiles';
import {createPathAllocator} from './filePaths';
import {mapInBatches} from './mapInBatches';
import type {PackageDependencies, PackageFile} from './packageFile';

interface Attachment {
  key: string;
  name: string;
}

export function listAttachments(transactions: readonly Transaction[]): Attachment[] {
  return transactions.flatMap(({attachmentKey, date, counterparty}) =>
    attachmentKey === null ? [] : [{key: attachmentKey, name: `${date} ${counterparty}`}],
  );
}

/** Returns the files by media key. A key that was never uploaded has no entry. */
export async function loadAttachmentFiles(
  {mediaStore}: Pick<PackageDependencies, 'mediaStore'>,
  userId: string,
  attachments: readonly Attachment[],
): Promise<Map<string, PackageFile>> {
  const measuredAttachments = await mapInBatches(attachments, async attachment => ({
    ...attachment,
    byteCount: await mediaStore.getByteCount({userId, key: attachment.key}),
  }));
  const allocatePath = createPathAllocator();
  const fileByKey = new Map<string, PackageFile>();
  for (const {key, name, byteCount} of measuredAttachments) {
    if (byteCount !== null && !fileByKey.has(key)) {
      const path = allocatePath('ricevute', name, extname(getMediaFileName(key)));
      fileByKey.set(key, {path, byteCount, source: {kind: 'media', key}});
    }
  }
  return fileByKey;
}

const ESTIMATED_PDF_BYTE_COUNT = 25_000;

/** Returns each invoice's PDF, and its XML if it has one, by invoice id. */
export async function loadInvoiceFiles(
  {firestore}: PackageDependencies,
  invoices: readonly Invoice[],
): Promise<Map<string, PackageFile[]>> {
  const allocatePath = createPathAllocator();

  async function listFiles({id, userId, date, number, client}: Invoice): Promise<PackageFile[]> {
    const pdfFile: PackageFile = {
      path: allocatePath('fatture/pdf', `${date} n ${number} ${getClientName(client)}`, '.pdf'),
      byteCount: ESTIMATED_PDF_BYTE_COUNT,
      source: {kind: 'invoice', invoiceId: id, format: 'pdf'},
    };
    const xml = await findInvoiceXml(firestore, userId, id);
    if (!xml) {
      return [pdfFile];
    }
    // Accounting software expects the name under which SdI received the file.
    const name = xml.fileName.replace(/(\.xml)?(\.p7m)?$/i, '');
    const extension = /\.p7m$/i.test(xml.fileName) ? '.xml.p7m' : '.xml';
    const xmlFile: PackageFile = {
      path: allocatePath('fatture/xml', name, extension),
      byteCount: xml.content.length,
      source: {kind: 'invoice', invoiceId: id, format: 'xml'},
    };
    return [pdfFile, xmlFile];
  }

  return new Map(
    await mapInBatches(invoices, async invoice => [invoice.id, await listFiles(invoice)] as const),
  );
}
