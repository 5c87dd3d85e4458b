import {Timestamp} from 'firebase-admin/firestore';
import * as z from 'zod';
import {HOUR_MS} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {AuthDependencies, SignInLimits} from './AuthDependencies';
import {computeKeyedHash} from './computeKeyedHash';

const windowSchema = z.object({requestCount: z.int(), expiresAt: z.instanceof(Timestamp)});

/** Counts one request of `subject`, in a one-hour window that its first request opens. */
export async function enforceRateLimit(
  {firestore, getNowMs, signInSecret, signInLimits}: AuthDependencies,
  limitName: keyof SignInLimits,
  subject: string,
): Promise<void> {
  const document = firestore
    .collection('signInRateLimits')
    .doc(computeKeyedHash(signInSecret, limitName, subject));

  await firestore.runTransaction(async transaction => {
    const nowMs = getNowMs();
    const storedWindow = windowSchema.optional().parse((await transaction.get(document)).data());
    const {requestCount, expiresAt} =
      storedWindow && storedWindow.expiresAt.toMillis() > nowMs
        ? storedWindow
        : {requestCount: 0, expiresAt: Timestamp.fromMillis(nowMs + HOUR_MS)};
    if (requestCount >= signInLimits[limitName]) {
      throw new AppError('rateLimited', `${limitName} reached ${requestCount} in one hour`);
    }
    transaction.set(document, {requestCount: requestCount + 1, expiresAt});
  });
}
