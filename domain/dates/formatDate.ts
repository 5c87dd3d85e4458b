import 'dayjs/locale/it';
import type {Locale} from '../locale';
import {toDayjs, type IsoDate, type IsoMonth} from './isoDate';
import {getRomeOffsetMs} from './romeTime';

const DATE_FORMATS = {
  long: 'D MMMM YYYY',
  medium: 'D MMM YYYY',
  numeric: 'DD/MM/YYYY',
  dayMonth: 'D MMMM',
  weekdayDayMonth: 'dddd D MMMM',
  weekdayLong: 'dddd D MMMM YYYY',
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  day: 'D',
};

export type DateFormat = keyof typeof DATE_FORMATS;

/** Italian month and weekday names are lower case, as they are inside a sentence. */
export function formatDate(
  date: IsoDate | IsoMonth,
  locale: Locale,
  format: DateFormat = 'long',
): string {
  return toDayjs(date).locale(locale).format(DATE_FORMATS[format]);
}

/** Formats an ISO 8601 timestamp in Rome time, as in "14 Oct, 17:02". */
export function formatTimestamp(timestamp: string, locale: Locale): string {
  const epochMs = Date.parse(timestamp);
  return toDayjs(epochMs + getRomeOffsetMs(epochMs))
    .locale(locale)
    .format('D MMM, HH:mm');
}
