import {buildReceipt} from '../../test/factories/receipts';
import {getReceiptStatus, isAwaitingRecognition} from './receiptStatus';

test('shows a new receipt as uploading', () => {
  expect(getReceiptStatus(buildReceipt())).toBe('uploading');
});

test('shows a receipt that was filed before its upload as filed', () => {
  expect(getReceiptStatus(buildReceipt({transactionId: 'expense-1'}))).toBe('filed');
});

test.each(['uploading', 'parsing'] as const)('awaits recognition in the status %s', status => {
  expect(isAwaitingRecognition(buildReceipt({status}))).toBe(true);
});

test.each(['review', 'failed'] as const)('awaits no recognition in the status %s', status => {
  expect(isAwaitingRecognition(buildReceipt({status}))).toBe(false);
});
