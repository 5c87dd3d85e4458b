import {
  buildIncome,
  buildPosition,
  buildTaxInput,
  buildTaxProfile,
  payEntry,
} from '../../test/factories/tax';
import {findPrevisionaleWarning} from './previsionale';

/** 19 October is the 292nd day: four fifths of the year. */
function buildInput(revenueCents: number, today = '2027-10-19') {
  const transactions = [
    buildIncome('2026-05-10', 40_000_00),
    buildIncome('2027-01-10', revenueCents),
  ];
  return buildTaxInput({transactions, today});
}

test('warns when the acconti exceed the likely tax and INPS', () => {
  const position = buildPosition(payEntry(buildInput(16_000_00), '2027-06-30'));

  expect(findPrevisionaleWarning(position)).toMatchObject({
    projectedRevenueCents: 20_000_00,
    excesses: [
      {levy: 'incomeTax', reducible: {amountCents: 780_00}},
      {levy: 'inps', likelyCents: 4_067_00, reducible: {amountCents: 2_440_00}},
    ],
  });
});

test('counts the deduction that a lower INPS acconto gives up', () => {
  const profile = buildTaxProfile({
    startDate: '2019-01-01',
    openingFigures: {cutoffDate: '2027-01-01', priorYear: {revenueCents: 40_000_00}},
  });
  const transactions = [buildIncome('2027-01-10', 24_000_00)];
  const position = buildPosition({profile, transactions, today: '2027-10-19'});

  // 15% of €23,400 less €8,134 of INPS, of which €407 goes unpaid.
  expect(findPrevisionaleWarning(position)?.excesses).toMatchObject([
    {levy: 'incomeTax', likelyCents: 2_351_00},
    {levy: 'inps', reducible: {amountCents: 407_00}},
  ]);
});

test('does not warn when revenue grows', () => {
  expect(findPrevisionaleWarning(buildPosition(buildInput(60_000_00)))).toBeNull();
});

test('does not warn before the pace is meaningful', () => {
  expect(findPrevisionaleWarning(buildPosition(buildInput(100_00, '2027-02-01')))).toBeNull();
});

test('does not warn after the second acconto was paid', () => {
  const input = payEntry(buildInput(16_000_00), '2027-11-30', {paidDate: '2027-10-19'});

  expect(findPrevisionaleWarning(buildPosition(input))).toBeNull();
});
