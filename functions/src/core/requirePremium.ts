import type {User} from '../../../domain/account/user';
import {AppError} from '../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from './dependencies';
import {openCollection} from './records';

/** The server-side check for every paid feature. */
export async function requirePremium({firestore}: CoreDependencies, userId: string): Promise<User> {
  const user = await openCollection(firestore, userId, 'account').findRecord(SINGLETON_ID);
  if (user?.plan !== 'premium') {
    throw new AppError('premiumRequired', `plan must be premium, received ${user?.plan}`);
  }
  // A trigger has no caller whose revoked token would stop it.
  if (user.deletionRequestedAt !== null) {
    throw new AppError('accountDisabled', `deletionRequestedAt is ${user.deletionRequestedAt}`);
  }
  return user;
}
