import type {CoreDependencies} from '../core/dependencies';
import type {Mailer} from '../mail/Mailer';

/** The largest number of requests in one hour. A caller is an IP address. */
export interface SignInLimits {
  codesPerEmail: number;
  codesPerCaller: number;
  attemptsPerCaller: number;
}

export const PRODUCTION_SIGN_IN_LIMITS: SignInLimits = {
  codesPerEmail: 5,
  codesPerCaller: 30,
  attemptsPerCaller: 100,
};

export interface AuthDependencies extends CoreDependencies {
  mailer: Mailer;
  /** The HMAC key for codes, and for the addresses in document ids. */
  signInSecret: string;
  signInLimits: SignInLimits;
}
