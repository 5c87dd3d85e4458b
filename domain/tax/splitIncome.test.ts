import {buildIncome, buildPosition, buildTaxProfile} from '../../test/factories/tax';
import {splitIncome} from './splitIncome';

test('splits a forfettario’s income into net income and tax with INPS', () => {
  expect(splitIncome(buildPosition(), buildIncome('2026-10-15', 10_000_00))).toMatchObject({
    netIncomeCents: 7_577_00,
    taxAndInpsCents: 2_423_00,
    setAsideCents: 2_423_00,
  });
});

test('sets aside the VAT and only the tax that the ritenuta leaves', () => {
  const position = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario', regionalRate: 0, municipalRate: 0}),
    transactions: [buildIncome('2026-02-10', 60_000_00)],
  });
  const income = buildIncome('2026-10-15', 12_200_00, {
    vatCents: 2_200_00,
    withholdingCents: 2_000_00,
  });

  expect(splitIncome(position, income)).toMatchObject({
    taxAndInpsCents: 6_907_00,
    setAsideCents: 7_107_00,
  });
});

test('does not count the saved version of an edited income', () => {
  const saved = buildIncome('2026-10-15', 60_000_00);

  expect(splitIncome(buildPosition({transactions: [saved]}), saved, saved).taxAndInpsCents).toBe(
    14_541_00,
  );
});

test('sets aside no more than was received when the income crosses the exit limit', () => {
  const position = buildPosition({transactions: [buildIncome('2026-02-10', 99_500_00)]});

  expect(splitIncome(position, buildIncome('2026-10-15', 1_000_00))).toMatchObject({
    crossesExitLimit: true,
    setAsideCents: 1_000_00,
  });
});

test('does not add an income from before setup to the opening total that includes it', () => {
  const openingFigures = {cutoffDate: '2026-10-15', currentYear: {revenueCents: 80_000_00}};
  const position = buildPosition({profile: buildTaxProfile({openingFigures})});

  expect(splitIncome(position, buildIncome('2026-05-10', 25_000_00)).crossesExitLimit).toBe(false);
});
