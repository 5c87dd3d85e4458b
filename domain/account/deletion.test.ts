import {buildInvoice, buildIssuedInvoice} from '../../test/factories/invoices';
import {isExportRequired} from './deletion';

const LAST_EXPORT = {createdAt: '2026-10-15T10:00:00.000Z', invoiceCount: 1};

function buildInvoiceDeliveredAt(timestamp: string) {
  return buildIssuedInvoice({timeline: [{status: 'delivered', timestamp}]});
}

test('requires no export for a draft', () => {
  expect(isExportRequired([buildInvoice()], null)).toBe(false);
});

test('accepts an export that was made after the delivery', () => {
  const invoice = buildInvoiceDeliveredAt('2026-10-15T09:00:00.000Z');

  expect(isExportRequired([invoice], LAST_EXPORT)).toBe(false);
});

test('requires a new export after an exported invoice is sent again', () => {
  const invoice = buildInvoiceDeliveredAt('2026-10-16T09:00:00.000Z');

  expect(isExportRequired([invoice], LAST_EXPORT)).toBe(true);
});
