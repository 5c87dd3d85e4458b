import {Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import type * as z from 'zod';
import type {createShareContract} from '../../../domain/accountant/contracts';
import {SHARE_LIFETIME_DAYS} from '../../../domain/accountant/shareLink';
import {DAY_MS, getRomeDate} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import {emailSchema} from '../../../domain/records/fieldSchemas';
import {openCollection} from '../core/records';
import {requirePremium} from '../core/requirePremium';
import type {Mailer, MailMessage} from '../mail/Mailer';
import {createAccessToken} from '../packages/accessToken';
import {writeContent} from '../packages/storedContent';
import type {AccountantDependencies} from './AccountantDependencies';
import {buildShareMail} from './buildShareMail';
import {buildShareContent} from './content/buildShareContent';
import {reserveShare} from './reserveShare';

async function sendShareMail(mailer: Mailer, message: MailMessage): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    logger.error(error);
    throw new AppError('shareMailFailed', 'mailer.sendMail failed');
  }
}

/** Fixes the selected documents, mails their link and makes it the request's only valid link. */
export async function createShare(
  dependencies: AccountantDependencies,
  userId: string,
  {requestId, shareId, documentIds}: z.output<typeof createShareContract.inputSchema>,
): Promise<null> {
  const {firestore, mailer, shareBaseUrl} = dependencies;
  await requirePremium(dependencies, userId);
  const requests = openCollection(firestore, userId, 'accountantRequests');
  const request = await requests.getRecord(requestId);
  // The rules check only the length, and a list of addresses would multiply the daily limit.
  if (!emailSchema.safeParse(request.recipientEmail).success) {
    throw new AppError('emailInvalid', `recipientEmail of request ${requestId} is not one address`);
  }

  const nowMs = dependencies.getNowMs();
  const expiresAtMs = nowMs + SHARE_LIFETIME_DAYS * DAY_MS;
  const expiresAt = new Date(expiresAtMs).toISOString();
  const {token, tokenHash} = createAccessToken();
  const share = await reserveShare(firestore, {
    userId,
    requestId,
    shareId,
    tokenHashes: [tokenHash],
    createdAtMs: nowMs,
    createdDate: getRomeDate(nowMs),
    isMailed: false,
    expiresAt: Timestamp.fromMillis(expiresAtMs),
  });
  if (!share) {
    return null;
  }

  try {
    const content = await buildShareContent(dependencies, request, documentIds);
    await writeContent(share, content);
    const link = {url: `${shareBaseUrl}/${token}`, expiresAt};
    await sendShareMail(mailer, buildShareMail(request.recipientEmail, content, link));
  } catch (error) {
    await firestore.recursiveDelete(share);
    throw error;
  }

  const requestUpdate = requests.buildUpdate({
    documentIds,
    shareId,
    shareRecipientEmail: request.recipientEmail,
    shareSentAt: new Date(nowMs).toISOString(),
    shareExpiresAt: expiresAt,
    shareOpenedAt: null,
    shareRevokedAt: null,
  });
  await firestore
    .batch()
    .update(share, {isMailed: true})
    .update(requests.reference.doc(requestId), requestUpdate)
    .commit();
  return null;
}
