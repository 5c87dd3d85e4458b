import type {ShareReference} from '../../../domain/accountant/contracts';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** Sets `field` to the current time, unless it is set already or the share has been renewed. */
export function recordShareEvent(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {requestId, shareId}: ShareReference,
  field: 'shareOpenedAt' | 'shareRevokedAt',
): Promise<void> {
  const requests = openCollection(firestore, userId, 'accountantRequests');
  return firestore.runTransaction(async transaction => {
    const request = await requests.findRecord(requestId, transaction);
    if (request?.shareId === shareId && request[field] === null) {
      const update = requests.buildUpdate({[field]: new Date(getNowMs()).toISOString()});
      transaction.update(requests.reference.doc(requestId), update);
    }
  });
}
