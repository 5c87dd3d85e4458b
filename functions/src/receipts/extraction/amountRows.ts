import {sumCents} from '../../../../domain/money/cents';
import {getWeightedMedian} from '../geometry';
import {classifyLabel, type LabelKind} from './amountLabels';
import type {Row} from './groupRows';

export interface AmountRow {
  kind: LabelKind | null;
  /** The rightmost amount of the row. Negative for a discount. */
  amountCents: number | null;
  hasLabel: boolean;
  /** True if the row names the euro. */
  hasCurrency: boolean;
  /** True if its figures are printed taller than the text around them. */
  isTall: boolean;
}

/** Excludes percentages, dates and three-decimal unit prices. */
const AMOUNT_PATTERN =
  /-?(?<!\d[.,]?)(?:\d{1,3}[.,']\d{3}|\d{1,6}) ?[.,] ?\d ?\d(?!\d|[.,/:-]\d| ?%)/g;
const OTHER_CURRENCY_PATTERN = /CHF|GBP|USD|\$|\bL\.\s*\d+\.\d{3}/;
/** A quantity such as `2 x`, or a unit such as `€/L`, directly before the amount. */
const UNIT_PRICE_LABEL_PATTERN = /(?:\d ?x|\/ ?(?:l|lt|litro|kg))\W*$/i;
/** A time such as `18.25` resembles an amount, but follows a date or `ORA`. */
const TIME_LABEL_PATTERN = /(?:\d[-/.]\d\d[-/.]\d{2,4}|\bOR[AE]|\bh)\W*$/i;
const DISCOUNT_PATTERN = /^\W*SCONTO|\d-$/i;
const SEGMENT_SEPARATOR = '\t';
const MIN_TALL_HEIGHT_RATIO = 1.3;
const NEARBY_ROW_COUNT = 5;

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

export function parseAmountRow(row: Row): Omit<AmountRow, 'isTall'> {
  const text = joinSegments(row);
  const lastMatch = [...text.matchAll(AMOUNT_PATTERN)].at(-1);
  const label = text.slice(0, lastMatch?.index).replace(AMOUNT_PATTERN, SEGMENT_SEPARATOR);
  const isTime = TIME_LABEL_PATTERN.test(label) && lastMatch?.[0].includes('.');
  if (isTime || OTHER_CURRENCY_PATTERN.test(text) || UNIT_PRICE_LABEL_PATTERN.test(label)) {
    return {kind: 'ignored', amountCents: null, hasLabel: true, hasCurrency: false};
  }
  const segments = label.split(/[\t/]| - /).filter(segment => /[A-Za-z]/.test(segment));
  const amountCents = lastMatch ? Number(lastMatch[0].replace(/[^\d-]/g, '')) : null;
  return {
    kind: classifyLabel(segments),
    amountCents: amountCents && DISCOUNT_PATTERN.test(text) ? -Math.abs(amountCents) : amountCents,
    hasLabel: /[A-Za-z]{3}/.test(label.replace(/EURO?/i, '')),
    hasCurrency: /EURO?(?![A-Z])/i.test(text),
  };
}

/** Perspective changes the print size along the receipt, so only `nearbyRows` are compared. */
function hasTallFigures({boxes}: Row, nearbyRows: readonly Row[]): boolean {
  const nearbyBoxes = nearbyRows.flatMap(row => row.boxes);
  const height = boxes.findLast(box => /\d/.test(box.text))?.height ?? 0;
  return height >= getWeightedMedian(nearbyBoxes, box => box.height) * MIN_TALL_HEIGHT_RATIO;
}

export function parseAmountRows(rows: readonly Row[]): AmountRow[] {
  return rows.map((row, index) => {
    const nearbyRows = rows.filter(
      (_, otherIndex) => Math.abs(otherIndex - index) <= NEARBY_ROW_COUNT,
    );
    return {...parseAmountRow(row), isTall: hasTallFigures(row, nearbyRows)};
  });
}

export function listAmounts(rows: readonly (AmountRow | undefined)[]): number[] {
  return rows.map(row => row?.amountCents ?? 0).filter(amountCents => amountCents !== 0);
}

export function sumAmounts(rows: readonly AmountRow[]): number {
  return sumCents(rows, row => row.amountCents ?? 0);
}

export function sumPayments(rows: readonly AmountRow[]): number {
  // A footer can repeat a payment, and some printers show the change as a negative amount.
  const getCents = (kind: LabelKind) =>
    Math.abs(listAmounts(rows.filter(row => row.kind === kind))[0] ?? 0);
  return getCents('cash') + getCents('card') + getCents('uncollected') - getCents('change');
}

export function isTotal({kind}: AmountRow): boolean {
  return kind === 'grandTotal' || kind === 'total' || kind === 'price';
}
