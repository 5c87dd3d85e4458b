import {getDeletionDueMs, isExportRequired} from '../../../../domain/account/deletion';
import {AppError} from '../../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../../domain/records/defineRecord';
import {hasAuthErrorCode} from '../../auth/hasAuthErrorCode';
import type {CoreDependencies} from '../../core/dependencies';
import {openCollection} from '../../core/records';
import {getDeletionCollection} from './deletions';

/** Schedules the deletion. Repeating the request does not postpone it. */
export async function requestDeletion({firestore, getNowMs}: CoreDependencies, userId: string) {
  const account = openCollection(firestore, userId, 'account');
  const invoices = await openCollection(firestore, userId, 'invoices').listRecords();

  return firestore.runTransaction(async transaction => {
    const user = await account.getRecord(SINGLETON_ID, transaction);
    if (user.deletionRequestedAt !== null) {
      return {deletionRequestedAt: user.deletionRequestedAt};
    }
    if (isExportRequired(invoices, user.lastExport)) {
      throw new AppError('exportRequired', 'lastExport does not contain every sent invoice');
    }
    const deletionRequestedAt = new Date(getNowMs()).toISOString();
    transaction.update(
      account.reference.doc(SINGLETON_ID),
      account.buildUpdate({deletionRequestedAt}),
    );
    transaction.set(getDeletionCollection(firestore).doc(userId), {
      stage: 'pending',
      dueAtMs: getDeletionDueMs(deletionRequestedAt),
    });
    return {deletionRequestedAt};
  });
}

export async function cancelDeletion({firestore}: CoreDependencies, userId: string): Promise<null> {
  const account = openCollection(firestore, userId, 'account');
  const document = getDeletionCollection(firestore).doc(userId);

  await firestore.runTransaction(async transaction => {
    const deletion = (await transaction.get(document)).data();
    if (deletion && deletion.stage !== 'pending') {
      throw new AppError('deletionStarted', `stage must be pending, received ${deletion.stage}`);
    }
    transaction.delete(document);
    const update = account.buildUpdate({deletionRequestedAt: null});
    transaction.update(account.reference.doc(SINGLETON_ID), update);
  });
  return null;
}

/** Tells a phone whose session has ended whether to delete its copy of the account. */
export async function getDeletionStatus({auth, firestore}: CoreDependencies, userId: string) {
  const deletion = (await getDeletionCollection(firestore).doc(userId).get()).data();
  if (deletion) {
    return {isDeleted: deletion.stage !== 'pending'};
  }
  try {
    await auth.getUser(userId);
    return {isDeleted: false};
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/user-not-found')) {
      return {isDeleted: true};
    }
    throw error;
  }
}
