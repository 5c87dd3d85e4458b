import type {ErrorDetails} from '../../../domain/errors/AppError';
import {COLLECTIONS, parseRecord, type CollectionName} from '../../../domain/records/collections';
import type {AnyRecord, PullCursor, RecordsStore} from '../../stores/recordsStore';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {pickFields} from '../../utils/pickFields';
import type {RecordReference} from '../backend/RemoteStore';
import {applyBatch} from './applyBatch';
import {getRecordKey, type OutboxEntry, type OutboxRequest} from './outbox';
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
    return store
      .getState()
      .outbox.filter(entry => getRecordKey(entry.record) === getRecordKey(record));
  }

  async function removeEntries(entries: OutboxEntry[], record?: RecordReference) {
    await userStorage.removeItems(entries, record && [record]);
    const sequences = entries.map(entry => entry.sequence);
    store.setState(({outbox}) => ({
      outbox: outbox.filter(entry => !sequences.includes(entry.sequence)),
    }));
    if (record) {
      const table = new Map<string, AnyRecord>(store.getState().tables[record.collection]);
      table.delete(record.id);
      store.setState(({tables}) => ({tables: {...tables, [record.collection]: table}}));
    }
  }

  async function commitRequests(requests: OutboxRequest[]) {
    const records: NonNullable<StorageBatch['records']> = [];
    const entries: OutboxEntry[] = [];
    let sequence = store.getState().outbox.at(-1)?.sequence ?? 0;
    for (const request of requests) {
      const entry = {...request, sequence: ++sequence, refusal: null};
      if (entry.kind === 'write') {
        const {collection} = entry.record;
        const {clientFields, serverFields} = COLLECTIONS[collection];
        const record = parseRecord(collection, {
          ...pickFields(entry.fields, clientFields),
          ...pickFields(findRecord(entry.record) ?? {}, serverFields),
          userId,
        });
        records.push({collection, record});
        entry.fields = pickFields(record, clientFields);
      }
      entries.push(entry);
    }
    await saveBatch({records, entries});

    // A new request supersedes the record's refused ones. If their removal fails, the commit has
    // still succeeded, and they stay visible for the user to retry.
    const refusedEntries = requests.flatMap(({record}) =>
      listEntries(record).filter(entry => entry.refusal),
    );
    if (refusedEntries.length > 0) {
      await removeEntries(refusedEntries).catch(() => {});
    }
  }

  /** Server-owned fields always apply. The others apply unless a local write is pending. */
  function mergeRemoteRecord(collection: CollectionName, remoteRecord: AnyRecord): AnyRecord {
    const reference = {collection, id: remoteRecord.id};
    const localRecord = findRecord(reference);
    return localRecord && listEntries(reference).some(entry => entry.kind === 'write')
      ? {...localRecord, ...pickFields(remoteRecord, COLLECTIONS[collection].serverFields)}
      : remoteRecord;
  }

  function applyRemoteRecords(
    collection: CollectionName,
    remoteRecords: AnyRecord[],
    cursor?: PullCursor,
  ) {
    const records = remoteRecords
      .map(remoteRecord => ({collection, record: mergeRemoteRecord(collection, remoteRecord)}))
      .filter(
        ({record}) =>
          JSON.stringify(record) !== JSON.stringify(findRecord({collection, id: record.id})),
      );
    return saveBatch({records, cursors: cursor && {[collection]: cursor}});
  }

  /** Drops the record's outbox entries and restores `remoteRecord`, or removes the record if null. */
  async function revertRecord(record: RecordReference, remoteRecord: AnyRecord | null) {
    if (remoteRecord) {
      await saveBatch({records: [{collection: record.collection, record: remoteRecord}]});
    }
    await removeEntries(listEntries(record), remoteRecord ? undefined : record);
  }

  // The entry may have been discarded, and its sequence reused, while its request was in flight.
  async function settleEntry(entry: OutboxEntry, refusal: ErrorDetails | null) {
    if (store.getState().outbox.includes(entry)) {
      await (refusal ? saveBatch({entries: [{...entry, refusal}]}) : removeEntries([entry]));
    }
  }

  function clearRefusals(record: RecordReference) {
    const refusedEntries = listEntries(record).filter(entry => entry.refusal);
    return saveBatch({entries: refusedEntries.map(entry => ({...entry, refusal: null}))});
  }

  return {
    commitRequests: serializeChange(commitRequests),
    applyRemoteRecords: serializeChange(applyRemoteRecords),
    revertRecord: serializeChange(revertRecord),
    settleEntry: serializeChange(settleEntry),
    clearRefusals: serializeChange(clearRefusals),
    markPullCompleted: serializeChange(() => saveBatch({hasCompletedPull: true})),
    /** Waits for the queued changes and rejects later ones. */
    close: () =>
      enqueueChange(async () => {
        isClosed = true;
      }),
  };
}

export type Replica = ReturnType<typeof createReplica>;
