import type {Locale} from '../locale';
import {formatDecimal, formatPlainAmount} from '../money/formatAmount';
import {parseAmount} from '../money/parseAmount';
import type {InvoiceLine} from './invoice';

/** A line as the editor holds it. The keys match `InvoiceLine`, and so do the error paths. */
export interface LineInput {
  description: string;
  qty: string;
  unitCents: string;
  vatRate: number;
}

const MINUS_PATTERN = /^\s*[-−–]/;

/** "1.250" can mean 1250 words or 1.25 kg. */
const AMBIGUOUS_QUANTITY_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parseQuantity(text: string): number | null {
  const numberText = text.trim().replace(',', '.');
  const isDecimal = /^(\d{1,12}\.?\d*|\.\d+)$/.test(numberText);
  return isDecimal && !AMBIGUOUS_QUANTITY_PATTERN.test(numberText) ? Number(numberText) : null;
}

function formatQuantity(quantity: number, locale: Locale): string {
  const text = formatDecimal(quantity, locale);
  return AMBIGUOUS_QUANTITY_PATTERN.test(text) ? `${text}0` : text;
}

function parseUnitCents(text: string): number | null {
  const parsed = parseAmount(text.replace(MINUS_PATTERN, ''));
  if (!parsed.isValid) {
    return null;
  }
  return MINUS_PATTERN.test(text) ? 0 - parsed.amountCents : parsed.amountCents;
}

/** A number that cannot be parsed becomes null, which a draft accepts and a send reports. */
export function parseLineInput(input: LineInput): InvoiceLine {
  return {...input, qty: parseQuantity(input.qty), unitCents: parseUnitCents(input.unitCents)};
}

export function formatLineInput(line: InvoiceLine, locale: Locale): LineInput {
  return {
    ...line,
    qty: line.qty === null ? '' : formatQuantity(line.qty, locale),
    unitCents: line.unitCents === null ? '' : formatPlainAmount(line.unitCents, locale),
  };
}
