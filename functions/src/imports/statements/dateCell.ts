import {addDays, buildDate, type IsoDate} from '../../../../domain/dates/isoDate';
import {getRomeDate} from '../../../../domain/dates/romeTime';
import type {DateOrder} from '../../../../domain/imports/statement';
import type {Cell} from './grid';
import type {Readings} from './inferNotation';

type DateReadings = Readings<DateOrder, IsoDate>;

const MONTH_PATTERNS = [
  /^(gen|jan)/,
  /^feb/,
  /^mar/,
  /^apr/,
  /^(mag|may)/,
  /^(giu|jun)/,
  /^(lug|jul)/,
  /^(ago|aug)/,
  /^(set|sep)/,
  /^(ott|oct)/,
  /^nov/,
  /^(dic|dec)/,
];

const TIME_PATTERN =
  /(?:t|,? )(\d{1,2})[:.](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d{2}:?\d{2})?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN =
  /^(?:[a-zì]+,? )??(\d{1,2}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4}|\d{2})$/;

const MAX_TEXT_LENGTH = 50;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const EXCEL_EPOCH = '1899-12-30';
/** Serial numbers from 40000 to 59999 cover the years 2009 to 2064. */
const EXCEL_SERIAL_PATTERN = /^[45]\d{4}([.,]\d+)?$/;

/** `monthText` is a number, or an Italian or English name. */
function buildValidDate(yearText = '', monthText = '', dayText = ''): IsoDate | null {
  const year = Number(yearText.padStart(4, '20'));
  const month = Number(monthText) || MONTH_PATTERNS.findIndex(name => name.test(monthText)) + 1;
  const day = Number(dayText);
  const isInMonth = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return isInMonth && year >= MIN_YEAR && year <= MAX_YEAR ? buildDate(year, month, day) : null;
}

function readCalendarDate(text: string): DateReadings {
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    const date = addDays(EXCEL_EPOCH, Number.parseInt(text, 10));
    return {dayFirst: date, monthFirst: date};
  }
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    const date = buildValidDate(year, month, day);
    return {dayFirst: date, monthFirst: date};
  }
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  return {
    dayFirst: buildValidDate(year, second, first),
    monthFirst: buildValidDate(year, first, second),
  };
}

/** Returns the time as `HH:mm` with its UTC offset, or null for a local time. */
function getZonedTime(timeMatch: RegExpExecArray, isUtc: boolean): string | null {
  const [, hourText, minute, meridiem, zone = isUtc ? 'utc' : null] = timeMatch;
  if (zone === null) {
    return null;
  }
  const afternoonHours = meridiem === 'pm' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute}${/\d/.test(zone) ? zone : 'Z'}`;
}

function convertToRomeDate(date: IsoDate | null, zonedTime: string): IsoDate | null {
  const epochMs = date === null ? NaN : Date.parse(`${date}T${zonedTime}`);
  return Number.isNaN(epochMs) ? null : getRomeDate(epochMs);
}

/** Reads `cell` as a date in Rome. `isUtc` applies to a time that states no zone of its own. */
export function readDateCell(cell: Cell, isUtc = false): DateReadings {
  const text = String(cell).slice(0, MAX_TEXT_LENGTH).toLowerCase();
  const timeMatch = TIME_PATTERN.exec(text);
  const readings = readCalendarDate(text.slice(0, timeMatch?.index));
  const zonedTime = timeMatch && getZonedTime(timeMatch, isUtc);
  if (!zonedTime) {
    return readings;
  }
  return {
    dayFirst: convertToRomeDate(readings.dayFirst, zonedTime),
    monthFirst: convertToRomeDate(readings.monthFirst, zonedTime),
  };
}

export function isDateCell(cell: Cell): boolean {
  const {dayFirst, monthFirst} = readDateCell(cell);
  return dayFirst !== null || monthFirst !== null;
}
