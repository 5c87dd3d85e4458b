import {
  buildInvoice,
  buildInvoiceContext,
  buildInvoicePayment,
  buildIssuedCreditNote,
  buildIssuedInvoice,
  buildLine,
} from '../../test/factories/invoices';
import {computeBalances} from './balances';

const INVOICE = buildIssuedInvoice({isBolloRecharged: false});

test.each([
  [0, 'unpaid', 100_000],
  [40_000, 'partlyPaid', 60_000],
  [100_000, 'paid', 0],
  [110_000, 'refundDue', -10_000],
])('after %i cents of €1,000 is %s', (amountCents, state, outstandingCents) => {
  const balances = computeBalances([INVOICE], [buildInvoicePayment({amountCents})]);
  expect(balances.get(INVOICE.id)).toMatchObject({state, outstandingCents});
});

test('ignores a deleted payment', () => {
  const payment = buildInvoicePayment({deletedAt: '2026-11-03T10:00:00.000Z'});
  expect(computeBalances([INVOICE], [payment]).get(INVOICE.id)?.state).toBe('unpaid');
});

test('subtracts a credit note from its invoice', () => {
  const balances = computeBalances([buildIssuedCreditNote(INVOICE, 30_000), INVOICE], []);
  expect([...balances]).toMatchObject([[INVOICE.id, {outstandingCents: 70_000}]]);
});

test('leaves no rounding difference after two credit notes for one half each', () => {
  const invoice = buildIssuedInvoice(
    {lines: [buildLine({unitCents: 50})]},
    buildInvoiceContext({regime: 'ordinario'}),
  );
  const creditNote = buildIssuedCreditNote(invoice, 25);
  const balances = computeBalances([invoice, creditNote, {...creditNote, id: 'note-2'}], []);
  expect(balances.get(invoice.id)).toMatchObject({state: 'credited', outstandingCents: 0});
});

test('has no entry for a draft', () => {
  expect(computeBalances([buildInvoice()], []).size).toBe(0);
});
