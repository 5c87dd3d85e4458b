import type {Deadline} from '../../calendar/deadline';
import {createRowKey} from '../../calendar/rowKey';
import {getYear} from '../../dates/isoDate';
import {compareText} from '../../lists/ordering';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import {estimateYear, type YearEstimate} from '../estimate/estimateYear';
import {listFinishedYears, type TaxContext} from '../taxContext';
import {buildAccontoRows} from './accontoRows';
import {buildBolloRows} from './bolloRows';
import {allocateCredits, type Offset} from './credits';
import {buildFixedInpsRows} from './fixedInpsRows';
import {resolveRow} from './resolveRow';
import {buildSaldoRow, listSettlements, type Settlement} from './saldoRows';
import {buildRow, type ScheduledRow, type TaxRow} from './taxRow';
import type {VatQuarter} from './vatQuarter';
import {computeVatSchedule} from './vatSchedule';

export interface Schedule {
  /** In ascending order of year. The last is `currentEstimate`. */
  estimates: YearEstimate[];
  currentEstimate: YearEstimate;
  settlements: Settlement[];
  vatQuarters: VatQuarter[];
  /** In order of due date, then tax year. Zero and closed rows are included. */
  rows: TaxRow[];
  offsets: Offset[];
}

function buildCustomRow({id, date, title, amountCents}: Deadline): ScheduledRow {
  const key = {...createRowKey(getYear(date), 'custom', 'saldo'), customId: id};
  const builder = new CalculationBuilder({title: title ?? ''});
  builder.addAmount('enteredAmount', amountCents ?? 0, {kind: 'deadline', entryId: id});
  return buildRow({key, dueDate: date, isEstimate: false}, builder);
}

function compareRows(left: TaxRow, right: TaxRow): number {
  return compareText(left.dueDate, right.dueDate) || left.key.taxYear - right.key.taxYear;
}

export function computeSchedule(context: TaxContext): Schedule {
  const resolveRows = (rows: ScheduledRow[]) => rows.flatMap(row => resolveRow(context, row));
  const currentEstimate = estimateYear(context, context.currentYear);
  const estimates = [
    ...listFinishedYears(context).map(year => estimateYear(context, year)),
    currentEstimate,
  ];
  const accontoRows = resolveRows(
    estimates.flatMap(estimate => buildAccontoRows(context, estimate.taxYear + 1, estimate)),
  );
  const settlements = estimates.flatMap(estimate =>
    listSettlements(context, estimate, accontoRows),
  );
  const vat = computeVatSchedule(context, estimates);
  const rows = [
    ...resolveRows(settlements.map(settlement => buildSaldoRow(context, settlement))),
    ...accontoRows,
    ...resolveRows(estimates.flatMap(buildFixedInpsRows)),
    ...vat.rows,
    ...resolveRows(estimates.flatMap(({taxYear}) => buildBolloRows(context, taxYear))),
    ...resolveRows(context.deadlines.customDeadlines.map(buildCustomRow)),
  ].sort(compareRows);
  // A user-added deadline may not be payable by F24, so no credit offsets it.
  const offsets = allocateCredits(rows.filter(row => row.key.levy !== 'custom'));
  return {estimates, currentEstimate, settlements, vatQuarters: vat.quarters, rows, offsets};
}
