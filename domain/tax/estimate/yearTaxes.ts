import {getLastStartupYear} from '../../taxProfile/settingsOptions';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import {getPriorYearFigures, type TaxContext} from '../taxContext';
import {computeOrdinarioTaxes, type YearTaxes} from './irpef';
import {computeWithholding} from './revenue';
import type {YearRules} from './yearRules';

function applySubstituteRate(
  builder: CalculationBuilder,
  {profile}: TaxContext,
  {taxYear, parameters}: YearRules,
): CalculationBuilder {
  const {standardRate, startupRate} = parameters.forfettario;
  const lastYear = getLastStartupYear(profile.startDate);
  return profile.isStartupRateEligible && taxYear <= lastYear
    ? builder.multiplyBy('startupRate', startupRate, 'substituteTax', {lastYear})
    : builder.multiplyBy('standardRate', standardRate, 'substituteTax');
}

function estimateTaxes(
  context: TaxContext,
  rules: YearRules,
  income: Calculation,
  inpsPaid: Calculation,
): YearTaxes {
  const year = rules.taxYear;
  const base = new CalculationBuilder({year})
    .startWith(income)
    .subtractResult(inpsPaid)
    .floorAtZero();
  if (rules.regime === 'ordinario') {
    return computeOrdinarioTaxes(rules, income, base.build('taxBase'));
  }
  applySubstituteRate(base.showSubtotal('taxBase'), context, rules);
  return {
    incomeTax: base.build('substituteTax', 'euro'),
    regionalTax: new CalculationBuilder({year}).build('regionalTax'),
    municipalTax: new CalculationBuilder({year}).build('municipalTax'),
  };
}

/** A declared prior-year tax replaces the income tax only. The addizionali remain estimates. */
export function computeYearTaxes(
  context: TaxContext,
  rules: YearRules,
  income: Calculation,
  inpsPaid: Calculation,
): YearTaxes & {withholding: Calculation} {
  const year = rules.taxYear;
  const taxes = estimateTaxes(context, rules, income, inpsPaid);
  const declaredCents = getPriorYearFigures(context, year)?.taxCents ?? null;
  if (declaredCents === null) {
    return {...taxes, withholding: computeWithholding(context, year)};
  }
  const incomeTax = new CalculationBuilder({year})
    .addAmount('enteredAmount', declaredCents, {kind: 'openingFigures'})
    .build('declaredTax', 'euro');
  // The declared tax is already net of ritenute.
  return {...taxes, incomeTax, withholding: new CalculationBuilder({year}).build('withholding')};
}
