import {
  buildInvoiceContext,
  buildInvoicePayment,
  buildIssuedCreditNote,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import {sumCents} from '../money/cents';
import type {Transaction} from '../transactions/transaction';
import {computeBalances} from './balances';
import type {Invoice} from './invoice';
import {buildPaymentTransaction} from './payments';

// €1,040.00 plus €228.80 VAT, less €208.00 ritenuta, leaves €1,060.80 to pay.
const INVOICE = buildIssuedInvoice(
  {hasRivalsa: true, withholdingRate: 0.2},
  buildInvoiceContext({regime: 'ordinario'}),
);

function recordPayment(
  cashCents: number,
  payments: Transaction[] = [],
  creditNotes: Invoice[] = [],
) {
  const balance = computeBalances([INVOICE, ...creditNotes], payments).get(INVOICE.id)!;
  return buildInvoicePayment(
    buildPaymentTransaction(INVOICE, balance, {date: '2026-11-02', cashCents}),
  );
}

test('records a full payment with VAT and before ritenuta', () => {
  expect(recordPayment(106_080)).toMatchObject({
    amountCents: 126_880,
    vatCents: 22_880,
    withholdingCents: 20_800,
  });
});

test('records a part payment with its share of VAT and ritenuta', () => {
  expect(recordPayment(53_040)).toMatchObject({
    amountCents: 63_440,
    vatCents: 11_440,
    withholdingCents: 10_400,
  });
});

test('makes the VAT of three instalments add up exactly', () => {
  const first = recordPayment(35_360);
  const second = recordPayment(35_360, [first]);
  const third = recordPayment(35_360, [first, second]);
  expect(sumCents([first, second, third], payment => payment.vatCents)).toBe(22_880);
});

test('records a refund as negative income', () => {
  const refund = recordPayment(
    53_040,
    [recordPayment(106_080)],
    [buildIssuedCreditNote(INVOICE, 50_000)],
  );
  expect(refund).toMatchObject({
    type: 'income',
    amountCents: -63_440,
    vatCents: -11_440,
    withholdingCents: -10_400,
  });
});

test('refuses more than is outstanding', () => {
  expect(() => recordPayment(106_081)).toThrow(
    expect.objectContaining({code: 'invoicePaymentTooLarge'}),
  );
});
