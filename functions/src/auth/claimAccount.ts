import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import {AppError} from '../../../domain/errors/AppError';
import type {CoreDependencies} from '../core/dependencies';
import {hasAuthErrorCode} from './hasAuthErrorCode';
import {removeDestinations} from './removeDestinations';
import {revokeSessions} from './revocation';

const AUTH_TIME_RESOLUTION_MS = 1000;

async function getOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/user-not-found')) {
      return auth.createUser({email, emailVerified: true});
    }
    throw error;
  }
}

/**
 * Revocation misses a session that began in the same second, so the user stays disabled until
 * that second has passed.
 */
async function revokeCredentials(dependencies: CoreDependencies, userId: string): Promise<void> {
  const {auth} = dependencies;
  await auth.updateUser(userId, {disabled: true, password: randomUUID()});
  try {
    await setTimeout(AUTH_TIME_RESOLUTION_MS);
    await revokeSessions(dependencies, userId);
  } finally {
    await auth.updateUser(userId, {disabled: false});
  }
}

/**
 * Returns the account of a caller who proved ownership of `email`. Anyone can register an address
 * by password, so an unverified account first loses its password, sessions and destinations.
 */
export async function claimAccount(
  dependencies: CoreDependencies,
  email: string,
): Promise<{userId: string; wasClaimed: boolean}> {
  const user = await getOrCreateUser(dependencies.auth, email);
  if (user.disabled) {
    throw new AppError('accountDisabled', `user ${user.uid} is disabled`);
  }
  if (!user.emailVerified) {
    await revokeCredentials(dependencies, user.uid);
    await removeDestinations(dependencies, user.uid);
    await dependencies.auth.updateUser(user.uid, {emailVerified: true});
  }
  return {userId: user.uid, wasClaimed: !user.emailVerified};
}
