import {getRomeDate} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** Records that the user made a pending transfer at their bank. It works after Premium ends. */
export async function confirmTransfer(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {setAsideId}: {setAsideId: string},
): Promise<null> {
  const setAsides = openCollection(firestore, userId, 'setAsides');
  await firestore.runTransaction(async transaction => {
    const {status} = await setAsides.getRecord(setAsideId, transaction);
    if (status === 'failed') {
      throw new AppError('transferStatusChanged', 'status must be pending, received failed');
    }
    if (status === 'pending') {
      const update = setAsides.buildUpdate({status: 'done', date: getRomeDate(getNowMs())});
      transaction.update(setAsides.reference.doc(setAsideId), update);
    }
  });
  return null;
}
