import {getYear, type IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {sumCents} from '../money/cents';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {computeSchedule} from '../tax/schedule/computeSchedule';
import {sumOffsets} from '../tax/schedule/credits';
import {listInstalmentTerms, type InstalmentTerm} from '../tax/schedule/instalments';
import type {TaxRow} from '../tax/schedule/taxRow';
import {addDeadlines} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import {createDeadline} from './createDeadline';
import type {Deadline} from './deadline';
import {getSaldoDueDate} from './dueDates';
import {isSplittable} from './rowKey';

export interface InstalmentPlan {
  /** Saving it splits the F24. Deleting `entry.instalmentPlan` joins it again. */
  record: Deadline;
  /** `amountCents` includes the interest and is after credits. */
  instalments: (InstalmentTerm & {amountCents: number; interestCents: number})[];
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
  const isSaldoEntry = entry.id === getSaldoDueDate(context.profile, getYear(entry.date));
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
  const {rows, offsets} = computeSchedule(addDeadlines(position.context, [record]));
  const instalments = listInstalmentTerms(date)
    .slice(0, instalmentCount)
    .map(term => {
      const debits = listSplittableRows(rows, date).filter(
        row => row.dueDate === term.dueDate && row.openCents > 0,
      );
      const creditCents = sumOffsets(offsets.filter(offset => debits.includes(offset.debit)));
      return {
        ...term,
        amountCents: sumCents(debits, row => row.openCents) - creditCents,
        interestCents: sumCents(debits, row => (row.key.isInterest ? row.openCents : 0)),
      };
    });
  return {record, instalments, interestCents: sumCents(instalments, item => item.interestCents)};
}
