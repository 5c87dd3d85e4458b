import type {Firestore} from 'firebase-admin/firestore';
import {MINUTE_MS} from '../../../domain/dates/romeTime';
import {PENDING_STATUSES} from '../../../domain/invoices/invoiceStatus';
import {openCollection} from '../core/records';
import {collectOwnNotices} from './collectNotices';
import type {InvoiceDependencies} from './InvoiceGateway';
import {finishTransmission} from './statusChanges';
import {getSubmissionReference, type Submission} from './submissions';
import {GATEWAY_TIMEOUT_MS} from './submitWithTimeout';

/** An invoice that is still `sending` after this long belongs to a function that crashed. */
const STALE_TRANSMISSION_MS = 2 * GATEWAY_TIMEOUT_MS;
const MAX_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const CHECK_INTERVAL_AGE_RATIO = 0.1;

async function listPendingSubmissions(firestore: Firestore, userId: string): Promise<Submission[]> {
  const {reference} = openCollection(firestore, userId, 'invoices');
  const {docs} = await reference.where('status', 'in', PENDING_STATUSES).select('fileName').get();
  const snapshots = await Promise.all(
    docs.map(invoice => getSubmissionReference(firestore, userId, invoice.get('fileName')).get()),
  );
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

/** Backs off as a submission ages, because the app polls and SdI can take five days. */
function isCheckDue({transmittedAtMs, checkedAtMs}: Submission, nowMs: number): boolean {
  const intervalMs = (nowMs - transmittedAtMs) * CHECK_INTERVAL_AGE_RATIO;
  return nowMs - checkedAtMs >= Math.min(intervalMs, MAX_CHECK_INTERVAL_MS);
}

export async function refreshInvoices(dependencies: InvoiceDependencies, userId: string) {
  const {firestore} = dependencies;
  const nowMs = dependencies.getNowMs();
  const submissions = await listPendingSubmissions(firestore, userId);
  if (!submissions.some(submission => isCheckDue(submission, nowMs))) {
    return {pendingCount: submissions.length};
  }
  const fileNames = submissions.map(({fileName}) => fileName);
  await collectOwnNotices(dependencies, userId, fileNames);
  for (const submission of submissions) {
    await getSubmissionReference(firestore, userId, submission.fileName).update({
      checkedAtMs: nowMs,
    });
    if (nowMs - submission.transmittedAtMs > STALE_TRANSMISSION_MS) {
      await finishTransmission(dependencies, submission, 'failed');
    }
  }
  return {pendingCount: (await listPendingSubmissions(firestore, userId)).length};
}
