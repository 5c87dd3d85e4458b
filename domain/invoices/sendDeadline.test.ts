import {buildInvoice, buildIssuedInvoice} from '../../test/factories/invoices';
import type {InvoiceStatus} from './invoice';
import {describeResendDeadline, getSendDeadline, isNoticeOverdue} from './sendDeadline';

function buildInvoiceInStatus(status: InvoiceStatus) {
  return buildInvoice({status, timeline: [{status, timestamp: '2026-10-15T06:31:00.000Z'}]});
}

test('ends 12 days after the invoice date, even on a Sunday', () => {
  expect(getSendDeadline(buildInvoice({date: '2026-10-13'}), '2026-10-15')?.date).toBe(
    '2026-10-25',
  );
});

test.each([
  ['2026-10-22', false],
  ['2026-10-23', true],
  ['2026-10-30', true],
])('on %s warns about 26 October: %s', (today, needsWarning) => {
  expect(getSendDeadline(buildInvoice(), today)?.needsWarning).toBe(needsWarning);
});

test('ends 5 days after a rejection', () => {
  expect(getSendDeadline(buildInvoiceInStatus('rejected'), '2026-10-15')?.date).toBe('2026-10-20');
});

test.each([
  ['2026-10-20', 'invoiceResendDue'],
  ['2026-10-21', 'invoiceResendOverdue'],
])('on %s describes the resend of a 15 October rejection as %s', (today, code) => {
  expect(describeResendDeadline(buildInvoiceInStatus('rejected'), today)).toEqual({
    code,
    params: {italianDate: 'martedì 20 ottobre', englishDate: 'Tuesday 20 October'},
  });
});

test('does not apply to an issued invoice', () => {
  expect(getSendDeadline(buildIssuedInvoice(), '2026-10-15')).toBeNull();
});

test.each([
  ['2026-10-20', false],
  ['2026-10-21', true],
])('on %s reports the notice of a 15 October submission as overdue: %s', (today, isOverdue) => {
  expect(isNoticeOverdue(buildInvoiceInStatus('submitted'), today)).toBe(isOverdue);
});
