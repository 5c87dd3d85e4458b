import path from 'node:path';
import type {Upload} from '../../../domain/imports/contracts';
import {getDocumentId} from '../../../domain/imports/importIds';
import type {InvoiceFile} from '../invoices/InvoiceGateway';
import {parseUploads} from './parseUploads';

/** A Firestore document holds 1 MiB. Only a file with attachments is larger. */
const MAX_STORED_FILE_BYTES = 900_000;

/** Returns the XML of the invoices in `uploads`, by the id that each has as an issued invoice. */
export async function collectInvoiceFiles(uploads: Upload[]): Promise<Map<string, InvoiceFile>> {
  const filesByInvoiceId = new Map<string, InvoiceFile>();
  await parseUploads(uploads, {
    onInvoiceFile: ({name, bytes}, documents) => {
      if (bytes.length <= MAX_STORED_FILE_BYTES) {
        const file = {fileName: path.basename(name), content: bytes};
        documents.forEach(document =>
          filesByInvoiceId.set(getDocumentId('issued', document), file),
        );
      }
    },
  });
  return filesByInvoiceId;
}
