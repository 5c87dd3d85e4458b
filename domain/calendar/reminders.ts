import {addDays} from '../dates/isoDate';
import {getRomeDate, getRomeEpochMs} from '../dates/romeTime';
import {listPendingEntries, type CalendarEntry} from './calendarEntry';

export interface DeadlineReminder {
  id: string;
  entry: CalendarEntry;
  daysBefore: number;
  triggerAtMs: number;
}

const DAYS_BEFORE = [30, 7, 1];

const ROME_HOUR = 9;

/** Returns the future reminders of the pending deadlines, soonest first. */
export function planReminders(
  calendar: readonly CalendarEntry[],
  nowMs: number,
): DeadlineReminder[] {
  return listPendingEntries(calendar, getRomeDate(nowMs))
    .flatMap(entry =>
      DAYS_BEFORE.map(daysBefore => ({
        id: `${entry.id}-${daysBefore}`,
        entry,
        daysBefore,
        triggerAtMs: getRomeEpochMs(addDays(entry.date, -daysBefore), ROME_HOUR),
      })),
    )
    .filter(reminder => reminder.triggerAtMs > nowMs)
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs);
}
