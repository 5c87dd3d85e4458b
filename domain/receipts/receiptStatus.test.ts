import {buildReceipt} from '../../test/factories/receipts';
import {getReceiptStatus, isAwaitingRecognition} from './receiptStatus';

it('shows a new receipt as uploading', () => {
  expect(getReceiptStatus(buildReceipt())).toBe('uploading');
});

it('shows a receipt that was filed before its upload as filed', () => {
  expect(getReceiptStatus(buildReceipt({transactionId: 'expense-1'}))).toBe('filed');
});

it.each(['uploading', 'parsing'] as const)('awaits recognition in the status %s', status => {
  expect(isAwaitingRecognition(buildReceipt({status}))).toBe(true);
});

it.each(['review', 'failed'] as const)('awaits no recognition in the status %s', status => {
  expect(isAwaitingRecognition(buildReceipt({status}))).toBe(false);
});
