import {
  accountantRequestRecord,
  DOCUMENT_KINDS,
  type AccountantRequest,
} from '../../domain/accountant/accountantRequest';
import type {ReviewSources} from '../../domain/accountant/reviewRequest';
import {taxPracticeRecord, type TaxPractice} from '../../domain/accountant/taxPractice';
import {SINGLETON_ID} from '../../domain/records/defineRecord';

/** An unsent request for every kind of document of the third quarter of 2026. */
export function buildRequest(overrides: Partial<AccountantRequest> = {}): AccountantRequest {
  return accountantRequestRecord.schema.parse({
    id: 'request-1',
    userId: 'user-1',
    title: 'Terzo trimestre',
    periodFrom: '2026-07-01',
    periodTo: '2026-09-30',
    recipientEmail: 'studio@example.com',
    neededKinds: DOCUMENT_KINDS,
    createdAt: '2026-10-15T09:00:00.000Z',
    ...overrides,
  });
}

/** Sent on 15 October 2026 at 10:00 UTC, and not opened. */
export function buildSentRequest(overrides: Partial<AccountantRequest> = {}): AccountantRequest {
  return buildRequest({
    shareId: 'share-1',
    shareRecipientEmail: 'studio@example.com',
    shareSentAt: '2026-10-15T10:00:00.000Z',
    shareExpiresAt: '2026-10-29T10:00:00.000Z',
    ...overrides,
  });
}

export function buildTaxPractice(overrides: Partial<TaxPractice> = {}): TaxPractice {
  return taxPracticeRecord.schema.parse({
    id: SINGLETON_ID,
    userId: 'user-1',
    name: 'Studio Esempio',
    email: 'practice@example.com',
    isEnabled: true,
    enabledDate: '2026-10-15',
    ...overrides,
  });
}

export function buildReviewSources(overrides: Partial<ReviewSources> = {}): ReviewSources {
  return {invoices: [], transactions: [], deadlines: [], receipts: [], calendar: [], ...overrides};
}
