import {
  buildExpense,
  buildIncome,
  buildPosition,
  buildTaxInput,
  buildTaxProfile,
  payEntry,
} from '../../test/factories/tax';
import type {TaxInput} from './taxContext';
import {listVatQuarters} from './vatOverview';

function buildVatInput(fields: Partial<TaxInput>): TaxInput {
  const transactions = [buildIncome('2026-02-10', 6_100_00, {vatCents: 1_100_00})];
  return buildTaxInput({
    profile: buildTaxProfile({regime: 'ordinario'}),
    transactions,
    ...fields,
  });
}

function getFirstQuarter(input: TaxInput) {
  return listVatQuarters(buildPosition(input))[0];
}

test.each([
  ['2026-03-31', 'running'],
  ['2026-05-18', 'due'],
  ['2026-05-19', 'overdue'],
])('on %s an unpaid first quarter is %s', (today, state) => {
  expect(getFirstQuarter(buildVatInput({today}))).toMatchObject({
    state,
    amount: {amountCents: 1_111_00},
  });
});

test('shows the amount that was really paid', () => {
  const input = payEntry(buildVatInput({}), '2026-05-18', {amounts: {'2026-vat-q1': 1_120_00}});

  expect(getFirstQuarter(input)).toMatchObject({state: 'paid', amount: {amountCents: 1_120_00}});
});

test('shows the credit that a quarter carries forward', () => {
  const transactions = [buildExpense('2026-02-10', 244_00, {vatCents: 44_00})];

  expect(getFirstQuarter(buildVatInput({transactions}))).toMatchObject({
    state: 'creditCarried',
    carriedCents: 44_00,
  });
});

test('announces no credit while the quarter is running', () => {
  const transactions = [buildExpense('2026-02-10', 244_00, {vatCents: 44_00})];

  expect(getFirstQuarter(buildVatInput({transactions, today: '2026-02-10'}))?.state).toBe(
    'running',
  );
});

test('keeps an unpaid quarter of the previous year', () => {
  const position = buildPosition(buildVatInput({today: '2027-01-08'}));

  expect(listVatQuarters(position)).toMatchObject([
    {taxYear: 2026, quarter: 1},
    {taxYear: 2027, quarter: 1},
  ]);
});

test('keeps showing the credit that the previous year ended with', () => {
  const transactions = [buildExpense('2026-11-10', 244_00, {vatCents: 44_00})];

  expect(getFirstQuarter(buildVatInput({transactions, today: '2027-01-08'}))).toMatchObject({
    taxYear: 2026,
    quarter: 4,
    carriedCents: 44_00,
  });
});

test('shows no credit as carried into a year under regime forfettario', () => {
  const profile = buildTaxProfile({regime: 'ordinario', startDate: '2025-01-01'});
  const yearSettings = [...profile.yearSettings, ...buildTaxProfile().yearSettings];
  const transactions = [buildExpense('2025-11-10', 244_00, {vatCents: 44_00})];

  const position = buildPosition({profile: {...profile, yearSettings}, transactions});

  expect(listVatQuarters(position)).toEqual([]);
});

test('lists no quarter for a forfettario', () => {
  expect(listVatQuarters(buildPosition())).toEqual([]);
});
