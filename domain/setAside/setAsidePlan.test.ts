import {
  buildCustomDeadline,
  buildIncome,
  buildPosition,
  buildSecondYearInput,
  buildSetAside,
  buildTaxInput,
  buildTaxProfile,
  payEntry,
} from '../../test/factories/tax';
import {isPlanEmpty} from './setAsidePlan';

describe('the target', () => {
  test('lists its terms so that each euro counts once', () => {
    const input = buildTaxInput({
      profile: buildTaxProfile({startDate: '2025-01-01'}),
      transactions: [buildIncome('2025-05-10', 30_000_00), buildIncome('2026-05-10', 36_000_00)],
    });
    const setAsides = [buildSetAside('2026-09-01', 4_200_00)];

    const {target} = buildPosition({...payEntry(input, '2026-07-20'), setAsides}).setAside;

    expect(target).toMatchObject({
      amountCents: 1_072_15,
      steps: [
        {label: 'taxAndInps', amountCents: 8_297_00},
        {label: 'coveredByAcconti', amountCents: -6_050_00},
        {label: 'unpaidAcconti', amountCents: 3_025_15},
        {label: 'balance', amountCents: -4_200_00},
      ],
    });
  });

  test('keeps last year’s saldo on 1 January', () => {
    const {target} = buildPosition(buildSecondYearInput({today: '2027-01-01'})).setAside;

    expect(target.steps.find(step => step.label === 'unpaidEarlierYears')).toMatchObject({
      amountCents: 9_694_00,
    });
  });

  test('does not reserve a paid acconto again', () => {
    const {target} = buildPosition(payEntry(buildSecondYearInput(), '2027-06-30')).setAside;

    expect(target.amountCents).toBe(4_033_54);
  });

  test('does not reserve tax that ritenute cover', () => {
    const {target} = buildPosition({
      profile: buildTaxProfile({regime: 'ordinario', regionalRate: 0, municipalRate: 0}),
      transactions: [buildIncome('2026-05-10', 50_000_00, {withholdingCents: 10_000_00})],
    }).setAside;

    // IRPEF 13,700 − ritenute 10,000 + INPS 13,035
    expect(target.amountCents).toBe(16_735_00);
  });

  test('includes a user-added deadline of next year', () => {
    const deadlines = [buildCustomDeadline('2027-02-16', 180_00)];

    expect(buildPosition({deadlines}).setAside.target.amountCents).toBe(180_00);
  });
});

describe('the monthly saving', () => {
  test.each([
    ['2027-01-08', 2_746_00],
    ['2027-04-08', 6_864_00],
    ['2027-06-08', 13_728_00],
  ])('divides by the months left on %s, not by 12', (today, expectedCents) => {
    const {monthlySaving} = buildPosition(buildSecondYearInput({today})).setAside;

    expect(monthlySaving.amountCents).toBe(expectedCents);
  });

  test('counts this month’s transfer as progress and stays the same', () => {
    const setAsides = [buildSetAside('2027-01-05', 1_000_00)];

    expect(
      buildPosition(buildSecondYearInput({today: '2027-01-08', setAsides})).setAside,
    ).toMatchObject({
      monthlySaving: {amountCents: 2_746_00},
      remainingThisMonthCents: 1_746_00,
    });
  });
});

describe('the balance', () => {
  test.each([
    ['subtracts a withdrawal', {kind: 'withdrawal'}, 700_00],
    ['ignores a pending transfer', {source: 'auto', status: 'pending'}, 1_000_00],
    ['ignores a failed transfer', {source: 'auto', status: 'failed'}, 1_000_00],
    [
      'ignores the withdrawal of a removed payment',
      {kind: 'taxPayment', deadlineId: 'removed'},
      1_000_00,
    ],
  ] as const)('%s', (_title, fields, expectedCents) => {
    const setAsides = [
      buildSetAside('2026-09-01', 1_000_00),
      buildSetAside('2026-09-02', 300_00, fields),
    ];

    expect(buildPosition({setAsides}).setAside.balance.amountCents).toBe(expectedCents);
  });
});

test('announces next year’s fixed INPS and VAT acconto', () => {
  const {nextYear} = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario', inpsFund: 'artcom'}),
    transactions: [buildIncome('2026-10-10', 6_000_00, {vatCents: 1_000_00})],
  }).setAside;

  expect(nextYear).toMatchObject({
    fixedInps: {amountCents: 4_521_36},
    vatAcconto: {amountCents: 880_00},
  });
});

test('reports what the balance lacks for the next payment', () => {
  const setAsides = [buildSetAside('2027-01-10', 10_000_00)];

  const {nextPayment} = buildPosition(buildSecondYearInput({setAsides})).setAside;

  expect(nextPayment).toEqual({date: '2027-06-30', isOverdue: false, shortfallCents: 3_727_54});
});

test('lists the later of two transfers of one day first', () => {
  const setAsides = ['id-1', 'id-2'].map(id => buildSetAside('2026-10-01', 100_00, {id}));

  expect(buildPosition({setAsides}).setAside.history.map(({id}) => id)).toEqual(['id-2', 'id-1']);
});

describe('a plan without records', () => {
  test('is empty in the gestione separata', () => {
    expect(isPlanEmpty(buildPosition().setAside)).toBe(true);
  });

  test('is not empty when fixed INPS is due', () => {
    const profile = buildTaxProfile({inpsFund: 'artcom'});

    expect(isPlanEmpty(buildPosition({profile}).setAside)).toBe(false);
  });
});
