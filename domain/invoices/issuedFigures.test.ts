import {
  buildInvoice,
  buildInvoiceContext,
  buildInvoicePayment,
  buildIssuedCreditNote,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import {buildLedger, sumLedger} from '../tax/ledger';
import {computeBalances} from './balances';
import {listIssuedInvoiceFigures} from './issuedFigures';
import {buildPaymentTransaction} from './payments';

const INVOICE = buildIssuedInvoice(
  {date: '2026-12-20'},
  buildInvoiceContext({regime: 'ordinario'}),
);

test('negates the VAT of a credit note', () => {
  const figures = listIssuedInvoiceFigures([INVOICE, buildIssuedCreditNote(INVOICE, 10_000)]);
  expect(figures.map(({vatCents}) => vatCents)).toEqual([22_000, -2200]);
});

test.each(['draft', 'rejected'] as const)('omits a %s invoice', status => {
  expect(listIssuedInvoiceFigures([buildInvoice({status})])).toEqual([]);
});

test.each(['submitted', 'failed', 'undelivered'] as const)(
  'counts the bollo in status %s',
  status => {
    expect(listIssuedInvoiceFigures([buildIssuedInvoice({status})])).toMatchObject([
      {hasBollo: true},
    ]);
  },
);

describe('a December invoice paid in January', () => {
  const balance = computeBalances([INVOICE], []).get(INVOICE.id)!;
  const payment = buildPaymentTransaction(INVOICE, balance, {
    date: '2027-01-10',
    cashCents: 122_000,
  });
  const ledger = buildLedger([buildInvoicePayment(payment)], listIssuedInvoiceFigures([INVOICE]));

  test('is income of the new year', () => {
    expect([2026, 2027].map(year => sumLedger(ledger, 'revenueCents', {year}))).toEqual([
      0, 100_000,
    ]);
  });

  test('owes VAT once, in the year of the invoice', () => {
    const getVatCents = (year: number) =>
      sumLedger(ledger, 'invoiceVatCents', {year}) + sumLedger(ledger, 'incomeVatCents', {year});
    expect([2026, 2027].map(getVatCents)).toEqual([22_000, 0]);
  });
});
