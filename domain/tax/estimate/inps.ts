import {getMonth, getYear} from '../../dates/isoDate';
import {multiplyCents} from '../../money/cents';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import type {YearRules} from './yearRules';

const ARTCOM_SOURCE = citeRule('artigianiCommercianti');

/** Counts the months of activity from January through `lastMonth`. The start month is whole. */
export function countActiveMonths(
  {startDate, taxYear}: Pick<YearRules, 'startDate' | 'taxYear'>,
  lastMonth = 12,
): number {
  const monthsSinceStart =
    (taxYear - getYear(startDate)) * 12 + lastMonth - getMonth(startDate) + 1;
  return Math.max(0, Math.min(lastMonth, monthsSinceStart));
}

/** Returns the share of the year that falls within the months of the first-enrolment reduction. */
function getFirstEnrolmentShare({startDate, taxYear, parameters}: YearRules): number {
  const {firstEnrolmentYear, firstEnrolmentMonthCount} = parameters.inpsReductions;
  if (getYear(startDate) > firstEnrolmentYear || taxYear < firstEnrolmentYear) {
    return 0;
  }
  const enrolmentMonth = getYear(startDate) === firstEnrolmentYear ? getMonth(startDate) : 1;
  const usedMonthCount = (taxYear - firstEnrolmentYear) * 12 - (enrolmentMonth - 1);
  return Math.max(0, Math.min(12, firstEnrolmentMonthCount - usedMonthCount)) / 12;
}

function getReductionRate(rules: YearRules): number {
  const {rates} = rules.parameters.inpsReductions;
  switch (rules.settings.inpsReduction) {
    case 'forfettario35':
      return rules.regime === 'forfettario' ? rates.forfettario35 : 0;
    case 'firstEnrolment50':
      return rates.firstEnrolment50 * getFirstEnrolmentShare(rules);
    case 'pensioner50':
      return rates.pensioner50;
    case null:
      return 0;
  }
}

function applyArtcomRate(builder: CalculationBuilder, rules: YearRules): CalculationBuilder {
  const {artcomRate, commercianteExtraRate} = rules.parameters.inps;
  const {artcomCategory, inpsReduction} = rules.settings;
  const extraRate = artcomCategory === 'commerciante' ? commercianteExtraRate : 0;
  const fullRate = artcomRate + extraRate;
  // The 50% reductions leave the commercianti's extra rate whole.
  const reducibleRate = inpsReduction === 'forfettario35' ? fullRate : artcomRate;
  const rate = fullRate - reducibleRate * getReductionRate(rules);
  return rate < fullRate
    ? builder.multiplyBy('reducedContributionRate', rate, 'inpsReduction')
    : builder.multiplyBy('contributionRate', rate, 'artigianiCommercianti');
}

/** Zero under gestione separata. */
export function computeFixedInps(rules: YearRules): Calculation {
  const builder = new CalculationBuilder({year: rules.taxYear});
  if (rules.settings.inpsFund === 'separata') {
    return builder.build('fixedInps');
  }
  const {minimaleCents, maternityCents} = rules.parameters.inps;
  builder.addAmount('minimale', minimaleCents, ARTCOM_SOURCE);
  applyArtcomRate(builder, rules).addAmount('maternityContribution', maternityCents, ARTCOM_SOURCE);
  const count = countActiveMonths(rules);
  if (count < 12) {
    builder.multiplyBy('activeMonthShare', count / 12, 'artigianiCommercianti', {count});
  }
  return builder.build('fixedInps');
}

function startArtcomBase(rules: YearRules, income: Calculation): CalculationBuilder {
  return new CalculationBuilder({year: rules.taxYear})
    .startWith(income)
    .capAt('massimale', rules.parameters.inps.massimaleCents, 'artigianiCommercianti');
}

function computeUpperBandContribution(rules: YearRules, income: Calculation): Calculation {
  const {upperBandCents, upperBandExtraRate} = rules.parameters.inps;
  const rate = upperBandExtraRate * (1 - getReductionRate(rules));
  return startArtcomBase(rules, income)
    .subtractAmount('upperBandThreshold', upperBandCents, ARTCOM_SOURCE)
    .floorAtZero()
    .multiplyBy('contributionRate', rate, 'artigianiCommercianti')
    .build('upperBandContribution');
}

/** Returns the unrounded contribution on `income`, which the estimate and the acconti continue. */
export function startVariableInps(rules: YearRules, income: Calculation): CalculationBuilder {
  const {inps} = rules.parameters;
  const {inpsFund, hasOtherPensionCover} = rules.settings;
  if (inpsFund === 'separata') {
    const rate = hasOtherPensionCover ? inps.separataOtherCoverRate : inps.separataRate;
    return new CalculationBuilder({year: rules.taxYear})
      .startWith(income)
      .capAt('massimale', inps.massimaleCents, 'gestioneSeparata')
      .multiplyBy('contributionRate', rate, 'gestioneSeparata');
  }
  const minimaleCents = multiplyCents(inps.minimaleCents, countActiveMonths(rules) / 12);
  const builder = startArtcomBase(rules, income)
    .subtractAmount('minimale', minimaleCents, ARTCOM_SOURCE)
    .floorAtZero();
  return applyArtcomRate(builder, rules).addResult(computeUpperBandContribution(rules, income));
}
