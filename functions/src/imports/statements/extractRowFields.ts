import {normalizeText} from '../../../../domain/imports/normalizeText';
import {isNegativeCell, readAmountCell} from './amountCell';
import {AMOUNT_ROLES, type Column} from './columns';
import {extractCurrency} from './currency';
import {isDateCell, readDateCell} from './dateCell';
import type {Cell, GridRow} from './grid';
import type {Table} from './tables';
import {
  BOOKED_STATUS_PATTERN,
  CREDIT_DIRECTION_PATTERN,
  DEBIT_DIRECTION_PATTERN,
  REFUND_TYPE_PATTERN,
  type ColumnRole,
} from './vocabulary';

/** A row's cells by meaning, before the file's date order and decimal separator are known. */
export type RowFields = ReturnType<typeof extractFields>;

function readDirection(cell: Cell): 'credit' | 'debit' | 'unknown' {
  const text = normalizeText(String(cell));
  if (cell === '+' || CREDIT_DIRECTION_PATTERN.test(text)) {
    return 'credit';
  }
  return cell === '-' || DEBIT_DIRECTION_PATTERN.test(text) ? 'debit' : 'unknown';
}

/** Drops the columns whose content contradicts their title: "Valuta" also means value date. */
function confirmColumns({columns, rows}: Table): Column[] {
  const listCells = ({index}: Column) => rows.map(({cells}) => cells[index] ?? '');
  const hasRole = (role: ColumnRole) => columns.some(column => column.role === role);
  const hasSignedAmounts = columns.some(
    column => column.role === 'amount' && listCells(column).some(isNegativeCell),
  );
  return columns.filter(column => {
    switch (column.role) {
      case 'amount':
        return !(hasRole('credit') && hasRole('debit'));
      case 'currency':
        return !listCells(column).some(isDateCell);
      case 'direction':
        return (
          !hasSignedAmounts && listCells(column).some(cell => readDirection(cell) !== 'unknown')
        );
      default:
        return true;
    }
  });
}

/** An unquoted delimiter inside a value shifts the later cells beyond the last title. */
function hasExtraCells({cells}: GridRow, headerCells: Cell[]): boolean {
  if (headerCells.length === 0 || cells.length <= headerCells.length) {
    return false;
  }
  const isFilled = (cell: Cell) => cell !== '';
  return cells.findLastIndex(isFilled) > headerCells.findLastIndex(isFilled);
}

function extractFields(row: GridRow, {columns, headerCells, isPending, accountCurrency}: Table) {
  const findColumn = (role: ColumnRole) => columns.find(column => column.role === role);
  const getCell = (column?: Column) => (column ? (row.cells[column.index] ?? '') : '');
  const getText = (role: ColumnRole) => String(getCell(findColumn(role)));
  const getAmount = (role: ColumnRole) => readAmountCell(getCell(findColumn(role)));

  const amounts = {
    amount: getAmount('amount'),
    credit: getAmount('credit'),
    debit: getAmount('debit'),
    fee: getAmount('fee'),
  };
  const statedCurrencies = [
    ...Object.values(amounts).map(({currency}) => currency),
    columns.find(({role}) => AMOUNT_ROLES.includes(role))?.currency,
    extractCurrency(getText('currency')).currency ?? getText('currency'),
    accountCurrency,
  ];
  const descriptions = columns.filter(({role}) => role === 'description').map(getCell);
  return {
    row,
    date: {
      text: getText('date'),
      readings: readDateCell(getText('date'), findColumn('date')?.isUtc),
    },
    amounts,
    direction: findColumn('direction') ? readDirection(getText('direction')) : null,
    currency: statedCurrencies.find(Boolean) ?? 'EUR',
    payer: getText('payer') || getText('counterparty'),
    payee: getText('payee') || getText('counterparty'),
    // A "Causale" column may hold nothing but the bank's numeric code.
    description: [...new Set(descriptions)].filter(cell => /\D/.test(String(cell))).join(' · '),
    isBooked: !isPending && BOOKED_STATUS_PATTERN.test(normalizeText(getText('status'))),
    hasExtraCells: hasExtraCells(row, headerCells),
  };
}

export function extractRowFields(table: Table): RowFields[] {
  const confirmedTable = {...table, columns: confirmColumns(table)};
  const typeColumn = table.columns.find(({role}) => role === 'direction');
  return table.rows.map(row => {
    const fields = extractFields(row, confirmedTable);
    const type = typeColumn ? normalizeText(String(row.cells[typeColumn.index] ?? '')) : '';
    return REFUND_TYPE_PATTERN.test(type)
      ? {...fields, description: [fields.description, type].filter(Boolean).join(' · ')}
      : fields;
  });
}
