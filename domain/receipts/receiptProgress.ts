import {compareText} from '../lists/ordering';
import type {RecordSyncState} from '../records/RecordSyncState';
import {uploadMediaContract} from './contracts';
import type {Receipt} from './receipt';
import {getReceiptStatus} from './receiptStatus';

export type ReceiptProgress = Receipt['status'] | 'waiting' | 'refused';

/** Combines the server's status with this device's outbox, which is ahead of it. */
export function getReceiptProgress(
  {status}: Receipt,
  syncState: RecordSyncState | undefined,
): ReceiptProgress {
  if (syncState?.status === 'refused') {
    return 'refused';
  }
  if (!syncState || status === 'review' || status === 'failed') {
    return status;
  }
  if (syncState.status === 'waiting') {
    return 'waiting';
  }
  return syncState.functionNames.includes(uploadMediaContract.name) ? 'uploading' : 'parsing';
}

/** Returns the receipts that are unfiled or have a refused request, newest first. */
export function listPendingReceipts(
  receipts: readonly Receipt[],
  syncStates: ReadonlyMap<string, RecordSyncState>,
): Receipt[] {
  return receipts
    .filter(
      receipt =>
        getReceiptStatus(receipt) !== 'filed' || syncStates.get(receipt.id)?.status === 'refused',
    )
    .sort((left, right) => compareText(right.capturedAt, left.capturedAt));
}
