import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate, formatTimestamp, type DateFormat} from '../../domain/dates/formatDate';
import type {IsoDate} from '../../domain/dates/isoDate';
import type {Locale} from '../../domain/locale';
import {
  formatAmount,
  formatPercent,
  formatPlainAmount,
  type AmountFormat,
} from '../../domain/money/formatAmount';

/** The formatters of `domain/`, bound to the interface language. */
export function useFormatters() {
  const locale = useTranslation().i18n.language as Locale;
  return useMemo(
    () => ({
      locale,
      formatAmount: (amountCents: number, format?: AmountFormat) =>
        formatAmount(amountCents, locale, format),
      formatWholeEuros: (amountCents: number) =>
        formatAmount(amountCents, locale, {precision: 'euro'}),
      /** Returns the initial text of an amount field. */
      formatAmountInput: (amountCents: number | null | undefined) =>
        typeof amountCents === 'number'
          ? formatPlainAmount(amountCents, locale).replace(/[.,]00$/, '')
          : '',
      formatPercent: (rate: number) => formatPercent(rate, locale),
      /** Returns the initial text of a percentage field. */
      formatPercentInput: (rate: number) => formatPercent(rate, locale).replace('%', ''),
      formatDate: (date: IsoDate, format?: DateFormat) => formatDate(date, locale, format),
      formatTimestamp: (timestamp: string) => formatTimestamp(timestamp, locale),
    }),
    [locale],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
