import {getVatAccontoDueDate, QUARTERS} from '../../calendar/dueDates';
import {createRowKey} from '../../calendar/rowKey';
import {sumCents} from '../../money/cents';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {YearRules} from '../estimate/yearRules';
import {getPriorYearFigures, type TaxContext} from '../taxContext';
import {resolveRow} from './resolveRow';
import {buildRow, type ScheduledRow, type TaxRow} from './taxRow';
import {settleVatQuarter, type VatQuarter} from './vatQuarter';

/** `earlierQuarters` ends with the fourth quarter of the year before `rules.taxYear`. */
export function buildVatAccontoRow(
  {taxYear, regime, parameters}: YearRules,
  earlierQuarters: readonly VatQuarter[],
): ScheduledRow {
  const lastQuarter = earlierQuarters[earlierQuarters.length - 1];
  const builder = new CalculationBuilder({year: taxYear});
  if (regime === 'ordinario' && lastQuarter?.levy === 'vat') {
    builder
      .startWith(lastQuarter.balance)
      .floorAtZero()
      .multiplyBy('accontoShare', parameters.vat.accontoShare, 'vatAcconto')
      .dropUpTo('belowMinimum', parameters.vat.maxExemptAccontoCents, 'vatAcconto');
  }
  const key = createRowKey(taxYear, 'vat', 'acconto1');
  return buildRow({key, dueDate: getVatAccontoDueDate(taxYear), isEstimate: false}, builder);
}

/** Settles every quarter of `years` in order, since each can carry an amount into the next. */
export function computeVatSchedule(context: TaxContext, years: readonly YearRules[]) {
  const quarters: VatQuarter[] = [];
  const rows: TaxRow[] = [];
  let carriedInCents = 0;
  for (const [index, rules] of years.entries()) {
    const levy = rules.regime === 'ordinario' ? 'vat' : 'reverseChargeVat';
    const isLastOrdinarioYear = levy === 'vat' && years[index + 1]?.regime === 'forfettario';
    const accontoRows = resolveRow(context, buildVatAccontoRow(rules, quarters));
    rows.push(...accontoRows);
    const accontoCents =
      getPriorYearFigures(context, rules.taxYear)?.vatAccontoPaidCents ??
      sumCents(accontoRows, row => row.paidCents + row.openCents);
    for (const quarter of QUARTERS) {
      const settled = settleVatQuarter(context, {
        rules,
        quarter,
        levy,
        carriedInCents,
        accontoCents: quarter === 4 ? accontoCents : 0,
        isLastSettlement: quarter === 4 && isLastOrdinarioYear,
      });
      quarters.push(settled);
      rows.push(...settled.rows);
      carriedInCents = settled.carriedForwardCents;
    }
  }
  return {quarters, rows};
}
