import type {Firestore} from 'firebase-admin/firestore';
import type {CoreDependencies} from '../core/dependencies';
import {hasAuthErrorCode} from './hasAuthErrorCode';

/**
 * Firestore accepts a revoked ID token until it expires, so firestore.rules denies any token
 * whose `auth_time` precedes the value in this document.
 */
async function setMinAuthTime(firestore: Firestore, userId: string, minAuthTimeSeconds: number) {
  await firestore.collection('revocations').doc(userId).set({minAuthTimeSeconds});
}

/** Ends the sessions that began before the current second. The user can sign in again. */
export async function revokeSessions(
  {auth, firestore}: CoreDependencies,
  userId: string,
): Promise<void> {
  await auth.revokeRefreshTokens(userId);
  const {tokensValidAfterTime} = await auth.getUser(userId);
  if (!tokensValidAfterTime) {
    throw new Error(`tokensValidAfterTime of user ${userId} is missing after revocation`);
  }
  await setMinAuthTime(firestore, userId, Date.parse(tokensValidAfterTime) / 1000);
}

/**
 * Permanently closes the account to every client: in the rules, in the functions and at sign-in.
 * It can be repeated, also after the Auth user is deleted.
 */
export async function revokeAccess(
  {auth, firestore}: CoreDependencies,
  userId: string,
): Promise<void> {
  await setMinAuthTime(firestore, userId, Number.MAX_SAFE_INTEGER);
  try {
    await auth.updateUser(userId, {disabled: true});
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}
