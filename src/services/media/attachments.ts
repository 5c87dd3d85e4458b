import type {RecordInput} from '../../../domain/records/collections';
import type {RecordReference} from '../backend/RemoteStore';
import type {OutboxRequest} from '../sync/outbox';
import {buildWrite} from '../sync/outboxRequests';
import {buildMediaRemoval, buildMediaUpload, type MediaOwner} from './mediaRequests';

/**
 * Uploads a new attachment, writes `transaction`, then removes the attachment that it replaces.
 * `queuedKey` is a file that another record has already uploaded or queued.
 */
export function buildTransactionRequests(
  owner: MediaOwner,
  transaction: RecordInput<'transactions'>,
  queuedKey?: string,
): OutboxRequest[] {
  const {id, attachmentKey: key} = transaction;
  const record: RecordReference = {collection: 'transactions', id};
  const savedKey = owner.repository.store.getState().tables.transactions.get(id)?.attachmentKey;
  const requests: OutboxRequest[] = [];
  if (key && key !== savedKey && key !== queuedKey) {
    requests.push(buildMediaUpload(owner, key, record));
  }
  requests.push(buildWrite('transactions', transaction));
  if (savedKey && savedKey !== key) {
    requests.push(...buildMediaRemoval(owner, savedKey, record));
  }
  return requests;
}

export function saveTransaction(owner: MediaOwner, transaction: RecordInput<'transactions'>) {
  return owner.repository.commitRequests(buildTransactionRequests(owner, transaction));
}
