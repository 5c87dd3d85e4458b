import {
  buildIncome,
  buildPosition,
  buildTaxProfile,
  getEstimate,
} from '../../../test/factories/tax';

test('applies 24% in gestione separata with other pension cover', () => {
  const position = buildPosition({
    profile: buildTaxProfile({hasOtherPensionCover: true}),
    transactions: [buildIncome('2026-05-10', 10_000_00)],
  });

  expect(getEstimate(position, 2026).inpsCents).toBe(1_872_00);
});

test('pro-rates the minimale to the active months of the start year', () => {
  const position = buildPosition({
    profile: buildTaxProfile({inpsFund: 'artcom', startDate: '2026-07-31'}),
    transactions: [buildIncome('2026-09-10', 20_000_00)],
  });

  // (15,600 − 18,808 × 6/12) × 24%
  expect(getEstimate(position, 2026).variableInps.amountCents).toBe(1_487_00);
});

test('does not grant the 35% reduction under regime ordinario', () => {
  const profile = buildTaxProfile({
    regime: 'ordinario',
    inpsFund: 'artcom',
    inpsReduction: 'forfettario35',
  });

  expect(getEstimate(buildPosition({profile}), 2026).inpsCents).toBe(4_521_36);
});

test.each([
  [2027, 2_264_40],
  [2028, 3_392_88],
  [2029, 4_521_36],
])('limits the 50%% reduction from July 2025 to 36 months, in %d', (year, expectedCents) => {
  const profile = buildTaxProfile({
    startDate: '2025-07-01',
    inpsFund: 'artcom',
    inpsReduction: 'firstEnrolment50',
  });

  expect(getEstimate(buildPosition({profile, today: '2029-01-10'}), year).inpsCents).toBe(
    expectedCents,
  );
});
