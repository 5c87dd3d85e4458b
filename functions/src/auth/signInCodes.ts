import {randomInt, timingSafeEqual} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import * as z from 'zod';
import {CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES} from '../../../domain/auth/signInCode';
import {MINUTE_MS} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {AuthDependencies} from './AuthDependencies';
import {computeKeyedHash} from './computeKeyedHash';

const MAX_ATTEMPT_COUNT = 5;

const storedCodeSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.int(),
  expiresAt: z.instanceof(Timestamp),
});

function getCodeDocument({firestore, signInSecret}: AuthDependencies, email: string) {
  return firestore.collection('signInCodes').doc(computeKeyedHash(signInSecret, email));
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function createCode(dependencies: AuthDependencies, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await getCodeDocument(dependencies, email).set({
    codeHash: computeKeyedHash(dependencies.signInSecret, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(dependencies.getNowMs() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(
  dependencies: AuthDependencies,
  email: string,
  code: string,
): Promise<void> {
  const {firestore, getNowMs, signInSecret} = dependencies;
  const document = getCodeDocument(dependencies, email);
  const codeHash = computeKeyedHash(signInSecret, email, code);

  // A mismatch is returned and not thrown, because throwing would roll back `attemptCount`.
  const isMatch = await firestore.runTransaction(async transaction => {
    const storedCode = storedCodeSchema.optional().parse((await transaction.get(document)).data());
    if (!storedCode || storedCode.expiresAt.toMillis() <= getNowMs()) {
      throw new AppError('signInCodeExpired', 'email has no unexpired code');
    }
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new AppError('signInCodeLocked', `attemptCount reached ${MAX_ATTEMPT_COUNT}`);
    }
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.update(document, {attemptCount: storedCode.attemptCount + 1});
      return false;
    }
    transaction.delete(document);
    return true;
  });
  if (!isMatch) {
    throw new AppError('signInCodeIncorrect', 'code does not match codeHash');
  }
}
