import {
  buildExpense,
  buildIncome,
  buildPaidDeadline,
  buildPosition,
  buildTaxProfile,
  getEstimate,
} from '../../../test/factories/tax';
import {applyYearSettings, getYearSettings} from '../../taxProfile/yearSettings';

const transactions = [buildIncome('2026-05-10', 40_000_00)];

const inpsSaldo = {taxYear: 2025, levy: 'inps', paymentKind: 'saldo'} as const;

test('deducts the INPS paid in the year, not the INPS accrued for it', () => {
  const deadlines = [buildPaidDeadline('2026-07-20', {...inpsSaldo, amountCents: 1_200_00})];

  expect(getEstimate(buildPosition({transactions, deadlines}), 2026)).toMatchObject({
    taxCents: 1_500_00,
    inpsCents: 8_134_00,
  });
});

test('does not deduct the interest on INPS instalments', () => {
  const interest = {...inpsSaldo, instalmentNumber: 2, isInterest: true, amountCents: 20_00};
  const position = buildPosition({
    transactions,
    deadlines: [buildPaidDeadline('2026-08-20', interest)],
  });

  expect(getEstimate(position, 2026).inpsPaid.amountCents).toBe(0);
});

test('does not lower a forfettario’s tax for expenses', () => {
  const position = buildPosition({
    transactions: [...transactions, buildExpense('2026-06-01', 9_000_00)],
  });

  expect(getEstimate(position, 2026).taxCents).toBe(1_560_00);
});

test.each([
  ['5% in the fifth year', {startDate: '2022-12-01'}, 1_560_00],
  ['15% in the sixth year', {startDate: '2021-12-01'}, 4_680_00],
  ['15% to a newcomer who is not eligible', {isStartupRateEligible: false}, 4_680_00],
])('applies %s', (_title, fields, expectedCents) => {
  const position = buildPosition({profile: buildTaxProfile(fields), transactions});

  expect(getEstimate(position, 2026).taxCents).toBe(expectedCents);
});

test('leaves earlier years as they were after a change of coefficient', () => {
  const profile = buildTaxProfile();
  const settings = {...getYearSettings(profile, 2027), fromYear: 2027, coefficient: 0.67};

  const {schedule} = buildPosition({
    profile: applyYearSettings(profile, settings),
    transactions: [...transactions, buildIncome('2027-01-05', 40_000_00)],
    today: '2027-01-08',
  });

  expect(schedule.estimates.map(({income}) => income.amountCents)).toEqual([31_200_00, 26_800_00]);
});

test('explains the imposta sostitutiva step by step', () => {
  const deadlines = [buildPaidDeadline('2026-07-20', {...inpsSaldo, amountCents: 1_200_00})];

  expect(getEstimate(buildPosition({transactions, deadlines}), 2026).incomeTax.steps).toMatchObject(
    [
      {kind: 'add', label: 'income', amountCents: 31_200_00},
      {kind: 'add', label: 'inpsPaid', amountCents: -1_200_00, params: {year: 2026}},
      {kind: 'subtotal', label: 'taxBase', amountCents: 30_000_00},
      {kind: 'multiply', label: 'startupRate', rate: 0.05, params: {lastYear: 2030}},
    ],
  );
});
