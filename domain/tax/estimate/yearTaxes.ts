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

function omitAddizionali(incomeTax: Calculation, year: number): YearTaxes {
  return {
    incomeTax,
    regionalTax: new CalculationBuilder({year}).build('regionalTax'),
    municipalTax: new CalculationBuilder({year}).build('municipalTax'),
  };
}

export function computeYearTaxes(
  context: TaxContext,
  rules: YearRules,
  income: Calculation,
  inpsPaid: Calculation,
): YearTaxes & {withholding: Calculation} {
  const year = rules.taxYear;
  const declaredCents = getPriorYearFigures(context, year)?.taxCents ?? null;
  if (declaredCents !== null) {
    const declaredTax = new CalculationBuilder({year})
      .addAmount('enteredAmount', declaredCents, {kind: 'openingFigures'})
      .build('declaredTax', 'euro');
    // The declared tax is already net of ritenute.
    const noWithholding = new CalculationBuilder({year}).build('withholding');
    return {...omitAddizionali(declaredTax, year), withholding: noWithholding};
  }

  const withholding = computeWithholding(context, year);
  const base = new CalculationBuilder({year})
    .startWith(income)
    .subtractResult(inpsPaid)
    .floorAtZero();
  if (rules.regime === 'ordinario') {
    return {...computeOrdinarioTaxes(rules, income, base.build('taxBase')), withholding};
  }
  applySubstituteRate(base.showSubtotal('taxBase'), context, rules);
  return {...omitAddizionali(base.build('substituteTax', 'euro'), year), withholding};
}
