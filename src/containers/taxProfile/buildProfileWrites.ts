import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import type {ProfileChange, RecordChanges} from '../../../domain/taxProfile/profileChange';
import type {OutboxRequest} from '../../services/sync/outbox';
import {buildWrite} from '../../services/sync/outboxRequests';

function buildWrites<Name extends CollectionName>(
  collection: Name,
  {saved, removed}: RecordChanges<RecordInput<Name>>,
): OutboxRequest[] {
  const deletedAt = new Date().toISOString();
  return [...saved, ...removed.map(record => ({...record, deletedAt}))].map(record =>
    buildWrite(collection, record),
  );
}

/** The profile goes last, so that another device never has it without the past payments. */
export function buildProfileWrites({
  profile,
  deadlines,
  setAsides,
}: ProfileChange): OutboxRequest[] {
  return [
    ...buildWrites('deadlines', deadlines),
    ...buildWrites('setAsides', setAsides),
    buildWrite('taxProfile', profile),
  ];
}
