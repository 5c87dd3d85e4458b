import type {RuleCase} from '../RuleCase';

export const receiptCase: RuleCase = {
  collection: 'receipts',
  isSingleton: false,
  clientValues: {
    imageKey: 'receipt-1-jpg',
    capturedAt: '2026-10-15T09:00:00.000Z',
    transactionId: 'transaction-1',
  },
};
