import {
  buildIncome,
  buildPosition,
  buildSecondYearInput,
  buildTaxProfile,
} from '../../../../test/factories/tax';
import {buildTaxSummary} from './buildTaxSummary';

const THIRD_QUARTER = {periodFrom: '2026-07-01', periodTo: '2026-09-30'};

test('summarizes the whole year of a quarter', () => {
  const position = buildPosition({transactions: [buildIncome('2026-02-10', 1_000_000)]});

  const [yearSection] = buildTaxSummary(position, THIRD_QUARTER).sections;

  expect(yearSection?.rows).toEqual(
    expect.arrayContaining([
      {label: 'Ricavi incassati', amountCents: 1_000_000},
      {label: 'Reddito lordo', amountCents: 780_000},
      {label: 'Contributi INPS', amountCents: 203_300},
    ]),
  );
});

test('lists the VAT of each quarter under regime ordinario', () => {
  const position = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario'}),
    transactions: [buildIncome('2026-08-10', 122_000, {vatCents: 22_000})],
  });

  const {sections} = buildTaxSummary(position, THIRD_QUARTER);

  expect(sections[1]).toMatchObject({
    heading: 'IVA 2026',
    rows: [{label: '3° trimestre', amountCents: 22_000}],
  });
});

test('lists an overdue deadline apart from the upcoming ones', () => {
  const position = buildPosition(buildSecondYearInput({today: '2027-10-15'}));

  const {sections} = buildTaxSummary(position, THIRD_QUARTER);

  expect(sections[1]).toMatchObject({
    heading: 'Scadenze passate',
    rows: [{label: '30/06/2027 · saldo e primo acconto', amountCents: 13_727_54}],
  });
});

describe('the year before setup', () => {
  function listRows(priorYear: {revenueCents: number; taxCents?: number}) {
    const position = buildPosition({
      profile: buildTaxProfile({
        startDate: '2025-01-01',
        openingFigures: {cutoffDate: '2027-02-01', priorYear},
      }),
      transactions: [buildIncome('2026-08-10', 10_000_00)],
      today: '2027-02-01',
    });
    return buildTaxSummary(position, THIRD_QUARTER).sections[0]?.rows;
  }

  test('shows the revenue that no transaction explains', () => {
    expect(listRows({revenueCents: 40_000_00})).toContainEqual({
      label: 'di cui senza movimenti registrati',
      amountCents: 30_000_00,
      emphasis: 'detail',
    });
  });

  test('marks contributions that the user did not enter as assumed', () => {
    expect(listRows({revenueCents: 40_000_00})).toContainEqual({
      label: 'Contributi deducibili, presunti',
      amountCents: 8134_00,
    });
  });

  test('attributes an entered tax to the user', () => {
    expect(listRows({revenueCents: 40_000_00, taxCents: 1200_00})).toContainEqual({
      label: 'Imposta indicata dal cliente, al netto delle ritenute',
      amountCents: 1200_00,
    });
  });
});
