import {getSaldoDueDate, getSecondAccontoDueDate} from '../../calendar/dueDates';
import {createRowKey, getRowId, type ReturnLevy} from '../../calendar/rowKey';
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

function getFirstTaxShare({settings, parameters: {taxAcconti}}: YearRules): number {
  return settings.hasIsa ? taxAcconti.firstShareWithIsa : taxAcconti.firstShare;
}

function startFirstTaxAcconto(rules: YearRules, base: YearEstimate): CalculationBuilder {
  return startTaxAccontoBase(rules, base)
    .multiplyBy('accontoShare', getFirstTaxShare(rules), 'taxAcconti')
    .dropUpTo('singleAcconto', rules.parameters.taxAcconti.maxDeferredFirstCents, 'taxAcconti');
}

function startSecondTaxAcconto(rules: YearRules, base: YearEstimate): CalculationBuilder {
  const firstCents = startFirstTaxAcconto(rules, base).getRunningCents();
  const builder = startTaxAccontoBase(rules, base);
  return builder.subtractAmount('firstAcconto', firstCents, citeRule('taxAcconti'));
}

/** Both acconti share one base, so an accountant's first acconto determines the second. */
function deriveSecondAcconto(
  context: TaxContext,
  rules: YearRules,
  levy: 'incomeTax' | 'inps',
): CalculationBuilder | null {
  const year = rules.taxYear;
  const firstRowId = getRowId(createRowKey(year, levy, 'acconto1'));
  const firstCents = context.deadlines.overrideCentsByRowId.get(firstRowId) ?? 0;
  if (firstCents <= 0) {
    return null;
  }
  const builder = new CalculationBuilder({year}).addAmount('accountantFirstAcconto', firstCents, {
    kind: 'deadline',
    entryId: getSaldoDueDate(context, year),
  });
  const firstShare = getFirstTaxShare(rules);
  return levy === 'inps'
    ? builder
    : builder.multiplyBy('secondAccontoRatio', (1 - firstShare) / firstShare, 'taxAcconti');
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
    acconto1: getSaldoDueDate(context, taxYear),
    acconto2: getSecondAccontoDueDate(taxYear),
  };
  const describeRow = (levy: ReturnLevy, paymentKind: keyof typeof dueDates) => ({
    key: createRowKey(taxYear, levy, paymentKind),
    dueDate: dueDates[paymentKind],
    isEstimate: base.taxYear === context.currentYear,
  });

  const firstTax = startFirstTaxAcconto(rules, base);
  const secondTax =
    deriveSecondAcconto(context, rules, 'incomeTax') ?? startSecondTaxAcconto(rules, base);
  const municipalTax = new CalculationBuilder({year: taxYear})
    .startWith(base.municipalTax)
    .multiplyBy('accontoShare', addizionali.municipalAccontoShare, 'addizionali');
  const firstInps = startVariableInps(rules, base.income);
  firstInps.multiplyBy('accontoShare', inps.accontoShares[rules.settings.inpsFund], 'inpsAcconti');
  const secondInps = deriveSecondAcconto(context, rules, 'inps') ?? firstInps;

  return [
    buildRow(describeRow('incomeTax', 'acconto1'), firstTax),
    buildRow(describeRow('incomeTax', 'acconto2'), secondTax),
    buildRow(describeRow('municipalTax', 'acconto1'), municipalTax, 'euro'),
    buildRow(describeRow('inps', 'acconto1'), firstInps),
    buildRow(describeRow('inps', 'acconto2'), secondInps),
  ];
}
