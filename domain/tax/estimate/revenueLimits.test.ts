import {
  buildIncome,
  buildPosition,
  buildTaxProfile,
  getEstimate,
} from '../../../test/factories/tax';
import {applyYearSettings, getYearSettings} from '../../taxProfile/yearSettings';

test.each([
  [85_000_00, 'within'],
  [85_000_01, 'aboveLimit'],
  [100_000_00, 'aboveLimit'],
  [100_000_01, 'aboveExitLimit'],
])('compares revenue, not income, with the limits: %d cents is %s', (revenueCents, expected) => {
  const position = buildPosition({transactions: [buildIncome('2026-05-10', revenueCents)]});

  expect(position.currentYear.revenueLimits?.state).toBe(expected);
});

// The example in Namirial's release notes 2.8.0.0.
test('pro-rates only the lower limit in the start year', () => {
  const position = buildPosition({
    profile: buildTaxProfile({startDate: '2024-03-01'}),
    today: '2024-06-01',
  });

  expect(position.currentYear.revenueLimits).toMatchObject({
    activeDayCount: 306,
    limitCents: 71_260_27,
    exitLimitCents: 100_000_00,
  });
});

test('estimates a year above the exit limit under IRPEF', () => {
  const position = buildPosition({transactions: [buildIncome('2026-05-10', 110_000_00)]});

  expect(getEstimate(position, 2026)).toMatchObject({
    regimeChangeReason: 'aboveExitLimit',
    incomeTax: {label: 'irpef', amountCents: 39_500_00},
  });
});

describe('the year after one above the lower limit', () => {
  const fields = {transactions: [buildIncome('2026-05-10', 90_000_00)], today: '2027-01-08'};

  test('is estimated as ordinario', () => {
    const {estimates} = buildPosition(fields).schedule;

    expect(estimates.map(({regime}) => regime)).toEqual(['forfettario', 'ordinario']);
  });

  test('stays ordinario when its settings only inherit the regime', () => {
    const initialProfile = buildTaxProfile();
    const inheritedSettings = {
      ...getYearSettings(initialProfile, 2027),
      fromYear: 2027,
      isRegimeConfirmed: false,
    };
    const profile = {
      ...initialProfile,
      yearSettings: [...initialProfile.yearSettings, inheritedSettings],
    };

    expect(buildPosition({...fields, profile}).currentYear.regime).toBe('ordinario');
  });

  test('keeps the regime that the user confirms for it', () => {
    const initialProfile = buildTaxProfile();
    const profile = applyYearSettings(initialProfile, {
      ...getYearSettings(initialProfile, 2027),
      fromYear: 2027,
    });

    expect(buildPosition({...fields, profile}).currentYear.regime).toBe('forfettario');
  });
});
