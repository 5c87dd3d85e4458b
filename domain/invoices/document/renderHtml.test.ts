import {
  buildClientDetails,
  buildInvoice,
  buildInvoiceContext,
  buildIssuedCreditNote,
  buildIssuedInvoice,
  buildLine,
} from '../../../test/factories/invoices';
import {createBlankInvoice} from '../drafts';
import {resolveInvoice} from '../resolveInvoice';
import {renderInvoiceHtml} from './renderHtml';

test.each([
  ['en', /Amount due.*€1,042\.00/],
  ['it', /Netto a pagare.*1\.042,00\s€/],
] as const)('shows the amount due in %s', (locale, expectedText) => {
  expect(renderInvoiceHtml(buildIssuedInvoice({hasRivalsa: true}), locale)).toMatch(expectedText);
});

test('escapes every text that the user typed', () => {
  const text = '<script>alert(1)</script>';
  const invoice = buildIssuedInvoice({
    number: text,
    note: text,
    client: buildClientDetails({name: text, street: text}),
    lines: [buildLine({description: text})],
  });
  expect(renderInvoiceHtml(invoice, 'en')).not.toContain('<script');
});

test('marks an incomplete draft as not issued', () => {
  const draft = resolveInvoice(buildInvoice(createBlankInvoice('2026-10-15')), {
    ...buildInvoiceContext(),
    issuer: null,
  });
  expect(renderInvoiceHtml(draft, 'en')).toContain('has not been issued');
});

test('names the invoice that a credit note corrects', () => {
  expect(renderInvoiceHtml(buildIssuedCreditNote(buildIssuedInvoice()), 'en')).toContain(
    '1/2026 · 14 Oct 2026',
  );
});
