import {getYear} from '../dates/isoDate';
import {multiplyCents} from '../money/cents';
import type {Category} from '../transactions/categories';
import type {Transaction} from '../transactions/transaction';
import {getTaxParameters} from './parameters';

/** How regime ordinario treats a category of expense. */
export interface ExpenseRule {
  deductibleShare: number;
  vatRecoverableShare: number;
  /** Caps the year's cost, before `deductibleShare`. */
  maxYearlyCostCents?: number;
  /** Caps the year's deduction at this share of revenue. */
  maxRevenueShare?: number;
  /** Present for assets, which are depreciated above the threshold. */
  defaultDepreciationRate?: number;
  /** Caps the depreciable cost of one asset. */
  maxAssetCostCents?: number;
}

const GENERAL_RULE: ExpenseRule = {deductibleShare: 1, vatRecoverableShare: 1};

const VEHICLE_RULE: ExpenseRule = {deductibleShare: 0.2, vatRecoverableShare: 0.4};

/** TUIR, artt. 54-quinquies to 54-septies and 164; D.P.R. 633/1972, art. 19-bis1. */
const EXPENSE_RULES: Partial<Record<Category, ExpenseRule>> = {
  phone: {deductibleShare: 0.8, vatRecoverableShare: 0.5},
  travel: {deductibleShare: 1, vatRecoverableShare: 0},
  meals: {deductibleShare: 0.75, vatRecoverableShare: 1, maxRevenueShare: 0.02},
  equipment: {...GENERAL_RULE, defaultDepreciationRate: 0.2},
  training: {...GENERAL_RULE, maxYearlyCostCents: 10_000_00},
  homeOffice: {deductibleShare: 0.5, vatRecoverableShare: 0},
  vehicle: VEHICLE_RULE,
  vehicleHire: {...VEHICLE_RULE, maxYearlyCostCents: 3_615_20},
  vehiclePurchase: {...VEHICLE_RULE, defaultDepreciationRate: 0.25, maxAssetCostCents: 18_075_99},
  entertainment: {deductibleShare: 1, vatRecoverableShare: 0, maxRevenueShare: 0.01},
  nonDeductible: {deductibleShare: 0, vatRecoverableShare: 0},
};

/** A map, because the ledger looks up a rule for every expense. */
const RULES_BY_CATEGORY = new Map(Object.entries(EXPENSE_RULES));

export function getExpenseRule(category: Category): ExpenseRule {
  return RULES_BY_CATEGORY.get(category) ?? GENERAL_RULE;
}

export type Expense = Pick<
  Transaction,
  | 'date'
  | 'amountCents'
  | 'vatCents'
  | 'category'
  | 'hasInvoice'
  | 'isForeignService'
  | 'depreciationRate'
>;

export interface ExpenseTreatment {
  /** Owed under both regimes. The other fields apply to regime ordinario only. */
  reverseChargeVatCents: number;
  recoverableVatCents: number;
  /** Includes the VAT that is not recoverable. */
  costCents: number;
  /** Null when the cost is deducted in the year of payment. */
  depreciationRate: number | null;
}

function getReverseChargeVat({isForeignService, amountCents, date}: Expense): number {
  return isForeignService
    ? multiplyCents(amountCents, getTaxParameters(getYear(date)).vat.standardRate)
    : 0;
}

function getDepreciationRate(
  expense: Expense,
  rule: ExpenseRule,
  costCents: number,
): number | null {
  if (rule.defaultDepreciationRate === undefined) {
    return null;
  }
  const {maxExpensedAssetCents} = getTaxParameters(getYear(expense.date));
  return Math.abs(costCents) > maxExpensedAssetCents
    ? (expense.depreciationRate ?? rule.defaultDepreciationRate)
    : null;
}

export function getExpenseTreatment(expense: Expense): ExpenseTreatment {
  const rule = getExpenseRule(expense.category);
  const reverseChargeVatCents = getReverseChargeVat(expense);
  const documentedVatCents = reverseChargeVatCents + (expense.hasInvoice ? expense.vatCents : 0);
  const recoverableVatCents = multiplyCents(documentedVatCents, rule.vatRecoverableShare);
  const costCents = expense.amountCents + reverseChargeVatCents - recoverableVatCents;
  const depreciationRate = getDepreciationRate(expense, rule, costCents);
  return {reverseChargeVatCents, recoverableVatCents, costCents, depreciationRate};
}
