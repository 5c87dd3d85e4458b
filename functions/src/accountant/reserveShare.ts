import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {createShareContract} from '../../../domain/accountant/contracts';
import {AppError} from '../../../domain/errors/AppError';
import {getShareCollection, queryShares, type Share} from './shares';

const MAX_SHARES_PER_DAY = 10;
const ATTEMPT_TIMEOUT_MS = createShareContract.timeoutSeconds * 1000;

/**
 * Stores `share` as the only running attempt for its `shareId`, within the daily limit. Returns
 * null if an earlier attempt has already mailed the link.
 */
export function reserveShare(
  firestore: Firestore,
  share: Share,
): Promise<DocumentReference<Share, Share> | null> {
  const {userId, shareId, createdAtMs, createdDate} = share;
  const userShares = queryShares(firestore, userId);

  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(userShares.where('shareId', '==', shareId));
    const attempts = docs.map(snapshot => snapshot.data());
    if (attempts.some(attempt => attempt.isMailed)) {
      return null;
    }
    if (attempts.some(attempt => createdAtMs < attempt.createdAtMs + ATTEMPT_TIMEOUT_MS)) {
      // This is not an AppError, so that the app retries it.
      throw new Error(`an attempt for shareId ${shareId} is still running`);
    }

    const {size} = await transaction.get(userShares.where('createdDate', '==', createdDate));
    if (size >= MAX_SHARES_PER_DAY) {
      throw new AppError('shareLimitReached', `user has ${size} shares on ${createdDate}`, {
        maxCount: MAX_SHARES_PER_DAY,
      });
    }
    const reference = getShareCollection(firestore).doc();
    transaction.create(reference, share);
    return reference;
  });
}
