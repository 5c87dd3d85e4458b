import {receiptRecord, type Receipt} from '../../domain/receipts/receipt';

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return receiptRecord.schema.parse({
    id: 'receipt-1',
    userId: 'user-1',
    imageKey: 'photo-1-jpg',
    capturedAt: '2026-10-15T09:30:00.000Z',
    ...overrides,
  });
}
