import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date as `YYYY-MM-DD`. Such strings sort and compare chronologically. */
export type IsoDate = string;

/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns midnight UTC of `date`, so that arithmetic ignores the device's time zone. */
export function toDayjs(date: IsoDate | number): dayjs.Dayjs {
  return dayjs.utc(date);
}

export function toIsoDate(date: dayjs.Dayjs): IsoDate {
  return date.format(ISO_DATE_FORMAT);
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toIsoDate(toDayjs(text)) === text;
}

/** `month` is 1 to 12. The result is not validated. */
export function buildDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function getYear(date: IsoDate | IsoMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
export function getMonth(date: IsoDate | IsoMonth): number {
  return Number(date.slice(5, 7));
}

/** Returns 1 to 4. */
export function getQuarter(date: IsoDate): number {
  return Math.ceil(getMonth(date) / 3);
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthEnd(date: IsoDate | IsoMonth): IsoDate {
  return toIsoDate(toDayjs(date).endOf('month'));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toDayjs(date).add(dayCount, 'day'));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(toDayjs(date).add(monthCount, 'month'));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayjs(endDate).diff(toDayjs(startDate), 'day');
}

/** Includes both `firstYear` and `lastYear`. */
export function listYears(firstYear: number, lastYear: number): number[] {
  return Array.from({length: lastYear - firstYear + 1}, (_, index) => firstYear + index);
}
