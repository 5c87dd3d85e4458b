import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';
import {getYear} from '../../../domain/dates/isoDate';
import {getRomeDate} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {Invoice} from '../../../domain/invoices/invoice';
import {isEditable} from '../../../domain/invoices/invoiceStatus';
import {assertSendable} from '../../../domain/invoices/validateInvoice';
import {openCollection} from '../core/records';
import {requirePremium} from '../core/requirePremium';
import {getCounterReference, getLastNumber} from './invoiceCounters';
import {getInvoiceFileReference} from './invoiceFiles';
import type {InvoiceDependencies, InvoiceFile} from './InvoiceGateway';
import {loadInvoiceContext} from './loadInvoiceContext';
import {prepareInvoice} from './prepareInvoice';
import {getSubmissionReference} from './submissions';

export interface SendInput {
  invoiceId: string;
  version: string;
}

function assertPreviewedDraft(invoice: Invoice, version: string): void {
  if (!isEditable(invoice)) {
    throw new AppError('invoiceLocked', `cannot send an invoice in status ${invoice.status}`);
  }
  if (invoice.version !== version) {
    throw new AppError(
      'invoiceVersionMismatch',
      `version must be ${invoice.version}, received ${version}`,
    );
  }
}

/** Makes the whole batch fail if the document has changed since `snapshot` was read. */
function writeIfUnchanged(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  data: Record<string, unknown>,
) {
  if (snapshot.updateTime) {
    batch.update(snapshot.ref, data, {lastUpdateTime: snapshot.updateTime});
  } else {
    batch.create(snapshot.ref, data);
  }
}

/**
 * Validates a draft, then commits its number, frozen figures and XML atomically, so that no number
 * is lost or used twice. Returns the file to transmit, or null if `version` was already sent.
 */
export async function lockInvoice(
  dependencies: InvoiceDependencies,
  userId: string,
  {invoiceId, version}: SendInput,
): Promise<InvoiceFile | null> {
  const {firestore, invoiceGateway} = dependencies;
  const nowMs = dependencies.getNowMs();
  const invoices = openCollection(firestore, userId, 'invoices');
  const snapshot = await invoices.reference.doc(invoiceId).get();
  const invoice = invoices.parseSnapshot(snapshot);
  if (!invoice) {
    throw new AppError('notFound', `invoices/${invoiceId} does not exist`);
  }
  if (invoice.sentVersion === version) {
    return null;
  }
  await requirePremium(dependencies, userId);
  assertPreviewedDraft(invoice, version);

  // Read before the context and rewritten below, so that concurrent credit notes conflict.
  const credited = invoice.creditedInvoiceId
    ? await invoices.reference.doc(invoice.creditedInvoiceId).get()
    : null;
  const context = await loadInvoiceContext(firestore, invoice);
  assertSendable(invoice, context, getRomeDate(nowMs));
  const counter = await getCounterReference(firestore, userId, getYear(invoice.date)).get();
  const lastNumber = getLastNumber(counter);
  const transmitterId = invoiceGateway.getTransmitterId();
  const {fields, file} = prepareInvoice(invoice, context, {lastNumber, transmitterId});

  const batch = firestore.batch();
  writeIfUnchanged(batch, counter, {lastNumber: Math.max(lastNumber, fields.sequenceNumber)});
  writeIfUnchanged(batch, snapshot, invoices.buildUpdate(fields));
  if (credited?.exists) {
    writeIfUnchanged(batch, credited, invoices.buildUpdate({}));
  }
  batch.set(getInvoiceFileReference(firestore, userId, invoiceId), file);
  batch.create(getSubmissionReference(firestore, userId, file.fileName), {
    userId,
    invoiceId,
    fileName: file.fileName,
    transmissionCount: 1,
    transmittedAtMs: nowMs,
    checkedAtMs: nowMs,
    notices: [],
  });
  await batch.commit();
  return file;
}
