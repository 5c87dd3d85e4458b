import {getQuarterDueDate, QUARTERS} from '../../calendar/dueDates';
import {createRowKey} from '../../calendar/rowKey';
import {sumCents} from '../../money/cents';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import {computeFixedInps, countActiveMonths} from '../estimate/inps';
import type {YearRules} from '../estimate/yearRules';
import {buildRow, type ScheduledRow} from './taxRow';

/** Each quarter carries its active months. The last takes the rounding remainder. */
export function buildFixedInpsRows(rules: YearRules): ScheduledRow[] {
  const {taxYear} = rules;
  const fixedInps = computeFixedInps(rules);
  const rows: ScheduledRow[] = [];
  if (fixedInps.amountCents === 0) {
    return rows;
  }
  for (const quarter of QUARTERS) {
    const builder = new CalculationBuilder({year: taxYear, quarter}).addResult(fixedInps);
    if (quarter < 4) {
      const count = Math.min(3, countActiveMonths(rules, quarter * 3));
      const share = count / countActiveMonths(rules);
      builder.multiplyBy('activeMonthShare', share, 'artigianiCommercianti', {count});
    } else {
      const earlierCents = sumCents(rows, row => row.amount.amountCents);
      builder.subtractAmount('earlierInstalments', earlierCents, citeRule('artigianiCommercianti'));
    }
    const key = createRowKey(taxYear, 'inpsFixed', `q${quarter}`);
    const dueDate = getQuarterDueDate(taxYear, quarter);
    rows.push(buildRow({key, dueDate, isEstimate: false}, builder));
  }
  return rows;
}
