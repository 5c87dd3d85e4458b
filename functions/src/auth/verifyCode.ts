import type {AuthDependencies} from './AuthDependencies';
import {claimAccount} from './claimAccount';
import {enforceRateLimit} from './enforceRateLimit';
import {consumeCode} from './signInCodes';

/** Exchanges a mailed code for a token that `signInWithCustomToken` accepts. */
export async function verifyCode(
  dependencies: AuthDependencies,
  callerAddress: string,
  {email, code}: {email: string; code: string},
) {
  await enforceRateLimit(dependencies, 'attemptsPerCaller', callerAddress);
  await consumeCode(dependencies, email, code);
  const {userId, wasClaimed} = await claimAccount(dependencies, email);
  return {customToken: await dependencies.auth.createCustomToken(userId), wasClaimed};
}
