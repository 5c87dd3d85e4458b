import type {CollectionName, RecordOf} from '../../domain/records/collections';
import type {RecordSyncState} from '../../domain/records/RecordSyncState';
import {isBlocking, listRecordEntries} from '../services/sync/outbox';
import type {RecordsState} from './recordsStore';

const liveRecordsByTable = new WeakMap<object, readonly unknown[]>();

/** Returns the records that are not deleted. The array is stable until the collection changes. */
export function selectRecords<Name extends CollectionName>(
  state: RecordsState,
  collection: Name,
): readonly RecordOf<Name>[] {
  const table: ReadonlyMap<string, RecordOf<Name>> = state.tables[collection];
  if (!liveRecordsByTable.has(table)) {
    liveRecordsByTable.set(
      table,
      [...table.values()].filter(record => record.deletedAt === null),
    );
  }
  return liveRecordsByTable.get(table) as readonly RecordOf<Name>[];
}

/** Returns null for a missing or deleted record. */
export function selectRecord<Name extends CollectionName>(
  state: RecordsState,
  collection: Name,
  id: string,
): RecordOf<Name> | null {
  const record = state.tables[collection].get(id);
  return record?.deletedAt === null ? record : null;
}

/**
 * Returns the state of each record of `collection` that has outbox entries, by record id. An entry
 * that waits for a refused one shows that refusal too.
 */
export function selectSyncStates(
  {outbox, isOnline}: Pick<RecordsState, 'outbox' | 'isOnline'>,
  collection: CollectionName,
): ReadonlyMap<string, RecordSyncState> {
  const blockingRefusals = outbox.filter(entry => entry.refusal && isBlocking(entry));
  const states = new Map<string, RecordSyncState>();
  for (const entry of outbox.filter(({record}) => record.collection === collection)) {
    const state = states.get(entry.record.id) ?? {
      status: isOnline ? 'sending' : 'waiting',
      functionNames: [],
    };
    if (entry.kind !== 'write') {
      state.functionNames.push(entry.call.name);
    }
    const refusedDependency = entry.dependencies
      .flatMap(record => listRecordEntries(blockingRefusals, record))
      .find(({sequence}) => sequence < entry.sequence);
    const error = entry.refusal ?? refusedDependency?.refusal;
    states.set(entry.record.id, error ? {...state, status: 'refused', error} : state);
  }
  return states;
}
