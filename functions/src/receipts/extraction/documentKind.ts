import type {Row} from './groupRows';
import {matchesKeyword} from './keywords';

const REVERSAL_KEYWORDS = [
  ...['EMESSO PER ANNULLAMENTO', 'EMESSO PER ANNULLO', 'DOCUMENTO DI ANNULLO'],
  ...['EMESSO PER RESO', 'EMESSO PER RESO MERCE', 'DOCUMENTO DI RESO'],
  // Narrow paper continues the reason on the next row.
  'EMESSO PER',
];

const FOREIGN_CURRENCY_HEADING_PATTERN = /^\D*\b(?:CHF|GBP|USD)\W*$/;
const FOREIGN_CURRENCY_PATTERN = /\b(?:CHF|GBP|USD)\b/;
/** A documento commerciale is always in euros. */
const EURO_PATTERN = /EUR|COMMERCIALE|COMPLESSIVO/i;

/** True for a document that cancels or refunds a sale, although its total is positive. */
export function isReversal(rows: readonly Row[]): boolean {
  return rows.some(row => matchesKeyword(row.text, REVERSAL_KEYWORDS));
}

/** True if another currency heads the amount column, or is the only one that the receipt names. */
export function hasForeignCurrency(rows: readonly Row[]): boolean {
  const hasMatch = (pattern: RegExp) => rows.some(row => pattern.test(row.text));
  return (
    hasMatch(FOREIGN_CURRENCY_HEADING_PATTERN) ||
    (hasMatch(FOREIGN_CURRENCY_PATTERN) && !hasMatch(EURO_PATTERN))
  );
}
