import {getYear, type IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {sumCents} from '../money/cents';
import type {Calculation} from '../tax/calculation/calculation';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {computeSchedule} from '../tax/schedule/computeSchedule';
import {listInstalmentTerms, type InstalmentTerm} from '../tax/schedule/instalments';
import type {TaxRow} from '../tax/schedule/taxRow';
import {addDeadlines} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import {createDeadline} from './createDeadline';
import type {Deadline} from './deadline';
import {getSaldoDueDate} from './dueDates';
import {buildF24Rows, sumF24Rows} from './f24Rows';
import {isSplittable} from './rowKey';

export interface InstalmentPlan {
  /** Saving it splits the F24. Deleting `entry.instalmentPlan` joins it again. */
  record: Deadline;
  /** `total` includes the interest and is after credits. */
  instalments: (InstalmentTerm & {total: Calculation; interestCents: number})[];
  interestCents: number;
}

function listSplittableRows(rows: readonly TaxRow[], date: IsoDate): TaxRow[] {
  return rows.filter(row => isSplittable(row.key) && getYear(row.dueDate) === getYear(date));
}

/** Empty unless `entry` is the June F24 and none of its instalments is paid or overridden. */
export function listInstalmentCounts(
  {context, schedule}: TaxPosition,
  entry: CalendarEntry,
): number[] {
  const rows = listSplittableRows(schedule.rows, entry.date);
  const isLocked = rows.some(
    ({id, key, paidCents}) =>
      paidCents !== 0 ||
      (key.instalmentNumber !== null && context.deadlines.overrideCentsByRowId.has(id)),
  );
  const isSaldoEntry = entry.id === getSaldoDueDate(context, getYear(entry.date));
  if (!isSaldoEntry || isLocked || !entry.rows.some(row => isSplittable(row.key))) {
    return [];
  }
  const maxCount = listInstalmentTerms(entry.date).length;
  return Array.from({length: maxCount - 1}, (_, index) => index + 2);
}

export function buildInstalmentPlan(
  position: TaxPosition,
  entry: CalendarEntry,
  instalmentCount: number,
): InstalmentPlan {
  if (!listInstalmentCounts(position, entry).includes(instalmentCount)) {
    throw new AppError(
      'instalmentsUnavailable',
      `entry ${entry.id} does not allow instalmentCount ${instalmentCount}`,
    );
  }
  const {date} = entry;
  const id = `instalments-${getYear(date)}`;
  const record = createDeadline(position.context, {
    id,
    kind: 'instalmentPlan',
    date,
    instalmentCount,
  });
  const context = addDeadlines(position.context, [record]);
  const schedule = computeSchedule(context);
  const instalments = listInstalmentTerms(date)
    .slice(0, instalmentCount)
    .map(term => {
      const debits = listSplittableRows(schedule.rows, date).filter(
        row => row.dueDate === term.dueDate && row.openCents > 0,
      );
      return {
        ...term,
        total: sumF24Rows(buildF24Rows(context, schedule, debits), term.dueDate),
        interestCents: sumCents(debits, row => (row.key.isInterest ? row.openCents : 0)),
      };
    });
  return {record, instalments, interestCents: sumCents(instalments, item => item.interestCents)};
}
