import {
  buildExpense,
  buildIncome,
  buildTaxInput,
  buildTaxProfile,
  listQuarterlyDates,
  payEntry,
} from '../../test/factories/tax';
import {listPastDeadlines} from '../calendar/pastDeadlines';
import {addMonths, getMonthEnd, type IsoDate} from '../dates/isoDate';
import {computeTaxPosition} from './computeTaxPosition';
import type {TaxInput} from './taxContext';

/** Advances a month at a time, records its transactions and pays its deadlines. Returns what was paid. */
function payDeadlinesUntil(initialInput: TaxInput, endDate: IsoDate): Record<IsoDate, number> {
  const paidCentsByDate: Record<IsoDate, number> = {};
  let input = initialInput;
  for (
    let today = getMonthEnd(input.today);
    today <= endDate;
    today = getMonthEnd(addMonths(today, 1))
  ) {
    input = {
      ...input,
      today,
      transactions: initialInput.transactions.filter(({date}) => date <= today),
    };
    for (const entry of computeTaxPosition(input).calendar) {
      if (entry.rows.length > 0 && entry.date <= today) {
        paidCentsByDate[entry.date] = (paidCentsByDate[entry.date] ?? 0) + entry.total.amountCents;
        input = payEntry(input, entry.id);
      }
    }
  }
  return paidCentsByDate;
}

describe('a forfettario who joins in October of the second year', () => {
  const cutoffDate = '2026-10-15';
  const transactions = [
    ...listQuarterlyDates(2025).map(date => buildIncome(date, 7_500_00)),
    ...listQuarterlyDates(2026).map(date => buildIncome(date, 12_000_00)),
    ...listQuarterlyDates(2027, 2028).map(date => buildIncome(date, 10_000_00)),
  ];
  const expectedAfterSetup = {
    '2026-11-30': 3_025_15,
    '2027-06-30': 9_599_74,
    '2027-11-30': 4_565_74,
    '2028-06-30': 3_645_54,
    '2028-11-30': 3_716_54,
  };

  test('pays each deadline of the next two years from opening figures alone', () => {
    const profile = buildTaxProfile({
      startDate: '2025-01-01',
      openingFigures: {
        cutoffDate,
        priorYear: {revenueCents: 30_000_00},
        currentYear: {revenueCents: 36_000_00},
      },
    });
    const setupInput = buildTaxInput({profile, today: cutoffDate});
    const input = {
      ...setupInput,
      deadlines: listPastDeadlines(setupInput).flatMap(({payment}) => payment ?? []),
      transactions: transactions.filter(({date}) => date >= cutoffDate),
    };

    expect(payDeadlinesUntil(input, '2028-12-31')).toEqual(expectedAfterSetup);
  });

  test('gets the same deadlines when every transaction was entered', () => {
    const profile = buildTaxProfile({startDate: '2025-01-01'});
    const input = buildTaxInput({profile, transactions, today: '2025-01-01'});

    expect(payDeadlinesUntil(input, '2028-12-31')).toEqual({
      '2026-07-20': 10_295_15,
      ...expectedAfterSetup,
    });
  });
});

test('an artigiano pays fixed contributions, saldi and acconti for two years', () => {
  const input = buildTaxInput({
    today: '2025-01-01',
    profile: buildTaxProfile({
      startDate: '2025-01-01',
      coefficient: 0.67,
      inpsFund: 'artcom',
      isStartupRateEligible: false,
    }),
    transactions: listQuarterlyDates(2025, 2026).map(date => buildIncome(date, 10_000_00)),
  });

  expect(payDeadlinesUntil(input, '2027-06-30')).toEqual({
    '2025-05-16': 1_115_16,
    '2025-08-20': 1_115_16,
    '2025-11-17': 1_115_16,
    '2026-02-16': 1_115_16,
    '2026-05-18': 1_130_34,
    '2026-07-20': 8_215_04,
    '2026-08-20': 1_130_34,
    '2026-11-16': 1_130_34,
    '2026-11-30': 2_718_04,
    '2027-02-16': 1_130_34,
    '2027-05-17': 1_130_34,
    '2027-06-30': 1_581_04,
  });
});

test('an ordinario with ritenute pays VAT, saldi and acconti for two years', () => {
  const input = buildTaxInput({
    today: '2025-01-01',
    profile: buildTaxProfile({startDate: '2025-01-01', regime: 'ordinario'}),
    transactions: listQuarterlyDates(2025, 2026).flatMap(date => [
      buildIncome(date, 12_200_00, {vatCents: 2_200_00, withholdingCents: 2_000_00}),
      buildExpense(date, 1_830_00, {vatCents: 330_00}),
    ]),
  });

  expect(payDeadlinesUntil(input, '2027-06-30')).toEqual({
    '2025-05-16': 1_888_70,
    '2025-08-20': 1_888_70,
    '2025-11-17': 1_888_70,
    '2026-03-16': 1_888_70,
    '2026-05-18': 1_888_70,
    '2026-07-20': 13_527_52,
    '2026-08-20': 1_888_70,
    '2026-11-16': 1_888_70,
    '2026-11-30': 3_721_52,
    '2026-12-28': 1_645_60,
    '2027-03-16': 226_64,
    '2027-06-30': 1_345_52,
  });
});
