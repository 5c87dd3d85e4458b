import {
  buildExpense,
  buildIncome,
  buildPosition,
  buildTaxProfile,
  getEstimate,
  getOpenAmounts,
} from '../../test/factories/tax';

test('estimates €390 of tax on a first-year forfettario’s €10,000', () => {
  const position = buildPosition({transactions: [buildIncome('2026-03-01', 10_000_00)]});

  expect(getEstimate(position, 2026).taxCents).toBe(390_00);
});

test('reduces the net income of an empty account by a €500 expense', () => {
  const position = buildPosition({transactions: [buildExpense('2026-03-01', 500_00)]});

  expect(position.currentYear.netIncome.amountCents).toBe(-500_00);
});

test('ignores deleted transactions', () => {
  const deleted = buildIncome('2026-03-01', 10_000_00, {deletedAt: '2026-03-02T10:00:00Z'});

  expect(buildPosition({transactions: [deleted]}).currentYear.revenue.amountCents).toBe(0);
});

test('subtracts a refund from revenue', () => {
  const transactions = [buildIncome('2026-03-01', 1_000_00), buildIncome('2026-04-01', -300_00)];

  expect(buildPosition({transactions}).currentYear.revenue.amountCents).toBe(700_00);
});

test.each([
  ['forfettario', 122_00],
  ['ordinario', 100_00],
] as const)(
  'totals a month’s expenses net of the VAT that a %s recovers',
  (regime, expenseCents) => {
    const position = buildPosition({
      profile: buildTaxProfile({regime}),
      transactions: [buildExpense('2026-03-31', 122_00, {vatCents: 22_00})],
    });

    expect(position.currentYear.months[2]).toMatchObject({
      month: '2026-03',
      revenueCents: 0,
      expenseCents,
    });
  },
);

test('reports a year without published parameters as provisional', () => {
  expect(buildPosition({today: '2027-01-08'}).notices.provisionalYears).toEqual([2027]);
});

describe('a year before 2024', () => {
  const position = buildPosition({
    profile: buildTaxProfile({startDate: '2017-01-01'}),
    transactions: [buildIncome('2019-05-10', 30_000_00), buildExpense('2019-06-10', 2_000_00)],
  });

  test('shows its income and expenses without an estimate', () => {
    expect(position.years.find(({year}) => year === 2019)).toMatchObject({
      revenue: {amountCents: 30_000_00},
      expenses: {amountCents: 2_000_00},
      estimate: null,
    });
  });

  test('creates no overdue deadline', () => {
    expect(position.calendar.filter(entry => entry.state === 'overdue')).toEqual([]);
  });
});

describe('a December invoice that is paid in January', () => {
  const position = buildPosition({
    today: '2027-01-20',
    profile: buildTaxProfile({regime: 'ordinario'}),
    invoices: [{id: 'invoice', date: '2026-12-20', vatCents: 220_00, hasBollo: false}],
    transactions: [buildIncome('2027-01-15', 1_220_00, {vatCents: 220_00, invoiceId: 'invoice'})],
  });

  test('is revenue of the new year', () => {
    expect(position.years.map(({year, revenue}) => [year, revenue.amountCents])).toEqual([
      [2027, 1_000_00],
      [2026, 0],
    ]);
  });

  test('owes its VAT once, in the old year, and sets the next VAT acconto', () => {
    expect(getOpenAmounts(position, 'vat')).toEqual({
      '2026-vat-q4': 222_20,
      '2027-vat-acconto1': 193_60,
    });
  });
});
