import {buildExpense, buildIncome} from '../../test/factories/tax';
import {
  computeStandardWithholding,
  extractVat,
  findAmountsError,
  getCashFlowCents,
  sumTransactions,
} from './transactionAmounts';

const DATE = '2026-05-10';

test('extracts the VAT that a total includes', () => {
  expect(extractVat(100_00, 0.22)).toBe(18_03);
});

test('withholds 20% of the amount net of VAT', () => {
  expect(computeStandardWithholding(1_220_00, 220_00, DATE)).toBe(200_00);
});

test.each([
  [
    'an income less its ritenuta',
    buildIncome(DATE, 1_220_00, {withholdingCents: 200_00}),
    1_020_00,
  ],
  ['an expense', buildExpense(DATE, 50_00), -50_00],
  ['a refunded expense', buildExpense(DATE, -50_00), 50_00],
])('gives the cash flow of %s', (_title, transaction, expectedCents) => {
  expect(getCashFlowCents(transaction)).toBe(expectedCents);
});

test('sums income and expenses separately, less refunds', () => {
  const transactions = [
    buildIncome(DATE, 900_00),
    buildExpense(DATE, 50_00),
    buildExpense(DATE, -20_00),
  ];

  expect(sumTransactions(transactions)).toEqual({incomeCents: 900_00, expenseCents: 30_00});
});

test.each([
  [22_00, 20_00, null],
  [123_00, 0, 'vatExceedsAmount'],
  [22_00, 101_00, 'withholdingExceedsAmount'],
])('checks VAT %d and ritenuta %d against €122: %s', (vatCents, withholdingCents, expected) => {
  expect(findAmountsError({amountCents: 122_00, vatCents, withholdingCents})).toBe(expected);
});
