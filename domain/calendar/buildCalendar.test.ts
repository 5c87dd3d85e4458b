import {
  buildCustomDeadline,
  buildIncome,
  buildPosition,
  buildSecondYearInput,
  buildSetAside,
  buildTaxProfile,
  getEntry,
  payEntry,
} from '../../test/factories/tax';
import {listPendingEntries} from './calendarEntry';
import {getSaldoDueDate} from './dueDates';

test.each([
  [0, ['notCovered', 'notCovered']],
  [10_000_00, ['partlyCovered', 'notCovered']],
  [15_000_00, ['covered', 'partlyCovered']],
])('covers deadlines in date order with a balance of %d cents', (balanceCents, expected) => {
  const position = buildPosition(
    buildSecondYearInput({setAsides: [buildSetAside('2027-01-05', balanceCents)]}),
  );

  expect(['2027-06-30', '2027-11-30'].map(id => getEntry(position, id).state)).toEqual(expected);
});

test('marks a deadline overdue on the day after it', () => {
  const position = buildPosition(buildSecondYearInput({today: '2027-07-01'}));

  expect(getEntry(position, '2027-06-30').state).toBe('overdue');
});

test.each([
  ['2026-12-31', true],
  ['2027-01-01', false],
])('marks the saldo as an estimate until its year ends: %s', (today, expected) => {
  expect(getEntry(buildPosition(buildSecondYearInput({today})), '2027-06-30').isEstimate).toBe(
    expected,
  );
});

test.each([
  ['a forfettario', {}, ['erario 1792 2026', 'inps PXX 2026', 'erario 1790 2027', 'inps PXX 2027']],
  [
    'an ordinario commerciante',
    {regime: 'ordinario', inpsFund: 'artcom', artcomCategory: 'commerciante'},
    [
      'erario 4001 2026',
      'regioni 3801 2026',
      'tributiLocali 3844 2026',
      'inps CP 2026',
      'erario 4033 2027',
      'tributiLocali 3843 2027',
      'inps CP 2027',
    ],
  ],
] as const)(
  'gives the section, code and year of each June row of %s',
  (_title, settings, expected) => {
    const position = buildPosition(buildSecondYearInput({profile: buildTaxProfile(settings)}));

    const {rows} = getEntry(position, '2027-06-30');

    expect(rows.map(({fields}) => `${fields?.section} ${fields?.code} ${fields?.year}`)).toEqual(
      expected,
    );
  },
);

test.each([
  ['forfettario', ['incomeTaxReturn']],
  ['ordinario', ['lipe', 'lipe', 'lipe', 'lipe', 'vatReturn', 'incomeTaxReturn']],
] as const)('lists only the filings of regime %s', (regime, expected) => {
  const {calendar} = buildPosition({profile: buildTaxProfile({regime})});

  expect(calendar.flatMap(entry => entry.topics)).toEqual(expected);
});

test('keeps a user-added deadline apart from an F24 of the same date', () => {
  const {calendar} = buildPosition(
    buildSecondYearInput({deadlines: [buildCustomDeadline('2027-06-30', 180_00)]}),
  );

  expect(calendar.filter(entry => entry.date === '2027-06-30')).toMatchObject([
    {topics: ['saldoAndAcconto'], total: {amountCents: 13_727_54}},
    {topics: ['custom'], total: {amountCents: 180_00}},
  ]);
});

test('leaves a paid deadline out of the pending ones', () => {
  const {calendar} = buildPosition(payEntry(buildSecondYearInput(), '2027-06-30'));

  expect(listPendingEntries(calendar, '2027-06-30')[0]?.date).toBe('2027-11-02');
});

test.each([
  ['an ordinario', 'ordinario'],
  ['a forfettario above the exit limit', 'forfettario'],
] as const)('gives no June extension without an ISA to %s', (_title, regime) => {
  const {context} = buildPosition({
    profile: buildTaxProfile({regime, hasIsa: false, startDate: '2025-01-01'}),
    transactions: [buildIncome('2025-05-10', 110_000_00)],
  });

  expect(getSaldoDueDate(context, 2026)).toBe('2026-06-30');
});
