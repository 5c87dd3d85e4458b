import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

async function removeIbans({firestore, getNowMs}: CoreDependencies, userId: string) {
  const issuer = openCollection(firestore, userId, 'issuer');
  if (await issuer.findRecord(SINGLETON_ID)) {
    await issuer.updateRecord(SINGLETON_ID, {iban: ''});
  }
  const transferSettings = openCollection(firestore, userId, 'transferSettings');
  if (await transferSettings.findRecord(SINGLETON_ID)) {
    const deletedAt = new Date(getNowMs()).toISOString();
    await transferSettings.updateRecord(SINGLETON_ID, {deletedAt});
  }
  const setAsides = openCollection(firestore, userId, 'setAsides');
  for (const {id, status} of await setAsides.listRecords()) {
    if (status !== 'done') {
      await setAsides.updateRecord(id, {destinationIban: null});
    }
  }
}

async function stopSharing({firestore, getNowMs}: CoreDependencies, userId: string) {
  const timestamp = new Date(getNowMs()).toISOString();
  const taxPractice = openCollection(firestore, userId, 'taxPractice');
  if (await taxPractice.findRecord(SINGLETON_ID)) {
    await taxPractice.updateRecord(SINGLETON_ID, {deletedAt: timestamp});
  }
  const requests = openCollection(firestore, userId, 'accountantRequests');
  for (const {id, shareId, shareRevokedAt} of await requests.listRecords()) {
    if (shareId !== null && shareRevokedAt === null) {
      await requests.updateRecord(id, {shareRevokedAt: timestamp});
    }
  }
}

/** Removes the settings that direct money or documents out of the account. The books stay. */
export async function removeDestinations(
  dependencies: CoreDependencies,
  userId: string,
): Promise<void> {
  await Promise.all([removeIbans(dependencies, userId), stopSharing(dependencies, userId)]);
}
