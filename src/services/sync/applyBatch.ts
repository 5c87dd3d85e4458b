import type {AnyRecord, StoredState} from '../../stores/recordsStore';
import type {OutboxEntry} from './outbox';
import type {StorageBatch} from './userStorage';

function upsertEntries(outbox: readonly OutboxEntry[], entries: OutboxEntry[]) {
  return [...new Map([...outbox, ...entries].map(entry => [entry.sequence, entry])).values()];
}

/** Returns `state` with `batch` applied. Unchanged collections keep their identity. */
export function applyBatch(state: StoredState, batch: StorageBatch): StoredState {
  const changedTables: Record<string, Map<string, AnyRecord>> = {};
  for (const {collection, record} of batch.records ?? []) {
    changedTables[collection] ??= new Map<string, AnyRecord>(state.tables[collection]);
    changedTables[collection].set(record.id, record);
  }
  return {
    tables: {...state.tables, ...changedTables},
    outbox: batch.entries ? upsertEntries(state.outbox, batch.entries) : state.outbox,
    cursors: {...state.cursors, ...batch.cursors},
    hasCompletedPull: batch.hasCompletedPull ?? state.hasCompletedPull,
    setupDraft: batch.setupDraft === undefined ? state.setupDraft : batch.setupDraft,
  };
}
