import {normalizeText} from '../../../../domain/imports/normalizeText';
import type {ColumnMapping} from '../../../../domain/imports/statement';
import {extractCurrency} from './currency';
import type {Cell} from './grid';
import {COLUMN_TITLES, type ColumnRole} from './vocabulary';

export interface Column {
  role: ColumnRole;
  index: number;
  /** The currency that the title states, as in "Importo (EUR)". */
  currency: string | null;
  isUtc: boolean;
}

const COLUMN_ROLES = Object.keys(COLUMN_TITLES) as ColumnRole[];

export const AMOUNT_ROLES: ColumnRole[] = ['amount', 'credit', 'debit'];

function parseTitle(cell: Cell = '') {
  const {currency, remainder} = extractCurrency(String(cell));
  const words = normalizeText(remainder).split(' ');
  const key = words.filter(word => word !== 'utc').join('');
  // UniCredit titles its amount column with nothing but the currency.
  return {key: key === '' && currency ? 'amount' : key, currency, isUtc: words.includes('utc')};
}

/** Returns the columns with a known title. Those of one role are in order of precedence. */
export function recognizeColumns(headerCells: Cell[]): Column[] {
  const titles = headerCells.map((cell, index) => ({...parseTitle(cell), index}));
  return COLUMN_ROLES.flatMap(role =>
    COLUMN_TITLES[role]
      .map(knownTitle => knownTitle.replaceAll(' ', ''))
      .flatMap(knownKey => titles.filter(({key}) => key === knownKey))
      .map(({index, currency, isUtc}) => ({role, index, currency, isUtc})),
  );
}

export function isHeaderRow(cells: Cell[]): boolean {
  // No title starts with a digit, which rules out a data row cheaply.
  if (cells.some(cell => /^\d/.test(String(cell)))) {
    return false;
  }
  const roles = recognizeColumns(cells).map(({role}) => role);
  const hasAmounts =
    roles.includes('amount') || (roles.includes('credit') && roles.includes('debit'));
  return roles.includes('date') && hasAmounts;
}

/** Builds the columns that the user chose. Recognised currency and status columns still apply. */
export function mapColumns(headerCells: Cell[], mapping: ColumnMapping): Column[] {
  const indexByRole: Partial<Record<ColumnRole, number | null>> = mapping;
  const mappedColumns = COLUMN_ROLES.flatMap(role => {
    const index = indexByRole[role] ?? null;
    if (index === null) {
      return [];
    }
    const {currency, isUtc} = parseTitle(headerCells[index]);
    return [{role, index, currency, isUtc}];
  });
  const recognizedColumns = recognizeColumns(headerCells).filter(
    ({role}) => role === 'currency' || role === 'status',
  );
  return [...mappedColumns, ...recognizedColumns];
}
