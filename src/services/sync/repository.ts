import type * as z from 'zod';
import type {CallableContract} from '../../../domain/callableContract';
import {AppError} from '../../../domain/errors/AppError';
import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import {createRecordsStore} from '../../stores/recordsStore';
import {callContract} from '../backend/callContract';
import {buildWrite} from './outboxRequests';
import {createReplica} from './replica';
import {createSynchronizer, type SyncServices} from './synchronizer';
import {openUserStorage} from './userStorage';

/** Loads one user's local data and returns the interface through which the app changes it. */
export async function openRepository(userId: string, services: SyncServices) {
  const userStorage = openUserStorage(services.storage, userId);
  const store = createRecordsStore(await userStorage.loadState());
  const replica = createReplica(userId, store, userStorage);
  const synchronizer = createSynchronizer(userId, store, replica, services);

  /** Resolves when the record is stored on the device. It never waits for the network. */
  function saveRecord<Name extends CollectionName>(collection: Name, input: RecordInput<Name>) {
    return replica.commitRequests([buildWrite(collection, input)]);
  }

  /** Saving `record` again undoes the deletion. */
  function deleteRecord<Name extends CollectionName>(collection: Name, record: RecordInput<Name>) {
    return saveRecord(collection, {...record, deletedAt: new Date().toISOString()});
  }

  /** Calls a function now, after the pending writes, and pulls its changes. Rejects offline. */
  async function callFunction<InputSchema extends z.ZodType, Output>(
    contract: CallableContract<InputSchema, Output>,
    input: z.input<InputSchema>,
  ) {
    const writeError = await synchronizer.flushWrites();
    if (writeError) {
      throw new AppError(writeError.code, `${contract.name} would run before the pending writes`);
    }
    return callContract(synchronizer, contract, input);
  }

  return {
    store,
    saveRecord,
    deleteRecord,
    callFunction,
    /** Stores several writes, calls and uploads atomically, and queues them in order. */
    commitRequests: replica.commitRequests,
    retryRefused: replica.clearRefusals,
    cancelCalls: replica.cancelCalls,
    saveSetupDraft: replica.saveSetupDraft,
    discardChanges: synchronizer.discardChanges,
    synchronize: synchronizer.synchronize,
    pullChanges: synchronizer.pullChanges,
    close() {
      synchronizer.stop();
      return replica.close();
    },
  };
}

export type Repository = Awaited<ReturnType<typeof openRepository>>;
