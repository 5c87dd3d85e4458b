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

function parseQuantity(text: string): number | null {
  const numberText = text.trim().replace(',', '.');
  return /^(\d{1,12}\.?\d*|\.\d+)$/.test(numberText) ? Number(numberText) : null;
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
    qty: line.qty === null ? '' : formatDecimal(line.qty, locale),
    unitCents: line.unitCents === null ? '' : formatPlainAmount(line.unitCents, locale),
  };
}
