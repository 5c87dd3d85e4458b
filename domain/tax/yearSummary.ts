import {buildDate, getIsoMonth, getMonth, getYear, type IsoMonth} from '../dates/isoDate';
import {multiplyCents} from '../money/cents';
import type {Regime} from '../taxProfile/taxProfile';
import type {Calculation} from './calculation/calculation';
import {CalculationBuilder} from './calculation/CalculationBuilder';
import type {YearEstimate} from './estimate/estimateYear';
import {countActiveMonths} from './estimate/inps';
import {computeRevenue} from './estimate/revenue';
import {computeRevenueLimits, type RevenueLimits} from './estimate/revenueLimits';
import {getYearRules} from './estimate/yearRules';
import {getYearTotals, sumLedger} from './ledger';
import type {TaxContext} from './taxContext';

export interface MonthSummary {
  month: IsoMonth;
  revenueCents: number;
  /** Net of `recoverableVatCents`. */
  expenseCents: number;
  recoverableVatCents: number;
}

export interface YearSummary {
  year: number;
  regime: Regime;
  /** Net of VAT. */
  revenue: Calculation;
  /** Net of recoverable VAT. */
  expenses: Calculation;
  /** Null for a year before the first estimate, as is `estimate`. `netIncome` is then before tax. */
  taxAndInps: Calculation | null;
  estimate: YearEstimate | null;
  netIncome: Calculation;
  /** Twelve months of recorded transactions. Opening figures belong to no month. */
  months: MonthSummary[];
  /** Null unless the profile has regime forfettario in that year. */
  revenueLimits: RevenueLimits | null;
}

function computeExpenses(context: TaxContext, year: number, regime: Regime): Calculation {
  const {ledger, openingRemainders} = context;
  const source = {kind: 'transactions', filter: {type: 'expense', year}} as const;
  const recoverableVatCents =
    regime === 'ordinario' ? sumLedger(ledger, 'recoverableVatCents', {year}) : 0;
  const openingCents = openingRemainders.get(year)?.expenseCents ?? 0;
  return new CalculationBuilder({year})
    .addAmount('recordedExpenses', sumLedger(ledger, 'grossExpenseCents', {year}), source)
    .subtractAmount('recoverableVat', recoverableVatCents, source)
    .addAmount('openingRemainder', openingCents, {kind: 'openingFigures'})
    .build('expenses');
}

/** Counts the running year's fixed contribution only through the current month. */
function computeAccruedTaxAndInps(context: TaxContext, estimate: YearEstimate): Calculation {
  const {taxYear, taxAndInps, fixedInps} = estimate;
  if (taxYear < context.currentYear || fixedInps.amountCents === 0) {
    return taxAndInps;
  }
  const accruedShare =
    countActiveMonths(estimate, getMonth(context.today)) / countActiveMonths(estimate);
  const laterCents = fixedInps.amountCents - multiplyCents(fixedInps.amountCents, accruedShare);
  return new CalculationBuilder({year: taxYear})
    .addResult(taxAndInps)
    .subtractAmount('fixedInpsOfLaterMonths', laterCents, {
      kind: 'calculation',
      calculation: fixedInps,
    })
    .build('accruedTaxAndInps');
}

function listMonths({ledger}: TaxContext, year: number, regime: Regime): MonthSummary[] {
  return getYearTotals(ledger, year).months.map((totals, index) => {
    const recoverableVatCents = regime === 'ordinario' ? totals.recoverableVatCents : 0;
    return {
      month: getIsoMonth(buildDate(year, index + 1, 1)),
      revenueCents: totals.revenueCents,
      expenseCents: totals.grossExpenseCents - recoverableVatCents,
      recoverableVatCents,
    };
  });
}

/** Returns the last month of the year that has income or expenses. */
export function findLatestActiveMonth({months}: YearSummary): MonthSummary | undefined {
  return months.filter(month => month.revenueCents !== 0 || month.expenseCents !== 0).pop();
}

/** Built on request, because a position holds twelve months for every year. */
export function explainMonth({
  month,
  revenueCents,
  expenseCents,
  recoverableVatCents,
}: MonthSummary) {
  const params = {year: getYear(month), month};
  const incomeSource = {kind: 'transactions', filter: {type: 'income', month}} as const;
  const expenseSource = {kind: 'transactions', filter: {type: 'expense', month}} as const;
  return {
    revenue: new CalculationBuilder(params)
      .addAmount('recordedRevenue', revenueCents, incomeSource)
      .build('revenue'),
    expenses: new CalculationBuilder(params)
      .addAmount('recordedExpenses', expenseCents + recoverableVatCents, expenseSource)
      .subtractAmount('recoverableVat', recoverableVatCents, expenseSource)
      .build('expenses'),
  };
}

export function summarizeYear(
  context: TaxContext,
  year: number,
  estimate: YearEstimate | null,
): YearSummary {
  const {regime} = estimate ?? getYearRules(context, year);
  const revenue = computeRevenue(context, year);
  const expenses = computeExpenses(context, year, regime);
  const taxAndInps = estimate && computeAccruedTaxAndInps(context, estimate);
  const netIncome = new CalculationBuilder({year}).startWith(revenue).subtractResult(expenses);
  if (taxAndInps) {
    netIncome.subtractResult(taxAndInps);
  }
  return {
    year,
    regime,
    revenue,
    expenses,
    taxAndInps,
    estimate,
    netIncome: netIncome.build('netIncome'),
    months: listMonths(context, year, regime),
    revenueLimits:
      estimate?.settings.regime === 'forfettario' ? computeRevenueLimits(context, year) : null,
  };
}

/** Summarizes each finished year that has an estimate or a record, newest first. */
export function summarizeFinishedYears(
  context: TaxContext,
  estimates: readonly YearEstimate[],
): YearSummary[] {
  const estimatesByYear = new Map(estimates.map(estimate => [estimate.taxYear, estimate]));
  return [...new Set([...estimatesByYear.keys(), ...context.ledger.years.keys()])]
    .filter(year => year < context.currentYear)
    .sort((left, right) => right - left)
    .map(year => summarizeYear(context, year, estimatesByYear.get(year) ?? null));
}
