import type {Calculation, CalculationSection} from '../calculation/calculation';
import {CalculationBuilder, roundResultToEuro} from '../calculation/CalculationBuilder';
import type {TaxContext} from '../taxContext';
import {computeDeductibleCosts} from './deductibleCosts';
import {computeFixedInps, startVariableInps} from './inps';
import {computeInpsPaid} from './inpsPaid';
import type {YearTaxes} from './irpef';
import {computeRevenue} from './revenue';
import {getYearRules, type YearRules} from './yearRules';
import {computeYearTaxes} from './yearTaxes';

export interface YearEstimate extends YearRules, YearTaxes {
  /** The base of INPS, and of the tax before the INPS deduction. */
  income: Calculation;
  inpsPaid: Calculation;
  withholding: Calculation;
  variableInps: Calculation;
  fixedInps: Calculation;
  /** Includes the addizionali and is before ritenute. */
  taxCents: number;
  /** Includes the whole year's fixed contribution. */
  inpsCents: number;
  taxAndInps: Calculation;
}

function computeIncome(context: TaxContext, {taxYear, regime, settings}: YearRules): Calculation {
  const revenue = roundResultToEuro(computeRevenue(context, taxYear));
  const builder = new CalculationBuilder({year: taxYear}).startWith(revenue);
  if (regime === 'forfettario') {
    builder.multiplyBy('coefficient', settings.coefficient, 'coefficient');
  } else {
    builder.subtractResult(computeDeductibleCosts(context, taxYear, revenue.amountCents));
  }
  return builder.floorAtZero().build('income', 'euro');
}

/** Estimates one year's tax and INPS on the figures so far. */
export function estimateYear(context: TaxContext, taxYear: number): YearEstimate {
  const rules = getYearRules(context, taxYear);
  const income = computeIncome(context, rules);

  const inpsLabel = rules.settings.inpsFund === 'separata' ? 'inps' : 'variableInps';
  const variableInps = startVariableInps(rules, income).build(inpsLabel, 'euro');
  const fixedInps = computeFixedInps(rules);
  const inpsCents = variableInps.amountCents + fixedInps.amountCents;

  const inpsPaid = computeInpsPaid(context, taxYear, inpsCents);
  const taxes = computeYearTaxes(context, rules, income, inpsPaid);
  const total = new CalculationBuilder({year: taxYear})
    .startWith(taxes.incomeTax)
    .addResults([taxes.regionalTax, taxes.municipalTax, fixedInps, variableInps])
    .build('taxAndInps');
  const sections: CalculationSection[] = [
    {heading: null, calculation: income},
    {heading: 'tax', calculation: taxes.incomeTax},
    {heading: 'pension', calculation: variableInps},
  ];
  return {
    ...rules,
    ...taxes,
    income,
    inpsPaid,
    variableInps,
    fixedInps,
    taxCents: total.amountCents - inpsCents,
    inpsCents,
    taxAndInps: {...total, sections},
  };
}
