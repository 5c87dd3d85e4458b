import {FieldValue} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import type {SendResult} from '../../../domain/invoices/contracts';
import {openCollection} from '../core/records';
import {collectOwnNotices} from './collectNotices';
import {findInvoiceXml} from './invoiceFiles';
import type {InvoiceDependencies, InvoiceFile} from './InvoiceGateway';
import {lockInvoice, type SendInput} from './lockInvoice';
import {retryOnConflict} from './retryOnConflict';
import {applyNotice, finishTransmission} from './statusChanges';
import {getSubmissionReference} from './submissions';
import {submitWithTimeout} from './submitWithTimeout';

interface Transmission {
  userId: string;
  invoiceId: string;
  file: InvoiceFile;
}

async function transmitFile(
  dependencies: InvoiceDependencies,
  {userId, invoiceId, file}: Transmission,
) {
  const notices = await submitWithTimeout(dependencies.invoiceGateway, file).catch(error => {
    logger.warn(`transmission of invoice ${invoiceId} has an unknown outcome: ${error}`);
    return null;
  });
  const status = notices ? 'submitted' : 'failed';
  await finishTransmission(dependencies, {userId, invoiceId, fileName: file.fileName}, status);
  for (const notice of notices ?? []) {
    await applyNotice(dependencies, userId, notice);
  }
}

/** Moves a failed invoice to `sending`. Of several concurrent retries, only one receives true. */
function claimRetry(
  {firestore, getNowMs}: InvoiceDependencies,
  {userId, invoiceId, file}: Transmission,
) {
  const invoices = openCollection(firestore, userId, 'invoices');
  return firestore.runTransaction(async transaction => {
    const invoice = await invoices.getRecord(invoiceId, transaction);
    if (invoice.status !== 'failed' || invoice.fileName !== file.fileName) {
      return false;
    }
    transaction.update(
      invoices.reference.doc(invoiceId),
      invoices.buildUpdate({status: 'sending'}),
    );
    transaction.update(getSubmissionReference(firestore, userId, file.fileName), {
      transmissionCount: FieldValue.increment(1),
      transmittedAtMs: getNowMs(),
    });
    return true;
  });
}

async function getSendResult({firestore}: InvoiceDependencies, userId: string, invoiceId: string) {
  const {status, number} = await openCollection(firestore, userId, 'invoices').getRecord(invoiceId);
  return {status, number};
}

export async function sendInvoice(
  dependencies: InvoiceDependencies,
  userId: string,
  input: SendInput,
): Promise<SendResult> {
  const file = await retryOnConflict(() => lockInvoice(dependencies, userId, input));
  if (file) {
    await transmitFile(dependencies, {userId, invoiceId: input.invoiceId, file});
  }
  return getSendResult(dependencies, userId, input.invoiceId);
}

/**
 * Looks for a late notice, and otherwise transmits the same bytes under the same file name. It needs
 * no plan, because a numbered invoice must be completed even after Premium has expired.
 */
export async function retryInvoice(
  dependencies: InvoiceDependencies,
  userId: string,
  {invoiceId}: {invoiceId: string},
): Promise<SendResult> {
  const {status} = await getSendResult(dependencies, userId, invoiceId);
  const file = await findInvoiceXml(dependencies.firestore, userId, invoiceId);
  if (status === 'failed' && file) {
    await collectOwnNotices(dependencies, userId, [file.fileName]);
    if (await claimRetry(dependencies, {userId, invoiceId, file})) {
      await transmitFile(dependencies, {userId, invoiceId, file});
    }
  }
  return getSendResult(dependencies, userId, invoiceId);
}
