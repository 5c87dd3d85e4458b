import {normalizeText} from '../../../../domain/imports/normalizeText';
import type {ColumnMapping, StatementQuestion} from '../../../../domain/imports/statement';
import {isHeaderRow, mapColumns, recognizeColumns, type Column} from './columns';
import {extractCurrency} from './currency';
import {isDateCell} from './dateCell';
import {getRowText, MAX_PREAMBLE_ROW_COUNT, type Cell, type Grid} from './grid';
import {CURRENCY_LABEL_PATTERN, PENDING_TITLE_PATTERN} from './vocabulary';

/** A header and the rows below it. */
export interface Table {
  headerCells: Cell[];
  columns: Column[];
  rows: Grid;
  isPending: boolean;
  /** The currency that the preamble states. */
  accountCurrency: string | null;
}

/** A table's title is within this many rows above its header. */
const TITLE_ROW_COUNT = 3;
const EXAMPLE_ROW_COUNT = 3;
const MAX_MAPPED_COLUMN_COUNT = 50;

function findAccountCurrency(preamble: Grid): string | null {
  const currencies = preamble
    .map(getRowText)
    .filter(text => CURRENCY_LABEL_PATTERN.test(normalizeText(text)))
    // The Italian "all'" would read as ALL, the Albanian lek.
    .map(text => extractCurrency(text.replace(/\ball\b/gi, '')).currency);
  return currencies.find(currency => currency !== null) ?? null;
}

/** Splits `grid` at each recognized header. Returns no table if there is none. */
export function findTables(grid: Grid): Table[] {
  const headers = grid.flatMap(({cells}, index) => (isHeaderRow(cells) ? [{cells, index}] : []));
  const accountCurrency = findAccountCurrency(grid.slice(0, headers[0]?.index ?? 0));
  return headers.map(({cells, index}, tableIndex) => {
    const titleRows = grid.slice(Math.max(0, index - TITLE_ROW_COUNT), index);
    const titles = titleRows.flatMap(row => row.cells).map(cell => normalizeText(String(cell)));
    return {
      headerCells: cells,
      columns: recognizeColumns(cells),
      rows: grid.slice(index + 1, headers[tableIndex + 1]?.index),
      isPending: titles.some(title => PENDING_TITLE_PATTERN.test(title)),
      accountCurrency,
    };
  });
}

function countFilledCells(cells: Cell[]): number {
  return cells.filter(cell => cell !== '').length;
}

/** Without known titles, the header is the text-only preamble row with the most filled cells. */
function splitAtUnknownHeader(grid: Grid) {
  const titleCounts = grid
    .slice(0, Math.min(MAX_PREAMBLE_ROW_COUNT, grid.length - 1))
    .map(({cells}) => {
      const hasValue = cells.some(cell => isDateCell(cell) || /^[-+]?\d/.test(String(cell)));
      return hasValue ? 0 : countFilledCells(cells);
    });
  const headerIndex = titleCounts.indexOf(Math.max(2, ...titleCounts));
  return {
    preamble: grid.slice(0, Math.max(0, headerIndex)),
    headerCells: grid[headerIndex]?.cells ?? [],
    rows: grid.slice(headerIndex + 1),
  };
}

export function buildMappedTable(grid: Grid, mapping: ColumnMapping): Table {
  const {preamble, headerCells, rows} = splitAtUnknownHeader(grid);
  return {
    headerCells,
    columns: mapColumns(headerCells, mapping),
    rows,
    isPending: false,
    accountCurrency: findAccountCurrency(preamble),
  };
}

export function buildMappingQuestion(grid: Grid): StatementQuestion {
  const {headerCells, rows} = splitAtUnknownHeader(grid);
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT).map(({cells}) => cells);
  const columnCount = Math.max(headerCells.length, ...exampleRows.map(cells => cells.length));
  return {
    topic: 'columnMapping',
    columns: Array.from({length: Math.min(columnCount, MAX_MAPPED_COLUMN_COUNT)}, (_, index) => ({
      title: String(headerCells[index] ?? ''),
      examples: exampleRows.map(cells => String(cells[index] ?? '')),
    })),
  };
}
