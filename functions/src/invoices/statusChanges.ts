import type {Invoice, InvoiceStatus} from '../../../domain/invoices/invoice';
import {isPending} from '../../../domain/invoices/invoiceStatus';
import {
  DUPLICATE_FILE_NAME_CODE,
  DUPLICATE_NUMBER_CODE,
} from '../../../domain/invoices/rejectReasons';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import type {Notice} from './InvoiceGateway';
import {getSubmissionReference, type Submission} from './submissions';

function buildStatusFields(invoice: Invoice, status: InvoiceStatus, nowMs: number) {
  const event = {status, timestamp: new Date(nowMs).toISOString()};
  return {status, timeline: [...invoice.timeline, event]};
}

/** After a retry, such a rejection can concern the second copy of a file that SdI accepted. */
function isDuplicateRejection(notice: Notice, submission: Submission): boolean {
  const duplicateCodes = [DUPLICATE_FILE_NAME_CODE, DUPLICATE_NUMBER_CODE];
  return (
    submission.transmissionCount > 1 &&
    notice.rejectReasons.some(reason => duplicateCodes.includes(reason.code))
  );
}

function changesStatus(notice: Notice, invoice: Invoice, submission: Submission): boolean {
  return (
    invoice.fileName === notice.fileName &&
    isPending(invoice) &&
    invoice.status !== notice.status &&
    !isDuplicateRejection(notice, submission)
  );
}

/** Stores `notice` and updates its invoice. A repeated or superseded notice changes no status. */
export async function applyNotice(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  notice: Notice,
): Promise<void> {
  const invoices = openCollection(firestore, userId, 'invoices');
  const submissionReference = getSubmissionReference(firestore, userId, notice.fileName);
  await firestore.runTransaction(async transaction => {
    const submission = (await transaction.get(submissionReference)).data();
    if (!submission || submission.notices.some(({id}) => id === notice.id)) {
      return;
    }
    const invoice = await invoices.findRecord(submission.invoiceId, transaction);
    transaction.update(submissionReference, {notices: [...submission.notices, notice]});
    if (invoice && changesStatus(notice, invoice, submission)) {
      const update = invoices.buildUpdate({
        ...buildStatusFields(invoice, notice.status, getNowMs()),
        ...(notice.status === 'rejected' && {issuer: null, totals: null}),
        sdiId: notice.sdiId,
        rejectReasons: notice.rejectReasons,
      });
      transaction.update(invoices.reference.doc(invoice.id), update);
    }
  });
}

/** Ends the status `sending`, unless a notice has already done so. */
export async function finishTransmission(
  {firestore, getNowMs}: CoreDependencies,
  {userId, invoiceId, fileName}: Pick<Submission, 'userId' | 'invoiceId' | 'fileName'>,
  status: 'submitted' | 'failed',
): Promise<void> {
  const invoices = openCollection(firestore, userId, 'invoices');
  await firestore.runTransaction(async transaction => {
    const invoice = await invoices.getRecord(invoiceId, transaction);
    if (invoice.status === 'sending' && invoice.fileName === fileName) {
      const update = invoices.buildUpdate(buildStatusFields(invoice, status, getNowMs()));
      transaction.update(invoices.reference.doc(invoiceId), update);
    }
  });
}
