import {randomUUID} from 'node:crypto';
import type {Locale} from '../../domain/locale';
import {
  PRODUCTION_SIGN_IN_LIMITS,
  type SignInLimits,
} from '../../functions/src/auth/AuthDependencies';
import {issueCode} from '../../functions/src/auth/issueCode';
import {verifyCode} from '../../functions/src/auth/verifyCode';
import type {CoreDependencies} from '../../functions/src/core/dependencies';
import {createMemoryMailer} from '../fakes/memoryMailer';

const CALLER_ADDRESS = '203.0.113.1';

/** One person's sign-in by code. The random secret isolates its codes and its rate limits. */
export function createSignInFlow(core: CoreDependencies, limits: Partial<SignInLimits> = {}) {
  const email = `${randomUUID()}@example.com`;
  const mailer = createMemoryMailer();
  const dependencies = {
    ...core,
    mailer,
    signInSecret: randomUUID(),
    signInLimits: {...PRODUCTION_SIGN_IN_LIMITS, ...limits},
  };

  /** Returns the mailed code. */
  async function requestCode(overrides: {email?: string; locale?: Locale} = {}): Promise<string> {
    await issueCode(dependencies, CALLER_ADDRESS, {email, locale: 'en', ...overrides});
    const code = mailer.sentMessages.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error('the last mail contains no six-digit code');
    }
    return code;
  }

  function submitCode(code: string, callerAddress = CALLER_ADDRESS) {
    return verifyCode(dependencies, callerAddress, {email, code});
  }

  return {dependencies, email, mailer, requestCode, submitCode};
}
