import type {Locale} from '../locale';
import {assertCents, roundToEuro} from './cents';

// Formatting avoids Intl because its output differs between Hermes on iOS, Hermes on Android and V8.
const SEPARATORS = {en: {group: ',', decimal: '.'}, it: {group: '.', decimal: ','}};

export interface AmountFormat {
  /** `euro` rounds to a whole euro and omits the decimals. Default: `cent`. */
  precision?: 'cent' | 'euro';
  hasPlusSign?: boolean;
}

/** Returns "10,000" in English and "10.000" in Italian. */
export function formatCount(count: number, locale: Locale): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[locale].group);
}

/** Splits a formatted amount before its decimal separator, for two font sizes. */
export function formatAmountParts(
  amountCents: number,
  locale: Locale,
  {precision = 'cent', hasPlusSign = false}: AmountFormat = {},
): {major: string; minor: string} {
  assertCents(amountCents);
  const roundedCents = precision === 'euro' ? roundToEuro(amountCents) : amountCents;
  const digits = String(Math.abs(roundedCents)).padStart(3, '0');
  const {decimal} = SEPARATORS[locale];
  const integerPart = formatCount(Number(digits.slice(0, -2)), locale);
  const decimalPart = precision === 'euro' ? '' : decimal + digits.slice(-2);
  const plusSign = hasPlusSign && roundedCents > 0 ? '+' : '';
  const sign = roundedCents < 0 ? '−' : plusSign;
  return locale === 'en'
    ? {major: `${sign}€${integerPart}`, minor: decimalPart}
    : {major: `${sign}${integerPart}`, minor: `${decimalPart}\u00a0€`};
}

/** Returns "€1,234.56" in English and "1.234,56 €" in Italian. */
export function formatAmount(amountCents: number, locale: Locale, format?: AmountFormat): string {
  const {major, minor} = formatAmountParts(amountCents, locale, format);
  return major + minor;
}

/** Returns "1234.56" or "1234,56", without symbol or grouping, for inputs, files and copying. */
export function formatPlainAmount(amountCents: number, locale: Locale): string {
  assertCents(amountCents);
  return (amountCents / 100).toFixed(2).replace('.', SEPARATORS[locale].decimal);
}

/** Formats a quantity with up to eight decimals and no trailing zeros. */
export function formatDecimal(value: number, locale: Locale): string {
  return value
    .toFixed(8)
    .replace(/\.?0+$/, '')
    .replace('.', SEPARATORS[locale].decimal);
}

/** Returns "26.07%" for a `rate` of 0.2607. */
export function formatPercent(rate: number, locale: Locale): string {
  return `${formatDecimal(Number((rate * 100).toFixed(4)), locale)}%`;
}
