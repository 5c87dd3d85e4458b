import {getRomeDate} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** Records that the user made a pending transfer at their bank. It works after Premium ends. */
export async function confirmTransfer(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {setAsideId, amountCents}: {setAsideId: string; amountCents: number},
): Promise<null> {
  const setAsides = openCollection(firestore, userId, 'setAsides');
  await firestore.runTransaction(async transaction => {
    const transfer = await setAsides.getRecord(setAsideId, transaction);
    if (transfer.status === 'failed') {
      throw new AppError('transferStatusChanged', 'status must be pending, received failed');
    }
    if (transfer.amountCents !== amountCents) {
      throw new AppError(
        'transferAmountChanged',
        `amountCents must be ${transfer.amountCents}, received ${amountCents}`,
      );
    }
    if (transfer.status === 'pending') {
      const update = setAsides.buildUpdate({status: 'done', date: getRomeDate(getNowMs())});
      transaction.update(setAsides.reference.doc(setAsideId), update);
    }
  });
  return null;
}
