import {AppError} from '../../../domain/errors/AppError';
import {COLLECTION_NAMES, type CollectionName} from '../../../domain/records/collections';
import type {AnyRecord, RecordTables, StoredState} from '../../stores/recordsStore';
import type {RecordReference} from '../backend/RemoteStore';
import type {KeyValueStorage} from '../KeyValueStorage';
import {getRecordKey, type OutboxEntry} from './outbox';

/** Stored values are not validated on load. Changing their shape needs a version and a migration. */
const FORMAT_VERSION = 1;

/** SQLite before Android 12 accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_STATEMENT = 900;

export interface StorageBatch {
  records?: {collection: CollectionName; record: AnyRecord}[];
  entries?: OutboxEntry[];
  cursors?: StoredState['cursors'];
  hasCompletedPull?: true;
  setupDraft?: StoredState['setupDraft'];
}

function splitKeys(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / MAX_KEYS_PER_STATEMENT)}, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_STATEMENT, (index + 1) * MAX_KEYS_PER_STATEMENT),
  );
}

/** One user's data in AsyncStorage, with one record, outbox entry or cursor per key. */
export function openUserStorage(storage: KeyValueStorage, userId: string) {
  const prefix = `v${FORMAT_VERSION}/users/${userId}/`;
  const getRecordStorageKey = (record: RecordReference) =>
    `${prefix}records/${getRecordKey(record)}`;
  const getEntryStorageKey = (entry: OutboxEntry) => `${prefix}outbox/${entry.sequence}`;

  async function listKeys() {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  async function loadState(): Promise<StoredState> {
    const tables = Object.fromEntries(COLLECTION_NAMES.map(name => [name, new Map()]));
    const outbox: OutboxEntry[] = [];
    const cursors: StoredState['cursors'] = {};
    let hasCompletedPull = false;
    let setupDraft: StoredState['setupDraft'] = null;
    const pages = await Promise.all(splitKeys(await listKeys()).map(keys => storage.getMany(keys)));
    for (const [key, json] of pages.flatMap(page => Object.entries(page))) {
      const [section, collection] = key.slice(prefix.length).split('/') as [string, CollectionName];
      const value = JSON.parse(json ?? 'null');
      if (section === 'records') {
        tables[collection]?.set(value.id, value);
      } else if (section === 'outbox') {
        outbox.push(value);
      } else if (section === 'cursors') {
        cursors[collection] = value;
      } else if (section === 'hasCompletedPull') {
        hasCompletedPull = value;
      } else if (section === 'setupDraft') {
        setupDraft = value;
      }
    }
    outbox.sort((left, right) => left.sequence - right.sequence);
    return {
      tables: tables as unknown as RecordTables,
      outbox,
      cursors,
      hasCompletedPull,
      setupDraft,
    };
  }

  /** Writes all of `batch` or none of it. */
  async function writeBatch({
    records = [],
    entries = [],
    cursors = {},
    hasCompletedPull,
    setupDraft,
  }: StorageBatch) {
    const values: Record<string, string> = {};
    for (const {collection, record} of records) {
      values[getRecordStorageKey({collection, id: record.id})] = JSON.stringify(record);
    }
    for (const entry of entries) {
      values[getEntryStorageKey(entry)] = JSON.stringify(entry);
    }
    for (const [collection, cursor] of Object.entries(cursors)) {
      values[`${prefix}cursors/${collection}`] = JSON.stringify(cursor);
    }
    if (hasCompletedPull) {
      values[`${prefix}hasCompletedPull`] = 'true';
    }
    if (setupDraft !== undefined) {
      values[`${prefix}setupDraft`] = JSON.stringify(setupDraft);
    }
    await storage.setMany(values).catch(throwStorageError);
  }

  function removeItems(entries: readonly OutboxEntry[], records: RecordReference[] = []) {
    const keys = [...entries.map(getEntryStorageKey), ...records.map(getRecordStorageKey)];
    return storage.removeMany(keys).catch(throwStorageError);
  }

  /** Sorting removes the cursors before the records, so an interruption forces a full download. */
  async function removeAll() {
    for (const keys of splitKeys((await listKeys()).sort())) {
      await storage.removeMany(keys).catch(throwStorageError);
    }
  }

  return {loadState, writeBatch, removeItems, removeAll};
}

function throwStorageError(error: unknown): never {
  throw new AppError('storageFailed', `AsyncStorage write failed: ${error}`);
}

export type UserStorage = ReturnType<typeof openUserStorage>;
