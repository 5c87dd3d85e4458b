import {COLLECTIONS, parseRecord} from '../../../domain/records/collections';
import type {StoredState} from '../../stores/recordsStore';
import {pickFields} from '../../utils/pickFields';
import type {OutboxEntry, OutboxRequest} from './outbox';
import type {StorageBatch} from './userStorage';

/** Validates the writes among `requests`, and returns their records with every outbox entry. */
export function buildCommitBatch(
  userId: string,
  {outbox, tables}: StoredState,
  requests: OutboxRequest[],
) {
  const records: NonNullable<StorageBatch['records']> = [];
  const entries: OutboxEntry[] = [];
  let sequence = outbox.at(-1)?.sequence ?? 0;
  for (const request of requests) {
    const entry = {...request, sequence: ++sequence, refusal: null};
    if (entry.kind === 'write') {
      const {collection, id} = entry.record;
      const {clientFields, serverFields} = COLLECTIONS[collection];
      const record = parseRecord(collection, {
        ...pickFields(entry.fields, clientFields),
        ...pickFields(tables[collection].get(id) ?? {}, serverFields),
        userId,
      });
      records.push({collection, record});
      entry.fields = pickFields(record, clientFields);
    }
    entries.push(entry);
  }
  return {records, entries};
}
