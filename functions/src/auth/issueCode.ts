import {logger} from 'firebase-functions';
import {AppError} from '../../../domain/errors/AppError';
import type {Locale} from '../../../domain/locale';
import type {AuthDependencies} from './AuthDependencies';
import {buildCodeMail} from './buildCodeMail';
import {enforceRateLimit} from './enforceRateLimit';
import {createCode} from './signInCodes';

/** Mails a sign-in code. It never looks the user up, so it cannot reveal who has an account. */
export async function issueCode(
  dependencies: AuthDependencies,
  callerAddress: string,
  {email, locale}: {email: string; locale: Locale},
): Promise<null> {
  await enforceRateLimit(dependencies, 'codesPerCaller', callerAddress);
  await enforceRateLimit(dependencies, 'codesPerEmail', email);
  const code = await createCode(dependencies, email);
  try {
    await dependencies.mailer.sendMail(buildCodeMail(email, code, locale));
  } catch (error) {
    logger.error(error);
    throw new AppError('signInCodeNotSent', 'mailer.sendMail failed');
  }
  return null;
}
