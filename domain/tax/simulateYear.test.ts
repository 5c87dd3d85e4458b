import {
  buildIncome,
  buildPosition,
  buildSecondYearInput,
  buildTaxProfile,
} from '../../test/factories/tax';
import {projectYearRevenue, simulateYear} from './simulateYear';

test.each([
  ['the days elapsed', '2026-01-01', '2026-04-10', 36_500_00],
  ['the days since a start in mid-year', '2026-07-01', '2026-09-30', 20_000_00],
  ['at least 60 days in early January', '2026-01-01', '2026-01-05', 70_000_00],
])('projects €10,000 over %s', (_title, startDate, today, expectedCents) => {
  const transactions = [buildIncome(today, 10_000_00)];
  const position = buildPosition({profile: buildTaxProfile({startDate}), transactions, today});

  expect(projectYearRevenue(position)).toBe(expectedCents);
});

describe('a second year simulated at €50,000', () => {
  const simulation = simulateYear(
    buildPosition(buildSecondYearInput({today: '2027-03-01'})),
    50_000_00,
  );

  test('deducts the INPS that is still to be paid this year', () => {
    // (39,000 − 8,134 − 6,507) × 5%
    expect(simulation.estimate.taxCents).toBe(1_218_00);
  });

  test('lists next year’s payments', () => {
    expect(simulation.nextYearEntries.map(({date, total}) => [date, total.amountCents])).toEqual([
      ['2028-06-30', 7_993_92],
      ['2028-11-30', 4_675_92],
    ]);
  });
});

test('counts the whole year’s fixed contribution in the simulated net income', () => {
  const position = buildPosition({
    profile: buildTaxProfile({inpsFund: 'artcom'}),
    today: '2026-02-01',
  });

  expect(simulateYear(position, 0).summary.netIncome.amountCents).toBe(-4_521_36);
});

test('counts four quarters of fixed INPS in next year’s payments', () => {
  const position = buildPosition({profile: buildTaxProfile({inpsFund: 'artcom'})});

  expect(simulateYear(position, 0).nextYearTotal.amountCents).toBe(4_521_36);
});
