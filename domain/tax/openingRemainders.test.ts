import {
  buildExpense,
  buildIncome,
  buildPosition,
  buildTaxProfile,
  getOpenAmounts,
} from '../../test/factories/tax';

const profile = buildTaxProfile({
  regime: 'ordinario',
  openingFigures: {
    cutoffDate: '2026-10-15',
    currentYear: {revenueCents: 30_000_00, unpaidVatCents: 2_000_00},
  },
});

test.each([
  ['itemises the opening revenue with an earlier income', '2026-10-14', 5_000_00, 30_000_00],
  ['counts earlier income that exceeds the opening revenue', '2026-10-14', 31_000_00, 31_000_00],
  ['adds an income of the day of setup', '2026-10-15', 5_000_00, 35_000_00],
])('%s', (_title, date, amountCents, expectedCents) => {
  const position = buildPosition({profile, transactions: [buildIncome(date, amountCents)]});

  expect(position.currentYear.revenue.amountCents).toBe(expectedCents);
});

test('schedules the opening VAT on the next VAT deadline', () => {
  expect(getOpenAmounts(buildPosition({profile}), 'vat')).toEqual({'2026-vat-q3': 2_020_00});
});

test.each([
  ['of the unpaid quarter', '2026-08-10'],
  ['of a quarter that fell due before setup', '2026-02-10'],
])('owes no further VAT for an itemised income %s', (_title, date) => {
  const transactions = [buildIncome(date, 1_220_00, {vatCents: 220_00})];

  expect(getOpenAmounts(buildPosition({profile, transactions}), 'vat')).toEqual({
    '2026-vat-q3': 2_020_00,
  });
});

describe('a VAT credit from before setup', () => {
  function buildProfileWithCredit(vatCreditCents: number, unpaidVatCents = 2_000_00) {
    const currentYear = {unpaidVatCents, vatCreditCents};
    return buildTaxProfile({
      regime: 'ordinario',
      openingFigures: {cutoffDate: '2026-10-15', currentYear},
    });
  }

  test('lowers the next VAT payment before its interest', () => {
    const position = buildPosition({profile: buildProfileWithCredit(500_00)});

    expect(getOpenAmounts(position, 'vat')).toEqual({'2026-vat-q3': 1_515_00});
  });

  test('carries its unused part into the following quarter', () => {
    const transactions = [buildIncome('2026-10-15', 6_100_00, {vatCents: 1_100_00})];

    const position = buildPosition({profile: buildProfileWithCredit(2_300_00), transactions});

    expect(getOpenAmounts(position, 'vat')).toEqual({'2026-vat-q4': 808_00});
  });

  test.each([
    ['an earlier quarter', '2026-05-10'],
    ['the unpaid quarter', '2026-08-10'],
  ])('counts once when a purchase of %s itemises it', (_title, date) => {
    const transactions = [
      buildExpense(date, 6_100_00, {vatCents: 1_100_00}),
      buildIncome('2026-10-15', 18_300_00, {vatCents: 3_300_00}),
    ];

    const position = buildPosition({profile: buildProfileWithCredit(1_100_00, 0), transactions});

    expect(getOpenAmounts(position, 'vat')).toEqual({'2026-vat-q4': 2_222_00});
  });

  test('is not reduced when a purchase itemises the unpaid VAT', () => {
    const transactions = [buildExpense('2026-08-10', 1_220_00, {vatCents: 220_00})];

    const position = buildPosition({profile: buildProfileWithCredit(500_00), transactions});

    expect(getOpenAmounts(position, 'vat')).toEqual({'2026-vat-q3': 1_515_00});
  });

  test('lowers last year’s fourth quarter for a user who joins before it is due', () => {
    const priorYear = {lastQuarterVatCents: 2_000_00, vatCreditCents: 500_00};
    const openingFigures = {cutoffDate: '2026-01-15', priorYear};

    const position = buildPosition({
      profile: buildTaxProfile({regime: 'ordinario', startDate: '2020-01-01', openingFigures}),
      today: '2026-01-15',
    });

    expect(getOpenAmounts(position, 'vat')['2025-vat-q4']).toBe(1_515_00);
  });
});

describe('last year’s fourth-quarter VAT', () => {
  function buildPositionWithCutoff(cutoffDate: string) {
    const priorYear = {lastQuarterVatCents: 2_000_00, vatAccontoPaidCents: 1_500_00};
    const openingFigures = {cutoffDate, priorYear};
    return buildPosition({
      profile: buildTaxProfile({regime: 'ordinario', startDate: '2020-01-01', openingFigures}),
      today: cutoffDate,
    });
  }

  test.each(['2026-01-15', '2026-10-15'])(
    'sets the VAT acconto of a user who joins on %s',
    date => {
      expect(getOpenAmounts(buildPositionWithCutoff(date), 'vat')['2026-vat-acconto1']).toBe(
        1_760_00,
      );
    },
  );

  test('is due in March, less its acconto', () => {
    expect(getOpenAmounts(buildPositionWithCutoff('2026-01-15'), 'vat')['2025-vat-q4']).toBe(
      505_00,
    );
  });

  test('counts as paid for a user who joins after March', () => {
    expect(
      getOpenAmounts(buildPositionWithCutoff('2026-10-15'), 'vat')['2025-vat-q4'],
    ).toBeUndefined();
  });
});

test('keeps the addizionali of a year whose IRPEF the user entered', () => {
  const priorYear = {revenueCents: 40_000_00, taxCents: 2_000_00};
  const openingFigures = {cutoffDate: '2027-01-08', priorYear};

  const position = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario', regionalRate: 0.0173, openingFigures}),
    today: '2027-01-08',
  });

  expect(getOpenAmounts(position, 'regionalTax')).toEqual({'2026-regionalTax-saldo': 692_00});
});
