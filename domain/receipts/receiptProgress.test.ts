import {buildReceipt} from '../../test/factories/receipts';
import type {RecordSyncState} from '../records/RecordSyncState';
import {getReceiptProgress, listPendingReceipts} from './receiptProgress';

const REFUSED: RecordSyncState = {
  status: 'refused',
  functionNames: ['uploadMedia'],
  error: {code: 'mediaCorrupt'},
};

describe('getReceiptProgress', () => {
  test.each<[string, RecordSyncState]>([
    ['waiting', {status: 'waiting', functionNames: ['uploadMedia', 'parseReceipt']}],
    ['uploading', {status: 'sending', functionNames: ['uploadMedia', 'parseReceipt']}],
    ['parsing', {status: 'sending', functionNames: ['parseReceipt']}],
    ['refused', REFUSED],
  ])('derives %s from the outbox', (expectedProgress, syncState) => {
    expect(getReceiptProgress(buildReceipt(), syncState)).toBe(expectedProgress);
  });

  test('prefers a result that arrived before its call left the outbox', () => {
    const receipt = buildReceipt({status: 'review'});
    expect(getReceiptProgress(receipt, {status: 'sending', functionNames: ['parseReceipt']})).toBe(
      'review',
    );
  });
});

describe('listPendingReceipts', () => {
  const filedReceipt = buildReceipt({transactionId: 'expense-1'});

  test('omits a filed receipt', () => {
    expect(listPendingReceipts([filedReceipt], new Map())).toEqual([]);
  });

  test('includes a filed receipt whose upload was refused', () => {
    const syncStates = new Map([[filedReceipt.id, REFUSED]]);
    expect(listPendingReceipts([filedReceipt], syncStates)).toEqual([filedReceipt]);
  });
});
