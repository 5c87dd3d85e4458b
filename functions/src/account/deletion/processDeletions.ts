import {logger} from 'firebase-functions';
import {HOUR_MS} from '../../../../domain/dates/romeTime';
import {revokeAccess} from '../../auth/revocation';
import type {CoreDependencies} from '../../core/dependencies';
import {forEachDocument} from '../forEachDocument';
import {getDeletionCollection} from './deletions';
import {eraseAccount} from './eraseAccount';

/**
 * An ID token lasts one hour. After this delay no token is valid and no function is still running
 * for the user, so nothing can write the data back.
 */
const ERASURE_DELAY_MS = 2 * HOUR_MS;

async function closeAccount(dependencies: CoreDependencies, userId: string): Promise<void> {
  const {firestore, getNowMs} = dependencies;
  const document = getDeletionCollection(firestore).doc(userId);
  // The user may have cancelled, or cancelled and asked again, since the job listed the deletion.
  const isStillDue = await firestore.runTransaction(async transaction => {
    const deletion = (await transaction.get(document)).data();
    if (!deletion || deletion.dueAtMs > getNowMs()) {
      return false;
    }
    transaction.update(document, {stage: 'closing'});
    return true;
  });
  if (isStillDue) {
    await revokeAccess(dependencies, userId);
    await document.update({stage: 'closed', dueAtMs: getNowMs() + ERASURE_DELAY_MS});
  }
}

/** Runs the next step of every due deletion. The next run repeats a step that did not finish. */
export function processDeletions(dependencies: CoreDependencies): Promise<void> {
  const dueDeletions = getDeletionCollection(dependencies.firestore)
    .where('dueAtMs', '<=', dependencies.getNowMs())
    .orderBy('dueAtMs');

  return forEachDocument(dueDeletions, async snapshot => {
    try {
      if (snapshot.data().stage === 'closed') {
        await eraseAccount(dependencies, snapshot.id);
        await snapshot.ref.delete();
      } else {
        await closeAccount(dependencies, snapshot.id);
      }
    } catch (error) {
      logger.error(`${snapshot.ref.path} failed at stage ${snapshot.data().stage}`, error);
    }
  });
}
