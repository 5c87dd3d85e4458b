import {getDeletionStatusContract} from '../../domain/account/contracts';
import {callContract} from '../services/backend/callContract';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {Services} from '../services/Services';
import {openUserStorage} from '../services/sync/userStorage';

const KEY_PREFIX = 'v1/endedSessions/';

/** Notes that the phone still holds the data of a user whose session the server ended. */
export function recordEndedSession(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.setItem(KEY_PREFIX + userId, 'true');
}

export async function removeUserData({storage, files}: Services, userId: string): Promise<void> {
  await Promise.all([
    openUserStorage(storage, userId).removeAll(),
    files.removeDirectory(userId),
    files.removeTemporaryFiles(),
  ]);
  await storage.removeItem(KEY_PREFIX + userId);
}

/**
 * Removes the data of each ended session whose account was deleted. Without an answer from the
 * server the data stays, and the next start of the app asks again.
 */
export async function removeDeletedAccounts(services: Services): Promise<void> {
  const userIds = (await services.storage.getAllKeys())
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
  for (const userId of userIds) {
    const request = callContract(services.functions, getDeletionStatusContract, {userId});
    const status = await request.catch(() => null);
    if (status?.isDeleted) {
      await removeUserData(services, userId);
    }
  }
}
