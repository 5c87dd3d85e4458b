import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import {AppError} from '../../../domain/errors/AppError';

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

/**
 * Returns the user id of a Bearer ID token. `request.auth` is insufficient, because it stays
 * populated after the user is deleted or the session is revoked.
 */
export async function verifyCaller(auth: Auth, authorization: string | undefined): Promise<string> {
  const idToken = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1];
  if (!idToken) {
    throw new AppError('unauthenticated', 'Authorization header has no Bearer token');
  }
  try {
    return (await auth.verifyIdToken(idToken, true)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code)) {
      throw new AppError('unauthenticated', `ID token was rejected with ${error.code}`);
    }
    throw error;
  }
}
