import {createIncome, createPosition, createTaxProfile} from '../../../../test/factories/tax';
import {buildTaxSummary} from './buildTaxSummary';

const THIRD_QUARTER = {periodFrom: '2026-07-01', periodTo: '2026-09-30'};

test('summarizes the whole year of a quarter', () => {
  const position = createPosition({transactions: [createIncome('2026-02-10', 1_000_000)]});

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
  const position = createPosition({
    profile: createTaxProfile({regime: 'ordinario'}),
    transactions: [createIncome('2026-08-10', 122_000, {vatCents: 22_000})],
  });

  const {sections} = buildTaxSummary(position, THIRD_QUARTER);

  expect(sections[1]).toMatchObject({
    heading: 'IVA 2026',
    rows: [{label: '3° trimestre', amountCents: 22_000}],
  });
});
