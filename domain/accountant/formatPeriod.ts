import {formatDate} from '../dates/formatDate';
import {getYear} from '../dates/isoDate';
import type {Locale} from '../locale';
import type {Period} from './period';

/** Returns "1 Jul – 30 Sep 2026". The start has a year only when the two years differ. */
export function formatPeriod({periodFrom, periodTo}: Period, locale: Locale): string {
  const start =
    getYear(periodFrom) === getYear(periodTo)
      ? `${formatDate(periodFrom, locale, 'day')} ${formatDate(periodFrom, locale, 'shortMonth')}`
      : formatDate(periodFrom, locale, 'medium');
  return `${start} – ${formatDate(periodTo, locale, 'medium')}`;
}
