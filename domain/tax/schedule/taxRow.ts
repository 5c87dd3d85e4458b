import type {Quarter} from '../../calendar/dueDates';
import type {RowKey} from '../../calendar/rowKey';
import {getQuarter, type IsoDate} from '../../dates/isoDate';
import type {Calculation, Rounding} from '../calculation/calculation';
import type {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {TaxContext} from '../taxContext';

/** One amount of the schedule. It may be zero, or negative for a credit. */
export interface ScheduledRow {
  key: RowKey;
  dueDate: IsoDate;
  amount: Calculation;
  /** True while the period behind the amount is still running. */
  isEstimate: boolean;
}

/** A scheduled row after the user's overrides, instalment plan and payments. */
export interface TaxRow extends ScheduledRow {
  id: string;
  /** The amount of the unsplit row before any override. */
  estimateCents: number;
  paidCents: number;
  /** What remains to pay, or of a credit to use, before credits are offset. */
  openCents: number;
  isClosed: boolean;
}

export function buildRow(
  {key, dueDate, isEstimate}: Omit<ScheduledRow, 'amount'>,
  builder: CalculationBuilder,
  rounding?: Rounding,
): ScheduledRow {
  const amount = builder.build('row', rounding);
  return {key, dueDate, isEstimate, amount: {...amount, params: {...amount.params, row: key}}};
}

export function isQuarterRunning(context: TaxContext, taxYear: number, quarter: Quarter): boolean {
  return taxYear === context.currentYear && quarter >= getQuarter(context.today);
}
