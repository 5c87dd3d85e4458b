import type {Firestore} from 'firebase-admin/firestore';
import type * as z from 'zod';
import {AppError} from '../../../domain/errors/AppError';
import type {getInvoiceFileContract} from '../../../domain/invoices/contracts';
import type {Invoice} from '../../../domain/invoices/invoice';
import {isEditable} from '../../../domain/invoices/invoiceStatus';
import {resolveInvoice} from '../../../domain/invoices/resolveInvoice';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import {findInvoiceXml} from './invoiceFiles';
import {loadInvoiceContext} from './loadInvoiceContext';
import {renderInvoicePdf} from './pdf/renderInvoicePdf';

async function getCurrentXml(firestore: Firestore, invoice: Invoice) {
  // The stored file of a rejected invoice no longer matches its editable content.
  const file = isEditable(invoice)
    ? null
    : await findInvoiceXml(firestore, invoice.userId, invoice.id);
  if (!file) {
    throw new AppError('invoiceFileMissing', `invoice ${invoice.id} has no current XML file`);
  }
  return file;
}

export async function getInvoiceFile(
  {firestore}: CoreDependencies,
  userId: string,
  {invoiceId, format, locale}: z.output<typeof getInvoiceFileContract.inputSchema>,
) {
  const invoice = await openCollection(firestore, userId, 'invoices').getRecord(invoiceId);
  const {fileName, content} =
    format === 'xml'
      ? await getCurrentXml(firestore, invoice)
      : await renderInvoicePdf(
          resolveInvoice(invoice, await loadInvoiceContext(firestore, invoice)),
          locale,
        );
  return {fileName, mimeType: `application/${format}`, base64: content.toString('base64')};
}
