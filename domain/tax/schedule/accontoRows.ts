import {getSaldoDueDate, getSecondAccontoDueDate} from '../../calendar/dueDates';
import {createRowKey, type ReturnLevy} from '../../calendar/rowKey';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import type {YearEstimate} from '../estimate/estimateYear';
import {startVariableInps} from '../estimate/inps';
import {getYearRules, type YearRules} from '../estimate/yearRules';
import type {TaxContext} from '../taxContext';
import {buildRow, type ScheduledRow} from './taxRow';

/** The base excludes the addizionali. */
function startTaxAccontoBase(rules: YearRules, base: YearEstimate): CalculationBuilder {
  return new CalculationBuilder({year: rules.taxYear})
    .startWith(base.incomeTax)
    .subtractResult(base.withholding)
    .floorAtZero()
    .dropUpTo('belowMinimum', rules.parameters.taxAcconti.maxExemptCents, 'taxAcconti');
}

function startFirstTaxAcconto(rules: YearRules, base: YearEstimate): CalculationBuilder {
  const {firstShare, firstShareWithIsa, maxDeferredFirstCents} = rules.parameters.taxAcconti;
  const share = rules.settings.hasIsa ? firstShareWithIsa : firstShare;
  return startTaxAccontoBase(rules, base)
    .multiplyBy('accontoShare', share, 'taxAcconti')
    .dropUpTo('singleAcconto', maxDeferredFirstCents, 'taxAcconti');
}

/** Returns the acconti of `taxYear` by the metodo storico, on the figures of `base`. */
export function buildAccontoRows(
  context: TaxContext,
  taxYear: number,
  base: YearEstimate,
): ScheduledRow[] {
  const rules = getYearRules(context, taxYear);
  const {addizionali, inps} = rules.parameters;
  const dueDates = {
    acconto1: getSaldoDueDate(context.profile, taxYear),
    acconto2: getSecondAccontoDueDate(taxYear),
  };
  const describeRow = (levy: ReturnLevy, paymentKind: keyof typeof dueDates) => ({
    key: createRowKey(taxYear, levy, paymentKind),
    dueDate: dueDates[paymentKind],
    isEstimate: base.taxYear === context.currentYear,
  });

  const firstTax = startFirstTaxAcconto(rules, base);
  const secondTax = startTaxAccontoBase(rules, base);
  secondTax.subtractAmount('firstAcconto', firstTax.getRunningCents(), citeRule('taxAcconti'));
  const municipalTax = new CalculationBuilder({year: taxYear})
    .startWith(base.municipalTax)
    .multiplyBy('accontoShare', addizionali.municipalAccontoShare, 'addizionali');
  const eachInps = startVariableInps(rules, base.income);
  eachInps.multiplyBy('accontoShare', inps.accontoShares[rules.settings.inpsFund], 'inpsAcconti');

  return [
    buildRow(describeRow('incomeTax', 'acconto1'), firstTax),
    buildRow(describeRow('incomeTax', 'acconto2'), secondTax),
    buildRow(describeRow('municipalTax', 'acconto1'), municipalTax, 'euro'),
    buildRow(describeRow('inps', 'acconto1'), eachInps),
    buildRow(describeRow('inps', 'acconto2'), eachInps),
  ];
}
