import Papa from 'papaparse';
import {formatDate} from '../../../../domain/dates/formatDate';
import type {IsoDate} from '../../../../domain/dates/isoDate';
import {formatPlainAmount} from '../../../../domain/money/formatAmount';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** A cell that a spreadsheet would evaluate. A plain negative number is not one. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** Each key is a header, and each function returns that column's cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | null | undefined>;

/** Builds a file for Excel with Italian settings: semicolons, decimal commas and no formulas. */
export function buildCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  const cellGetters = Object.values(columns);
  const table = [
    Object.keys(columns),
    ...rows.map(row => cellGetters.map(getCell => getCell(row) ?? '')),
  ];
  const text = Papa.unparse(table, {delimiter: ';', escapeFormulae: FORMULA_PATTERN});
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

export function formatAmountCell(amountCents: number): string {
  return formatPlainAmount(amountCents, 'it');
}

export function formatDateCell(date: IsoDate | null): string | null {
  return date && formatDate(date, 'it', 'numeric');
}

/** Excel would turn a bare "1/2026" into a date. */
export function formatInvoiceNumberCell(invoiceNumber: string | null | undefined): string | null {
  return invoiceNumber ? `n. ${invoiceNumber}` : null;
}

export function formatBooleanCell(value: boolean): string {
  return value ? 'Sì' : 'No';
}
