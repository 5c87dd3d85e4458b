import {parseReceiptContract} from '../../../domain/receipts/contracts';
import type {Receipt} from '../../../domain/receipts/receipt';
import type {RecordInput} from '../../../domain/records/collections';
import {selectRecords} from '../../stores/recordSelectors';
import {createId} from '../../utils/createId';
import type {RecordReference} from '../backend/RemoteStore';
import type {OutboxRequest} from '../sync/outbox';
import {buildCall, buildWrite} from '../sync/outboxRequests';
import {buildTransactionRequests} from './attachments';
import {
  buildMediaRemoval,
  buildMediaUpload,
  hasRefusedUpload,
  type MediaOwner,
} from './mediaRequests';

function getReference(receiptId: string): RecordReference {
  return {collection: 'receipts', id: receiptId};
}

async function commitForReceipt(owner: MediaOwner, receipt: Receipt, requests: OutboxRequest[]) {
  // The parse call behind a refused upload would be refused too, and would block `requests`.
  if (hasRefusedUpload(owner, receipt.imageKey)) {
    await owner.repository.discardChanges(getReference(receipt.id));
  }
  await owner.repository.commitRequests(requests);
}

/** Stores a receipt, queues the upload and recognition of its image, and returns its id. */
export async function createReceipt(owner: MediaOwner, imageKey: string): Promise<string> {
  const receiptId = createId();
  const record = getReference(receiptId);
  await owner.repository.commitRequests([
    buildWrite('receipts', {id: receiptId, imageKey, capturedAt: new Date().toISOString()}),
    buildMediaUpload(owner, imageKey, record),
    buildCall(parseReceiptContract, {receiptId}, {record}),
  ]);
  return receiptId;
}

/** Saves `expense`, new or existing, with the image of `receipt` attached. */
export function fileReceipt(
  owner: MediaOwner,
  receipt: Receipt,
  expense: RecordInput<'transactions'>,
): Promise<void> {
  const {imageKey} = receipt;
  return commitForReceipt(owner, receipt, [
    ...buildTransactionRequests(owner, {...expense, attachmentKey: imageKey}, imageKey),
    buildWrite('receipts', {...receipt, transactionId: expense.id}),
  ]);
}

/** Deletes `receipt` and its image. An expense that was filed from it stays, without the image. */
export function discardReceipt(owner: MediaOwner, receipt: Receipt): Promise<void> {
  const expense = selectRecords(owner.repository.store.getState(), 'transactions').find(
    transaction => transaction.attachmentKey === receipt.imageKey,
  );
  const requests = expense
    ? buildTransactionRequests(owner, {...expense, attachmentKey: null})
    : buildMediaRemoval(owner, receipt.imageKey, getReference(receipt.id));
  return commitForReceipt(owner, receipt, requests);
}
