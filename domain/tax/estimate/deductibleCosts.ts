import {groupBy} from '../../lists/groupBy';
import {multiplyCents, sumCents} from '../../money/cents';
import {EXPENSE_CATEGORIES, type Category} from '../../transactions/categories';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import {getExpenseRule} from '../expenseRules';
import {getYearTotals, type Asset} from '../ledger';
import type {TaxContext} from '../taxContext';
import {getYearRules} from './yearRules';

/** The year of purchase counts as half a year. */
function computeAccumulatedDepreciation(asset: Asset, throughYear: number): number {
  const {maxAssetCostCents = Infinity} = getExpenseRule(asset.category);
  const costCents =
    Math.sign(asset.costCents) * Math.min(Math.abs(asset.costCents), maxAssetCostCents);
  const yearCount = Math.max(0, throughYear - asset.purchaseYear + 0.5);
  return multiplyCents(costCents, Math.min(1, yearCount * asset.depreciationRate));
}

export function computeYearDepreciation(asset: Asset, year: number): number {
  return (
    computeAccumulatedDepreciation(asset, year) - computeAccumulatedDepreciation(asset, year - 1)
  );
}

/** The coefficient already allowed for an asset that was bought under regime forfettario. */
export function listDepreciableAssets(context: TaxContext): Asset[] {
  const {assets, years} = context.ledger;
  const ordinarioYears = [...years.keys()].filter(
    year => getYearRules(context, year).regime === 'ordinario',
  );
  return assets.filter(asset => ordinarioYears.includes(asset.purchaseYear));
}

interface CategoryCosts {
  category: Category;
  costCents: number;
  depreciationCents: number;
}

function computeCategoryDeduction(
  {category, costCents, depreciationCents}: CategoryCosts,
  year: number,
  revenueCents: number,
): Calculation {
  const {
    deductibleShare,
    maxYearlyCostCents = Infinity,
    maxRevenueShare,
  } = getExpenseRule(category);
  const builder = new CalculationBuilder({year, category})
    .addAmount('categoryCost', costCents, {
      kind: 'transactions',
      filter: {category, year, isDepreciated: false},
    })
    .addAmount('categoryDepreciation', depreciationCents, {
      kind: 'transactions',
      filter: {category, isDepreciated: true},
    })
    .capAt('yearlyCostCap', maxYearlyCostCents, 'deductibleCosts')
    .multiplyBy('deductibleShare', deductibleShare, 'deductibleCosts');
  if (maxRevenueShare !== undefined) {
    const maxCents = multiplyCents(Math.max(0, revenueCents), maxRevenueShare);
    builder.capAt('revenueShareCap', maxCents, 'deductibleCosts', {rate: maxRevenueShare});
  }
  return builder.build('categoryDeduction');
}

export function computeDeductibleCosts(
  context: TaxContext,
  year: number,
  revenueCents: number,
): Calculation {
  const {costCentsByCategory} = getYearTotals(context.ledger, year);
  const assetsByCategory = groupBy(listDepreciableAssets(context), asset => asset.category);
  const deductions = EXPENSE_CATEGORIES.map(category => ({
    category,
    costCents: costCentsByCategory.get(category) ?? 0,
    depreciationCents: sumCents(assetsByCategory.get(category) ?? [], asset =>
      computeYearDepreciation(asset, year),
    ),
  }))
    .filter(costs => costs.costCents !== 0 || costs.depreciationCents !== 0)
    .map(costs => computeCategoryDeduction(costs, year, revenueCents));
  const openingCents = context.openingRemainders.get(year)?.expenseCents ?? 0;
  return new CalculationBuilder({year})
    .addResults(deductions)
    .addAmount('openingRemainder', openingCents, {kind: 'openingFigures'})
    .build('deductibleCosts', 'euro');
}
