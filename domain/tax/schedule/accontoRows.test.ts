import {
  buildIncome,
  buildPosition,
  buildTaxProfile,
  getOpenAmounts,
} from '../../../test/factories/tax';
import type {TaxPosition} from '../computeTaxPosition';

function getTaxAcconti(position: TaxPosition, year: number): number[] {
  const amounts = getOpenAmounts(position, 'incomeTax');
  return [1, 2].map(number => amounts[`${year}-incomeTax-acconto${number}`] ?? 0);
}

// The first three are published in kouga00/opentax-it and openaccountants/openaccountants.
test.each([
  [6_527_00, true, [3_263_50, 3_263_50]],
  [257_00, false, [0, 257_00]],
  [6_000_00, false, [2_400_00, 3_600_00]],
  [258_00, false, [103_20, 154_80]],
  [206_00, true, [0, 206_00]],
  [52_00, false, [0, 52_00]],
  [51_00, false, [0, 0]],
])('splits a prior-year tax of %d cents (ISA: %s) into %j', (taxCents, hasIsa, expected) => {
  const today = '2026-01-10';
  const openingFigures = {cutoffDate: today, priorYear: {taxCents}};
  const profile = buildTaxProfile({startDate: '2020-01-01', hasIsa, openingFigures});

  expect(getTaxAcconti(buildPosition({profile, today}), 2026)).toEqual(expected);
});

test('leaves the addizionali out of the IRPEF acconto base', () => {
  const position = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario'}),
    transactions: [buildIncome('2026-05-10', 50_000_00)],
  });

  // IRPEF is €13,700, and the addizionali a further €1,265.
  expect(getTaxAcconti(position, 2027)).toEqual([6_850_00, 6_850_00]);
});

test('does not subtract ritenute again from a declared prior-year tax', () => {
  const today = '2027-01-08';
  const openingFigures = {
    cutoffDate: today,
    priorYear: {taxCents: 1_000_00, withholdingCents: 8_000_00},
  };
  const profile = buildTaxProfile({regime: 'ordinario', openingFigures});

  expect(getTaxAcconti(buildPosition({profile, today}), 2027)).toEqual([500_00, 500_00]);
});
