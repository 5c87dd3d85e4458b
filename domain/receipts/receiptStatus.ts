import type {Receipt} from './receipt';

export type ReceiptStatus = Receipt['status'] | 'filed';

export function getReceiptStatus(receipt: Receipt): ReceiptStatus {
  return receipt.transactionId === null ? receipt.status : 'filed';
}

export function isAwaitingRecognition(receipt: Receipt): boolean {
  const status = getReceiptStatus(receipt);
  return status === 'uploading' || status === 'parsing';
}
