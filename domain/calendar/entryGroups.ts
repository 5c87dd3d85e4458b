import {
  countDaysBetween,
  getIsoMonth,
  getMonthEnd,
  getYear,
  type IsoDate,
  type IsoMonth,
} from '../dates/isoDate';
import {groupBy} from '../lists/groupBy';
import {listPendingEntries, type CalendarEntry} from './calendarEntry';

/** The entries under one heading of the calendar. */
export interface EntryGroup {
  kind: 'overdue' | 'upcoming' | 'past' | 'day' | 'month' | 'later';
  /** The year, month or date that the heading names. */
  period: string;
  entries: CalendarEntry[];
}

/** What the month view shows. A `date` narrows it to one day. */
export interface MonthSelection {
  month: IsoMonth;
  date: IsoDate | null;
}

const MAX_LATER_COUNT = 3;

const DUE_SOON_DAY_COUNT = 90;

function groupByYear(kind: EntryGroup['kind'], entries: CalendarEntry[]): EntryGroup[] {
  const groups = groupBy(entries, ({date}) => String(getYear(date)));
  return [...groups].map(([period, yearEntries]) => ({kind, period, entries: yearEntries}));
}

function listUpcomingEntries(calendar: readonly CalendarEntry[], today: IsoDate) {
  return listPendingEntries(calendar, today).filter(entry => entry.date >= today);
}

export function listOverdueEntries(calendar: readonly CalendarEntry[]): CalendarEntry[] {
  return calendar.filter(entry => entry.state === 'overdue');
}

function isDueSoon(date: IsoDate, today: IsoDate): boolean {
  return date >= today && countDaysBetween(today, date) <= DUE_SOON_DAY_COUNT;
}

/** True when the number of days to or since the due date matters to the user. */
export function hasCountdown({date, state}: CalendarEntry, today: IsoDate): boolean {
  return state === 'overdue' || (state !== 'paid' && isDueSoon(date, today));
}

/** Returns the month of the next deadline if that is due soon, and otherwise the current month. */
export function getInitialMonth(calendar: readonly CalendarEntry[], today: IsoDate): IsoMonth {
  const nextEntry = listUpcomingEntries(calendar, today).find(({date}) => isDueSoon(date, today));
  return getIsoMonth(nextEntry?.date ?? today);
}

/** Returns overdue entries, then coming ones by year, then the rest by year, newest first. */
export function groupAllEntries(calendar: readonly CalendarEntry[], today: IsoDate): EntryGroup[] {
  const pendingEntries = listPendingEntries(calendar, today);
  const pastEntries = calendar.filter(entry => !pendingEntries.includes(entry)).reverse();
  const groups: EntryGroup[] = [
    {kind: 'overdue', period: today, entries: listOverdueEntries(calendar)},
    ...groupByYear('upcoming', listUpcomingEntries(calendar, today)),
    ...groupByYear('past', pastEntries),
  ];
  return groups.filter(group => group.entries.length > 0);
}

/** Returns the selected month or day, even if it is empty, and then the next few deadlines. */
export function groupSelectedEntries(
  calendar: readonly CalendarEntry[],
  today: IsoDate,
  {month, date}: MonthSelection,
): EntryGroup[] {
  const period = date ?? month;
  const endDate = date ?? getMonthEnd(month);
  const entries = calendar.filter(entry => entry.date.startsWith(period));
  const groups: EntryGroup[] = [{kind: date ? 'day' : 'month', period, entries}];
  const laterEntries = listUpcomingEntries(calendar, today).filter(entry => entry.date > endDate);
  if (laterEntries.length > 0) {
    groups.push({kind: 'later', period: endDate, entries: laterEntries.slice(0, MAX_LATER_COUNT)});
  }
  return groups;
}
