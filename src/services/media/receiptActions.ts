import {parseReceiptContract} from '../../../domain/receipts/contracts';
import type {Receipt} from '../../../domain/receipts/receipt';
import type {RecordInput} from '../../../domain/records/collections';
import {selectRecords} from '../../stores/recordSelectors';
import {createId} from '../../utils/createId';
import type {RecordReference} from '../backend/RemoteStore';
import {buildCall, buildWrite} from '../sync/outboxRequests';
import {buildTransactionRequests} from './attachments';
import {buildMediaRemoval, buildMediaUpload, type MediaOwner} from './mediaRequests';

function getReference(receiptId: string): RecordReference {
  return {collection: 'receipts', id: receiptId};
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

function findFiledExpense({repository}: MediaOwner, {imageKey}: Receipt) {
  return selectRecords(repository.store.getState(), 'transactions').find(
    transaction => transaction.attachmentKey === imageKey,
  );
}

/** Saves `expense`, new or existing, with the image of `receipt` attached. */
export function attachReceipt(
  owner: MediaOwner,
  receipt: Receipt,
  expense: RecordInput<'transactions'>,
): Promise<void> {
  const {imageKey} = receipt;
  return owner.repository.commitRequests([
    ...buildTransactionRequests(owner, {...expense, attachmentKey: imageKey}, imageKey),
    buildWrite('receipts', {...receipt, transactionId: expense.id}),
  ]);
}

/**
 * Saves `draft` as the expense of `receipt`. It takes the receipt's id, or that of the expense that
 * already has the image, so that two devices that file one receipt create one expense.
 */
export function fileReceipt(
  owner: MediaOwner,
  receipt: Receipt,
  draft: Omit<RecordInput<'transactions'>, 'id'>,
): Promise<void> {
  const filedExpense = findFiledExpense(owner, receipt);
  return attachReceipt(owner, receipt, {
    ...filedExpense,
    ...draft,
    id: filedExpense?.id ?? receipt.id,
  });
}

/** Deletes `receipt` and its image. An expense that was filed from it stays, without the image. */
export function discardReceipt(owner: MediaOwner, receipt: Receipt): Promise<void> {
  const expense = findFiledExpense(owner, receipt);
  const requests = expense
    ? buildTransactionRequests(owner, {...expense, attachmentKey: null})
    : buildMediaRemoval(owner, receipt.imageKey, getReference(receipt.id));
  return owner.repository.commitRequests(requests);
}
