import {FirebaseError} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {FunctionsError} from 'firebase/functions';
import {AppError, type ErrorDetails} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';

export const REQUEST_TIMEOUT_MS = 20_000;

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'credentialsInvalid',
  'auth/invalid-email': 'emailInvalid',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'networkUnavailable',
  'auth/password-does-not-meet-requirements': 'passwordTooShort',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'credentialsInvalid',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'passwordTooShort',
  'auth/wrong-password': 'credentialsInvalid',
  // The Functions SDK reports a failed fetch as `internal`, and Firestore Lite as `unknown`.
  'functions/deadline-exceeded': 'networkUnavailable',
  'functions/internal': 'networkUnavailable',
  'functions/resource-exhausted': 'networkUnavailable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'networkUnavailable',
  aborted: 'networkUnavailable',
  'deadline-exceeded': 'networkUnavailable',
  internal: 'networkUnavailable',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'networkUnavailable',
  unauthenticated: 'unauthenticated',
  unavailable: 'networkUnavailable',
  unknown: 'networkUnavailable',
};

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof FunctionsError && error.details) {
    const {code, params} = error.details as ErrorDetails;
    return new AppError(code, error.message, params);
  }
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
  return new AppError(code ?? 'unknown', String(error));
}

/**
 * The rules also deny a revoked session, whose writes must stay queued instead of being refused.
 * For such a session the forced refresh fails, and the SDK signs the user out.
 */
async function verifySession(auth: Auth): Promise<void> {
  try {
    await auth.currentUser?.getIdToken(true);
  } catch (error) {
    const {code, message} = toAppError(error);
    throw new AppError(code === 'networkUnavailable' ? code : 'unauthenticated', message);
  }
}

/** Runs a Firebase request with a timeout, which the SDK lacks, and rejects with an AppError. */
export async function sendRequest<Result>(
  auth: Auth,
  request: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('networkUnavailable', `request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    const appError = toAppError(error);
    if (appError.code === 'unauthenticated' || appError.code === 'permissionDenied') {
      await verifySession(auth);
    }
    throw appError;
  } finally {
    clearTimeout(timer);
  }
}
