import {isLocked} from '../../../domain/invoices/invoiceStatus';
import {resolveInvoice} from '../../../domain/invoices/resolveInvoice';
import {openCollection} from '../core/records';
import {findInvoiceXml} from '../invoices/invoiceFiles';
import {loadInvoiceContext} from '../invoices/loadInvoiceContext';
import {renderInvoicePdf} from '../invoices/pdf/renderInvoicePdf';
import type {PackageDependencies, PackageFile} from './packageFile';

async function findInvoicePdf({firestore}: PackageDependencies, userId: string, invoiceId: string) {
  const invoice = await openCollection(firestore, userId, 'invoices').findRecord(invoiceId);
  if (!invoice || !isLocked(invoice)) {
    return null;
  }
  const context = await loadInvoiceContext(firestore, invoice);
  return renderInvoicePdf(resolveInvoice(invoice, context), 'it');
}

/** Returns null when the user has removed the content since the package was made. */
export async function readPackageFile(
  dependencies: PackageDependencies,
  userId: string,
  {source}: PackageFile,
): Promise<Buffer | null> {
  if (source.kind === 'inline') {
    return Buffer.from(source.content, source.encoding);
  }
  if (source.kind === 'media') {
    return (await dependencies.mediaStore.read({userId, key: source.key}))?.bytes ?? null;
  }
  const invoiceFile =
    source.format === 'xml'
      ? await findInvoiceXml(dependencies.firestore, userId, source.invoiceId)
      : await findInvoicePdf(dependencies, userId, source.invoiceId);
  return invoiceFile?.content ?? null;
}
