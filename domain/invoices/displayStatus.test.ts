import {
  buildForeignDetails,
  buildInvoice,
  buildInvoiceItem,
  buildInvoicePayment,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import type {RecordSyncState} from '../records/RecordSyncState';
import {getDisplayStatus, getTransmissionStatus} from './displayStatus';

const QUEUED_SEND: RecordSyncState = {status: 'waiting', functionNames: ['sendInvoice']};

describe('getTransmissionStatus', () => {
  test('is waiting while a send is queued offline', () => {
    expect(getTransmissionStatus(buildInvoice(), QUEUED_SEND)).toBe('waiting');
  });

  test('stays draft while only an edit is queued', () => {
    expect(getTransmissionStatus(buildInvoice(), {status: 'waiting', functionNames: []})).toBe(
      'draft',
    );
  });

  test('returns to draft when the server refuses the send', () => {
    const syncState: RecordSyncState = {
      ...QUEUED_SEND,
      status: 'refused',
      error: {code: 'issuerIncomplete'},
    };
    expect(getTransmissionStatus(buildInvoice(), syncState)).toBe('draft');
  });

  test('prefers a known delivery to a queued replay', () => {
    expect(getTransmissionStatus(buildIssuedInvoice(), QUEUED_SEND)).toBe('delivered');
  });
});

describe('getDisplayStatus', () => {
  test.each([
    ['delivered', 'an unpaid invoice', {}],
    ['undelivered', 'an unpaid invoice to a client abroad', {client: buildForeignDetails()}],
    ['overdue', 'an unpaid invoice past its due date', {dueDate: '2026-10-14'}],
    ['failed', 'a failed invoice past its due date', {status: 'failed', dueDate: '2026-10-14'}],
    ['unpaid', 'an unpaid imported invoice', {importId: 'import-1'}],
  ] as const)('is %s for %s', (expected, _description, overrides) => {
    expect(getDisplayStatus(buildInvoiceItem(buildIssuedInvoice(overrides)), undefined)).toBe(
      expected,
    );
  });

  test('is paid after a payment in full', () => {
    expect(
      getDisplayStatus(buildInvoiceItem(buildIssuedInvoice(), [buildInvoicePayment()]), undefined),
    ).toBe('paid');
  });
});
