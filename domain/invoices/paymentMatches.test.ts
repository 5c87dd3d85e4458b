import {
  buildClientDetails,
  buildInvoiceContext,
  buildInvoiceItem,
  buildInvoicePayment,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import type {Transaction} from '../transactions/transaction';
import type {InvoiceBalance} from './balances';
import {findIncomeForInvoice, findInvoiceForIncome, linkIncome} from './paymentMatches';

/** €1,000 plus €220 of VAT, less €200 of ritenuta, dated 14 October 2026. */
function buildUnpaidInvoice(id: string, name: string) {
  return buildIssuedInvoice(
    {id, client: buildClientDetails({name}), withholdingRate: 0.2},
    buildInvoiceContext({regime: 'ordinario'}),
  );
}

function buildIncome(overrides: Partial<Transaction> = {}): Transaction {
  return buildInvoicePayment({invoiceId: null, amountCents: 1_020_00, ...overrides});
}

const INVOICE = buildUnpaidInvoice('older', 'Officina Blu S.r.l.');
const BALANCE = buildInvoiceItem(INVOICE).balance as InvoiceBalance;

describe('findInvoiceForIncome', () => {
  const invoices = [buildUnpaidInvoice('newer', 'Studio Aurora S.r.l.'), INVOICE];
  const items = invoices.map(invoice => buildInvoiceItem(invoice));
  const findMatch = (fields: Partial<Transaction>) =>
    findInvoiceForIncome(buildIncome(fields), items);

  test('matches the oldest invoice of that amount', () => {
    expect(findMatch({})?.invoice.id).toBe('older');
  });

  test('prefers the invoice of the named client', () => {
    expect(findMatch({counterparty: 'aurora'})?.invoice.id).toBe('newer');
  });

  test('turns the total before ritenuta into the amount received', () => {
    expect(findMatch({amountCents: 1_220_00})?.payment.cashCents).toBe(1_020_00);
  });

  test('matches a part payment from the client', () => {
    expect(findMatch({amountCents: 500_00, counterparty: 'Officina Blu'})?.payment).toEqual({
      date: '2026-10-15',
      cashCents: 500_00,
    });
  });

  test.each<[string, Partial<Transaction>]>([
    ['another amount with no name', {amountCents: 500_00}],
    ['more than the client owes', {amountCents: 2_000_00, counterparty: 'Officina Blu'}],
    ['a refund from a supplier', {type: 'expense', amountCents: -1_020_00}],
  ])('does not match %s', (_description, fields) => {
    expect(findMatch(fields)).toBeNull();
  });
});

describe('findIncomeForInvoice', () => {
  test('finds income that was received shortly before the invoice', () => {
    const income = buildIncome({date: '2026-10-05'});
    expect(findIncomeForInvoice(INVOICE, BALANCE, [income])).toBe(income);
  });

  test.each<[string, Partial<Transaction>]>([
    ['the same fee of the month before', {date: '2026-09-14'}],
    ['the payment of another invoice', {invoiceId: 'newer'}],
    ['another amount', {amountCents: 1_000_00}],
  ])('ignores %s', (_description, fields) => {
    expect(findIncomeForInvoice(INVOICE, BALANCE, [buildIncome(fields)])).toBeNull();
  });
});

describe('linkIncome', () => {
  test('takes the VAT and ritenuta of the invoice', () => {
    expect(linkIncome(buildIncome(), INVOICE, BALANCE)).toMatchObject({
      invoiceId: 'older',
      amountCents: 1_220_00,
      vatCents: 220_00,
      withholdingCents: 200_00,
    });
  });

  test('keeps the details of the income', () => {
    const details = {id: 'income', date: '2026-10-05', category: 'goods', note: 'Cash'} as const;
    expect(linkIncome(buildIncome(details), INVOICE, BALANCE)).toMatchObject(details);
  });
});
