import {AppError} from '../../../domain/errors/AppError';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** Deletes a pending or failed transfer. It works after Premium ends. */
export async function cancelTransfer(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {setAsideId}: {setAsideId: string},
): Promise<null> {
  const setAsides = openCollection(firestore, userId, 'setAsides');
  await firestore.runTransaction(async transaction => {
    const transfer = await setAsides.findRecord(setAsideId, transaction);
    if (!transfer) {
      return;
    }
    if (transfer.status === 'done') {
      throw new AppError(
        'transferStatusChanged',
        'status must be pending or failed, received done',
      );
    }
    const update = setAsides.buildUpdate({deletedAt: new Date(getNowMs()).toISOString()});
    transaction.update(setAsides.reference.doc(setAsideId), update);
  });
  return null;
}
