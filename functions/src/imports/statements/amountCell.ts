import type {DecimalSeparator} from '../../../../domain/imports/statement';
import {MAX_AMOUNT_CENTS, roundHalfUp} from '../../../../domain/money/cents';
import {extractCurrency} from './currency';
import type {Cell} from './grid';
import type {Readings} from './inferNotation';

interface AmountCell {
  text: string;
  /** Signed cents. An empty cell reads as 0. */
  readings: Readings<DecimalSeparator, number>;
  currency: string | null;
}

/** Each captures the integer and decimal digits. Some Intesa exports group digits with U+FFFD. */
const NUMBER_PATTERNS = {
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’\ufffd]\d{3})+)(?:,(\d+))?$/,
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’\ufffd]\d{3})+)(?:\.(\d+))?$/,
};

/** A leading minus, a trailing minus or accounting parentheses. */
const NEGATIVE_PATTERN = /^[-−–](.*)$|^(.*)[-−–]$|^\((.*)\)$/;

function convertToCents(amount: number): number | null {
  const amountCents = roundHalfUp(amount * 100);
  return Math.abs(amountCents) <= MAX_AMOUNT_CENTS ? amountCents : null;
}

function parseCents(text: string, separator: DecimalSeparator): number | null {
  const isNegative = NEGATIVE_PATTERN.test(text);
  const digits = isNegative ? text.replace(NEGATIVE_PATTERN, '$1$2$3') : text.replace(/^\+/, '');
  const match = NUMBER_PATTERNS[separator].exec(digits.trim());
  if (!match) {
    return null;
  }
  const [, integerPart = '', decimalPart = '0'] = match;
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`);
  return convertToCents(isNegative ? -magnitude : magnitude);
}

export function readAmountCell(cell: Cell): AmountCell {
  if (typeof cell === 'number') {
    const amountCents = convertToCents(cell);
    return {text: String(cell), readings: {comma: amountCents, point: amountCents}, currency: null};
  }
  const {currency, remainder} = extractCurrency(cell);
  const readings = {comma: parseCents(remainder, 'comma'), point: parseCents(remainder, 'point')};
  return {text: cell, readings, currency};
}

export function isNegativeCell(cell: Cell): boolean {
  const {comma, point} = readAmountCell(cell).readings;
  return (comma ?? point ?? 0) < 0;
}
