import {buildExpense, buildPosition, buildTaxProfile} from '../../../test/factories/tax';
import {applyYearSettings, getYearSettings} from '../../taxProfile/yearSettings';
import type {Transaction} from '../../transactions/transaction';
import {computeDeductibleCosts} from './deductibleCosts';

const REVENUE_CENTS = 50_000_00;

const ordinarioProfile = buildTaxProfile({regime: 'ordinario'});

function getDeductionCents(expense: Transaction, year: number, profile = ordinarioProfile): number {
  const {context} = buildPosition({profile, transactions: [expense]});
  return computeDeductibleCosts(context, year, REVENUE_CENTS).amountCents;
}

test.each([
  ['general', 1_000_00, 1_000_00],
  ['phone', 1_000_00, 800_00],
  ['meals', 1_000_00, 750_00],
  ['meals', 2_000_00, 1_000_00],
  ['entertainment', 1_000_00, 500_00],
  ['homeOffice', 1_000_00, 500_00],
  ['vehicle', 1_000_00, 200_00],
  ['vehicleHire', 6_000_00, 723_00],
  ['vehiclePurchase', 30_000_00, 452_00],
  ['equipment', 516_40, 516_00],
  ['equipment', 516_41, 52_00],
  ['nonDeductible', 1_000_00, 0],
] as const)('deducts from %s of %d cents %d', (category, amountCents, expectedCents) => {
  expect(getDeductionCents(buildExpense('2026-05-10', amountCents, {category}), 2026)).toBe(
    expectedCents,
  );
});

test('counts the VAT of a till receipt as a cost', () => {
  const expense = buildExpense('2026-05-10', 122_00, {vatCents: 22_00, hasInvoice: false});

  expect(getDeductionCents(expense, 2026)).toBe(122_00);
});

test('depreciates an asset at the user’s rate, halved in the first year, until it is used up', () => {
  const asset = buildExpense('2026-05-10', 2_000_00, {
    category: 'equipment',
    depreciationRate: 0.5,
  });

  expect([2025, 2026, 2027, 2028, 2029].map(year => getDeductionCents(asset, year))).toEqual([
    0, 500_00, 1_000_00, 500_00, 0,
  ]);
});

test('does not depreciate an asset that was bought under regime forfettario', () => {
  const profile = applyYearSettings(buildTaxProfile(), {
    ...getYearSettings(ordinarioProfile, 2027),
    fromYear: 2027,
  });
  const asset = buildExpense('2026-05-10', 2_000_00, {category: 'equipment'});

  expect(getDeductionCents(asset, 2027, profile)).toBe(0);
});
