import type {ErrorDetails} from '../../../domain/errors/AppError';
import {COLLECTIONS, type CollectionName} from '../../../domain/records/collections';
import type {SetupDraft} from '../../../domain/taxProfile/setupDraft';
import type {AnyRecord, PullCursor, RecordsStore} from '../../stores/recordsStore';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {pickFields} from '../../utils/pickFields';
import type {RecordReference} from '../backend/RemoteStore';
import {applyBatch} from './applyBatch';
import {buildCommitBatch} from './buildCommitBatch';
import {listRecordEntries, type OutboxEntry, type OutboxRequest} from './outbox';
import {resolveRefusal, supersedeRefusal} from './refusals';
import type {StorageBatch, UserStorage} from './userStorage';

/** The local copy of a user's data. Changes run one at a time, and reach storage before `store`. */
export function createReplica(userId: string, store: RecordsStore, userStorage: UserStorage) {
  const enqueueChange = createSerialQueue();
  let isClosed = false;

  function serializeChange<Args extends unknown[]>(change: (...args: Args) => Promise<void>) {
    return (...args: Args) =>
      enqueueChange(async () => {
        if (isClosed) {
          throw new Error(`replica of userId ${userId} is closed`);
        }
        await change(...args);
      });
  }

  async function saveBatch(batch: StorageBatch) {
    await userStorage.writeBatch(batch);
    store.setState(state => applyBatch(state, batch));
  }

  function findRecord({collection, id}: RecordReference): AnyRecord | undefined {
    return store.getState().tables[collection].get(id);
  }

  function listEntries(record: RecordReference) {
    return listRecordEntries(store.getState().outbox, record);
  }

  function isDeleted(record: RecordReference) {
    return Boolean(findRecord(record)?.deletedAt);
  }

  async function removeEntries(entries: OutboxEntry[], record?: RecordReference) {
    await userStorage.removeItems(entries, record && [record]);
    const sequences = new Set(entries.map(entry => entry.sequence));
    store.setState(({outbox}) => ({
      outbox: outbox.filter(entry => !sequences.has(entry.sequence)),
    }));
    if (record) {
      const table = new Map<string, AnyRecord>(store.getState().tables[record.collection]);
      table.delete(record.id);
      store.setState(({tables}) => ({tables: {...tables, [record.collection]: table}}));
    }
  }

  function replaceEntry(entry: OutboxEntry, replacement: OutboxEntry | null) {
    return replacement ? saveBatch({entries: [replacement]}) : removeEntries([entry]);
  }

  async function commitRequests(requests: OutboxRequest[]) {
    const batch = buildCommitBatch(userId, store.getState(), requests);
    await saveBatch(batch);

    for (const entry of store.getState().outbox.filter(({refusal}) => refusal)) {
      const laterEntries = listRecordEntries(batch.entries, entry.record);
      if (laterEntries.length > 0) {
        const context = {laterEntries, isRecordDeleted: isDeleted(entry.record)};
        // If this fails, the commit has still succeeded, and the user can retry the refused entry.
        await replaceEntry(entry, supersedeRefusal(entry, context)).catch(() => {});
      }
    }
  }

  /** Server-owned fields always apply. The others apply unless a local write is pending. */
  function applyRemoteRecords(
    collection: CollectionName,
    remoteRecords: AnyRecord[],
    cursor?: PullCursor,
  ) {
    const pendingIds = new Set(
      store
        .getState()
        .outbox.filter(({kind, record}) => kind === 'write' && record.collection === collection)
        .map(({record}) => record.id),
    );
    const records = remoteRecords.flatMap(remoteRecord => {
      const localRecord = findRecord({collection, id: remoteRecord.id});
      const record =
        localRecord && pendingIds.has(localRecord.id)
          ? {...localRecord, ...pickFields(remoteRecord, COLLECTIONS[collection].serverFields)}
          : remoteRecord;
      return JSON.stringify(record) === JSON.stringify(localRecord) ? [] : [{collection, record}];
    });
    return saveBatch({records, cursors: cursor && {[collection]: cursor}});
  }

  /**
   * Drops `entries` and restores `remoteRecord`, or removes the record if that is null. Does nothing
   * if the record was saved again after `entries` were listed.
   */
  async function revertRecord(
    record: RecordReference,
    entries: OutboxEntry[],
    remoteRecord: AnyRecord | null,
  ) {
    if (listEntries(record).some(entry => !entries.includes(entry))) {
      return;
    }
    if (remoteRecord) {
      await saveBatch({records: [{collection: record.collection, record: remoteRecord}]});
    }
    await removeEntries(listEntries(record), remoteRecord ? undefined : record);
  }

  function refuseEntry(entry: OutboxEntry, refusal: ErrorDetails) {
    const context = {
      laterEntries: listEntries(entry.record).filter(({sequence}) => sequence > entry.sequence),
      isRecordDeleted: isDeleted(entry.record),
    };
    return replaceEntry(entry, resolveRefusal({...entry, refusal}, context));
  }

  // The entry may have been discarded, and its sequence reused, while its request was in flight.
  async function settleEntry(entry: OutboxEntry, refusal: ErrorDetails | null) {
    if (store.getState().outbox.includes(entry)) {
      await (refusal ? refuseEntry(entry, refusal) : removeEntries([entry]));
    }
  }

  /** Queues the refused entries of `record`, and of the records that it depends on, again. */
  function clearRefusals(record: RecordReference) {
    const dependencies = listEntries(record).flatMap(entry => entry.dependencies);
    const entries = [record, ...dependencies].flatMap(listEntries).filter(entry => entry.refusal);
    return saveBatch({entries: entries.map(entry => ({...entry, refusal: null}))});
  }

  /** Drops the record's queued calls and keeps its writes. A call in flight can still succeed. */
  function cancelCalls(record: RecordReference) {
    return removeEntries(listEntries(record).filter(entry => entry.kind === 'call'));
  }

  return {
    listEntries,
    isDeleted,
    commitRequests: serializeChange(commitRequests),
    applyRemoteRecords: serializeChange(applyRemoteRecords),
    revertRecord: serializeChange(revertRecord),
    settleEntry: serializeChange(settleEntry),
    clearRefusals: serializeChange(clearRefusals),
    cancelCalls: serializeChange(cancelCalls),
    markPullCompleted: serializeChange(() => saveBatch({hasCompletedPull: true})),
    saveSetupDraft: serializeChange((setupDraft: SetupDraft | null) => saveBatch({setupDraft})),
    /** Waits for the queued changes and rejects later ones. */
    close: () =>
      enqueueChange(async () => {
        isClosed = true;
      }),
  };
}

export type Replica = ReturnType<typeof createReplica>;
