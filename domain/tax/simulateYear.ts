import * as z from 'zod';
import {buildCalendar} from '../calendar/buildCalendar';
import type {CalendarEntry} from '../calendar/calendarEntry';
import {buildPayment, type RowAmounts} from '../calendar/payments';
import {isReturnLevy} from '../calendar/rowKey';
import {buildDate, countDaysBetween, getYear} from '../dates/isoDate';
import {multiplyCents, roundToEuro} from '../money/cents';
import {optionalAmountInputSchema} from '../records/inputSchemas';
import type {Calculation} from './calculation/calculation';
import {CalculationBuilder} from './calculation/CalculationBuilder';
import type {TaxPosition} from './computeTaxPosition';
import type {YearEstimate} from './estimate/estimateYear';
import {getYearRules} from './estimate/yearRules';
import {computeSchedule} from './schedule/computeSchedule';
import {buildFixedInpsRows} from './schedule/fixedInpsRows';
import type {Settlement} from './schedule/saldoRows';
import {addDeadlines, type HypotheticalIncome, type TaxContext} from './taxContext';
import {summarizeYear, type YearSummary} from './yearSummary';

export interface YearSimulation {
  summary: YearSummary;
  estimate: YearEstimate;
  settlements: Settlement[];
  /** Next year's saldo and acconti deadlines. */
  nextYearEntries: CalendarEntry[];
  nextYearFixedInps: Calculation;
  nextYearTotal: Calculation;
}

export const simulationFormSchema = z.object({revenueCents: optionalAmountInputSchema});

/** Keeps one payment in early January from being projected as a weekly income. */
const MIN_ELAPSED_DAY_COUNT = 60;

/** Projects this year's total revenue from the pace so far. */
export function projectYearRevenue({context, currentYear: {year, revenue}}: TaxPosition): number {
  const {startDate} = context.profile;
  const firstDate = getYear(startDate) === year ? startDate : buildDate(year, 1, 1);
  const elapsedDayCount = countDaysBetween(firstDate, context.today) + 1;
  const remainingDayCount = countDaysBetween(context.today, buildDate(year, 12, 31));
  const revenueCents = Math.max(0, revenue.amountCents);
  const dailyCents = revenueCents / Math.max(MIN_ELAPSED_DAY_COUNT, elapsedDayCount);
  return roundToEuro(revenueCents + dailyCents * remainingDayCount);
}

/** Returns the totals worth simulating, without zeros or repeats. */
export function listRevenuePresets(position: TaxPosition) {
  const {revenue, revenueLimits} = position.currentYear;
  const presets = [
    {name: 'soFar', revenueCents: revenue.amountCents},
    {name: 'pace', revenueCents: projectYearRevenue(position)},
    {name: 'limit', revenueCents: revenueLimits?.limitCents ?? 0},
  ] as const;
  const amounts = presets.map(preset => preset.revenueCents);
  return presets.filter(
    ({revenueCents}, index) => revenueCents > 0 && amounts.indexOf(revenueCents) === index,
  );
}

function computeMissingIncome(
  position: TaxPosition,
  totalRevenueCents: number,
): HypotheticalIncome {
  const {year, revenue} = position.currentYear;
  const {withholding} = position.schedule.currentEstimate;
  const revenueCents = totalRevenueCents - revenue.amountCents;
  const withheldShare = revenue.amountCents > 0 ? withholding.amountCents / revenue.amountCents : 0;
  return {
    taxYear: year,
    revenueCents,
    withholdingCents: multiplyCents(revenueCents, withheldShare),
  };
}

/** Sums the quarters that fall due next year: this year's last, and next year's first three. */
function computeNextYearFixedInps(context: TaxContext): Calculation {
  const year = context.currentYear + 1;
  const rows = [year - 1, year]
    .flatMap(taxYear => buildFixedInpsRows(getYearRules(context, taxYear)))
    .filter(row => getYear(row.dueDate) === year);
  return new CalculationBuilder({year})
    .addResults(rows.map(row => row.amount))
    .build('fixedInpsDue');
}

/**
 * Returns this year as it would close with `totalRevenueCents`: every deadline of the year paid,
 * expenses as recorded, and ritenute at their share of the revenue so far. `amounts` replaces
 * what is paid on some rows.
 */
export function simulateYear(
  position: TaxPosition,
  totalRevenueCents: number,
  amounts: RowAmounts = {},
): YearSimulation {
  const {today, currentYear} = position.context;
  const yearEnd = buildDate(currentYear, 12, 31);
  const assumedPayments = position.calendar
    .filter(entry => entry.rows.length > 0 && entry.date <= yearEnd)
    .map(entry => buildPayment(position, entry, {paidDate: today, amounts}).payment);
  const context = {
    ...addDeadlines(position.context, assumedPayments),
    today: yearEnd,
    hypotheticalIncome: computeMissingIncome(position, totalRevenueCents),
  };
  const schedule = computeSchedule(context);
  const nextYearEntries = buildCalendar(context, schedule, 0).filter(
    ({date, rows}) =>
      date > yearEnd && rows.some(row => row.amount.amountCents > 0 && isReturnLevy(row.key.levy)),
  );
  const nextYearFixedInps = computeNextYearFixedInps(context);
  return {
    summary: summarizeYear(context, currentYear, schedule.currentEstimate),
    estimate: schedule.currentEstimate,
    settlements: schedule.settlements.filter(({taxYear}) => taxYear === currentYear),
    nextYearEntries,
    nextYearFixedInps,
    nextYearTotal: new CalculationBuilder({year: currentYear + 1})
      .addResults(nextYearEntries.map(entry => entry.total))
      .addResult(nextYearFixedInps)
      .build('yearPayments'),
  };
}
