import {sumCents} from '../../../../domain/money/cents';
import {classifyLabel, type LabelKind} from './amountLabels';
import type {Row} from './groupRows';

export interface AmountRow {
  kind: LabelKind | null;
  /** The rightmost amount of the row. Negative for a discount. */
  amountCents: number | null;
  hasLabel: boolean;
}

/** Excludes percentages, dates and three-decimal unit prices. */
const AMOUNT_PATTERN =
  /-?(?<!\d[.,]?)(?:\d{1,3}[.,']\d{3}|\d{1,6}) ?[.,] ?\d ?\d(?!\d|[.,/:-]\d| ?%)/g;
const OTHER_CURRENCY_PATTERN = /CHF|GBP|USD|\$|\bL\.\s*\d+\.\d{3}/;
/** A quantity such as `2 x`, or a unit such as `€/L`, directly before the amount. */
const UNIT_PRICE_LABEL_PATTERN = /(?:\d ?x|\/ ?(?:l|lt|litro|kg))\W*$/i;
const SEGMENT_SEPARATOR = '\t';

/** Replaces the letters that recognition confuses with 0 and 1 inside numbers. */
export function restoreDigits(text: string): string {
  return text.replace(/(?<![A-Za-z])[\dOoIl][\dOoIl.,:/-]{2,}(?![A-Za-z])/g, token =>
    /\d/.test(token) ? token.replace(/[Oo]/g, '0').replace(/[Il]/g, '1') : token,
  );
}

/** Separates the boxes, except where the detector has split one amount at its decimal separator. */
function joinSegments({boxes}: Row): string {
  return boxes
    .map(box => restoreDigits(box.text))
    .join(SEGMENT_SEPARATOR)
    .replace(/(?<=\d)\t?([.,])\t?(?=\d\d$)/, '$1');
}

export function parseAmountRow(row: Row): AmountRow {
  const text = joinSegments(row);
  const matches = [...text.matchAll(AMOUNT_PATTERN)];
  const lastMatch = matches.at(-1);
  const label = text.slice(0, lastMatch?.index).replace(AMOUNT_PATTERN, SEGMENT_SEPARATOR);
  if (OTHER_CURRENCY_PATTERN.test(text) || UNIT_PRICE_LABEL_PATTERN.test(label)) {
    return {kind: 'ignored', amountCents: null, hasLabel: true};
  }
  const segments = label.split(/[\t/]| - /).filter(segment => /[A-Za-z]/.test(segment));
  return {
    kind: classifyLabel(segments),
    amountCents: lastMatch ? Number(lastMatch[0].replace(/[^\d-]/g, '')) : null,
    hasLabel: /[A-Za-z]{3}/.test(label.replace(/EURO?/i, '')),
  };
}

export function listAmounts(rows: readonly (AmountRow | undefined)[]): number[] {
  return rows.map(row => row?.amountCents ?? 0).filter(amountCents => amountCents !== 0);
}

export function sumAmounts(rows: readonly AmountRow[]): number {
  return sumCents(rows, row => row.amountCents ?? 0);
}
