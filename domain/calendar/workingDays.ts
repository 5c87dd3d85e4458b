import {addDays, buildDate, getMonth, getYear, toDayjs, type IsoDate} from '../dates/isoDate';

const FIXED_HOLIDAYS = [
  '01-01',
  '01-06',
  '04-25',
  '05-01',
  '06-02',
  '08-15',
  '11-01',
  '12-08',
  '12-25',
  '12-26',
];

/** L. 151/2025. */
const SAN_FRANCESCO = {monthDay: '10-04', firstYear: 2026};

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

/** Gauss's Easter algorithm, with the constants for 1900 to 2099. */
export function getEasterMonday(year: number): IsoDate {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const correction = fullMoonOffset >= 28 && sundayOffset === 6 ? -7 : 0;
  return addDays(buildDate(year, 3, 23), fullMoonOffset + sundayOffset + correction);
}

export function isWorkingDay(date: IsoDate): boolean {
  const weekday = toDayjs(date).day();
  const year = getYear(date);
  const monthDay = date.slice(5);
  const isHoliday =
    FIXED_HOLIDAYS.includes(monthDay) ||
    (monthDay === SAN_FRANCESCO.monthDay && year >= SAN_FRANCESCO.firstYear) ||
    (weekday === MONDAY && date === getEasterMonday(year));
  return weekday !== SATURDAY && weekday !== SUNDAY && !isHoliday;
}

function findDueDate(statutoryDate: IsoDate): IsoDate {
  const recessEndDate = buildDate(getYear(statutoryDate), 8, 20);
  const isInRecess = getMonth(statutoryDate) === 8 && statutoryDate < recessEndDate;
  let date = isInRecess ? recessEndDate : statutoryDate;
  while (!isWorkingDay(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Every position asks for the same few dozen dates, and dayjs is slow. */
const dueDateCache = new Map<IsoDate, IsoDate>();

/** Moves a statutory date from 1–20 August to 20 August, then past weekends and holidays. */
export function postponeDueDate(statutoryDate: IsoDate): IsoDate {
  const dueDate = dueDateCache.get(statutoryDate) ?? findDueDate(statutoryDate);
  dueDateCache.set(statutoryDate, dueDate);
  return dueDate;
}
