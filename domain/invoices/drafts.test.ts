import {
  buildInvoice,
  buildInvoiceContext,
  buildIssuedCreditNote,
  buildIssuedInvoice,
  buildLine,
} from '../../test/factories/invoices';
import {canCreditInvoice} from './creditableAmounts';
import {createCreditNote, duplicateInvoice} from './drafts';
import {getInvoiceTotals} from './invoiceTerms';

const TODAY = '2026-11-02';
const ORDINARIO = buildInvoiceContext({regime: 'ordinario'});

test('duplicates an invoice without its number', () => {
  expect(duplicateInvoice(buildIssuedInvoice(), TODAY)).not.toHaveProperty('number');
});

test('gives a duplicate the same number of days to pay', () => {
  expect(duplicateInvoice(buildInvoice({dueDate: '2026-10-24'}), TODAY).dueDate).toBe('2026-11-12');
});

test('credits the recharged bollo in a full credit note', () => {
  expect(buildIssuedCreditNote(buildIssuedInvoice()).totals.totalCents).toBe(100_200);
});

test('credits no bollo in a partial credit note', () => {
  expect(buildIssuedCreditNote(buildIssuedInvoice(), 40_000).totals.totalCents).toBe(40_000);
});

test('repeats the invoice’s VAT, rivalsa and ritenuta after a change of regime', () => {
  const invoice = buildIssuedInvoice({hasRivalsa: true, withholdingRate: 0.2}, ORDINARIO);
  const creditNote = buildInvoice(createCreditNote(invoice, [invoice], TODAY));
  expect(getInvoiceTotals(creditNote, buildInvoiceContext({}, [invoice])).payableCents).toBe(
    106_080,
  );
});

test('splits a partial credit note over the VAT rates without losing a cent', () => {
  const invoice = buildIssuedInvoice({lines: [buildLine(), buildLine({vatRate: 0.1})]}, ORDINARIO);
  expect(createCreditNote(invoice, [invoice], TODAY, 101).lines).toMatchObject([
    {vatRate: 0.22, unitCents: 51},
    {vatRate: 0.1, unitCents: 50},
  ]);
});

test('credits the remainder after a partial credit note', () => {
  const invoice = buildIssuedInvoice();
  const invoices = [invoice, buildIssuedCreditNote(invoice, 40_000)];
  expect(createCreditNote(invoice, invoices, TODAY).lines).toMatchObject([{unitCents: 60_000}]);
});

test('refuses to credit more than the invoice', () => {
  expect(() => createCreditNote(buildIssuedInvoice(), [], TODAY, 100_001)).toThrow(
    expect.objectContaining({code: 'creditNoteTooLarge'}),
  );
});

test('offers no credit note for a fully credited invoice', () => {
  const invoice = buildIssuedInvoice();
  expect(canCreditInvoice(invoice, [invoice, buildIssuedCreditNote(invoice)])).toBe(false);
});

test('does not read the rounding of an imported invoice as a rivalsa', () => {
  const invoice = buildIssuedInvoice({importId: 'import-1'});
  const totals = {...invoice.totals, rivalsaCents: 1};
  expect(buildIssuedCreditNote({...invoice, totals}).totals.rivalsaCents).toBe(0);
});

test('credits the ritenuta of an imported invoice that withheld 23% of half the fee', () => {
  const invoice = buildIssuedInvoice({importId: 'import-1', withholdingRate: 0.23}, ORDINARIO);
  const totals = {...invoice.totals, withholdingCents: 11_500};
  expect(buildIssuedCreditNote({...invoice, totals}).totals.withholdingCents).toBe(11_500);
});
