import {
  buildExpense,
  buildIncome,
  buildPosition,
  buildTaxInput,
  buildTaxProfile,
  getEntry,
  getOpenAmounts,
  payEntry,
} from '../../../test/factories/tax';
import type {Transaction} from '../../transactions/transaction';

const profile = buildTaxProfile({regime: 'ordinario', startDate: '2025-01-01'});

function buildSale(date: string, vatCents: number, fields: Partial<Transaction> = {}) {
  return buildIncome(date, vatCents * 6, {vatCents, ...fields});
}

function buildPurchase(date: string, vatCents: number, fields: Partial<Transaction> = {}) {
  return buildExpense(date, vatCents * 6, {vatCents, ...fields});
}

function getVatRows(...transactions: Transaction[]) {
  return getOpenAmounts(buildPosition({profile, transactions}), 'vat');
}

// Published in openaccountants/openaccountants and devcode-it/openstamanager, as is the next case.
test.each([
  [13_640_00, 2_904_00, 0, 10_843_36],
  [2_830_23, 510_31, 300_00, 2_040_12],
  [897_91, 169_97, 0, 735_22],
])(
  'settles output %d, input %d and credit %d as %d',
  (outputCents, inputCents, creditCents, expected) => {
    const rows = getVatRows(
      buildPurchase('2025-12-10', creditCents),
      buildSale('2026-02-10', outputCents),
      buildPurchase('2026-02-10', inputCents),
    );

    expect(rows).toEqual({'2026-vat-q1': expected});
  },
);

test('subtracts the acconto from the fourth quarter before the interest', () => {
  const rows = getVatRows(buildSale('2025-11-10', 6_500_00), buildSale('2026-10-10', 8_220_00));

  expect(rows).toMatchObject({'2026-vat-acconto1': 5_720_00, '2026-vat-q4': 2_525_00});
});

test('carries a debit of €100 forward until the third quarter', () => {
  expect(getVatRows(buildSale('2026-02-10', 100_00))).toEqual({'2026-vat-q3': 101_00});
});

test('drops an annual balance of €10', () => {
  expect(getVatRows(buildSale('2026-10-10', 10_00))).toEqual({});
});

test.each([
  ['none without an invoice', {hasInvoice: false}, 1_010_00],
  ['40% for a vehicle', {category: 'vehicle'}, 969_60],
  ['50% for a phone', {category: 'phone'}, 959_50],
] as const)('recovers of the input VAT %s', (_title, fields, expectedCents) => {
  const rows = getVatRows(
    buildSale('2026-02-10', 1_000_00),
    buildPurchase('2026-02-10', 100_00, fields),
  );

  expect(rows).toEqual({'2026-vat-q1': expectedCents});
});

test('follows the date of an invoice from outside the app', () => {
  const sale = buildSale('2026-04-10', 200_00, {invoiceDate: '2026-03-31'});

  expect(getVatRows(sale)).toEqual({'2026-vat-q1': 202_00});
});

test('subtracts the VAT of a credit note', () => {
  const invoices = [
    {id: 'invoice', date: '2026-02-10', vatCents: 500_00, hasBollo: false},
    {id: 'credit-note', date: '2026-03-10', vatCents: -200_00, hasBollo: false},
  ];

  expect(getOpenAmounts(buildPosition({profile, invoices}), 'vat')).toEqual({
    '2026-vat-q1': 303_00,
  });
});

describe('VAT that is recorded after its quarter was paid', () => {
  const sale = buildSale('2026-02-10', 1_000_00);
  const input = buildTaxInput({profile, transactions: [sale]});
  const transactions = [sale, buildSale('2026-03-10', 200_00)];

  test('joins the next unpaid quarter', () => {
    const position = buildPosition({...payEntry(input, '2026-05-18'), transactions});

    expect(getOpenAmounts(position, 'vat')).toEqual({'2026-vat-q2': 202_00});
  });

  test('is not owed again when the real F24 already included it', () => {
    const paidInput = payEntry(input, '2026-05-18', {amounts: {'2026-vat-q1': 1_212_00}});

    expect(getOpenAmounts(buildPosition({...paidInput, transactions}), 'vat')).toEqual({});
  });
});

describe('a service bought from abroad', () => {
  const subscription = buildExpense('2026-10-01', 100_00, {isForeignService: true});

  test('costs a forfettario 22% on the 16th of the second month after the quarter', () => {
    const entry = getEntry(buildPosition({transactions: [subscription]}), '2027-02-16');

    expect(entry).toMatchObject({topics: ['reverseChargeVat'], total: {amountCents: 22_00}});
  });

  test('joins a forfettario’s target', () => {
    expect(buildPosition({transactions: [subscription]}).setAside.target.amountCents).toBe(22_00);
  });

  test('stays payable for a forfettario with a VAT credit from regime ordinario', () => {
    const yearSettings = [...profile.yearSettings, ...buildTaxProfile().yearSettings];
    const transactions = [buildPurchase('2025-11-03', 500_00), subscription];

    const position = buildPosition({profile: {...profile, yearSettings}, transactions});

    expect(getOpenAmounts(position, 'reverseChargeVat')).toEqual({
      '2026-reverseChargeVat-q4': 22_00,
    });
  });

  test('is neutral for an ordinario', () => {
    expect(getVatRows(subscription)).toEqual({});
  });
});
