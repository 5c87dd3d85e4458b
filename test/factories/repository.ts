import type {RecordInput} from '../../domain/records/collections';
import {openRepository} from '../../src/services/sync/repository';
import type {SyncServices} from '../../src/services/sync/synchronizer';
import {selectRecords, selectSyncStates} from '../../src/stores/recordSelectors';
import {createFakeSyncServices} from '../fakes/syncServices';

export const USER_ID = 'user-1';

export function buildIncomeInput(id: string, amountCents = 10_000): RecordInput<'transactions'> {
  return {id, type: 'income', date: '2026-03-01', amountCents, category: 'services'};
}

/** Opens a repository on in-memory services. Pass earlier `services` to simulate a restart. */
export async function openTestRepository(services: SyncServices = createFakeSyncServices()) {
  const repository = await openRepository(USER_ID, services);
  return {
    ...repository,
    services,
    listTransactions: () => selectRecords(repository.store.getState(), 'transactions'),
    getSyncState: (id: string) =>
      selectSyncStates(repository.store.getState(), 'transactions').get(id),
    readFromServer: (id: string) =>
      services.remoteStore.readRecord(USER_ID, {collection: 'transactions', id}),
    writeOnServer: (input: RecordInput<'transactions'>) =>
      services.remoteStore.writeFields(
        USER_ID,
        {collection: 'transactions', id: input.id},
        {...input, userId: USER_ID},
      ),
  };
}
