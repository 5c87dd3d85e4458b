import {AppError} from '../../../../domain/errors/AppError';
import type {FileContent} from '../../../../domain/imports/parsedFile';
import type {StatementAnswers} from '../../../../domain/imports/statement';
import type {AddUsage} from '../files/usageMeter';
import {isDateCell} from './dateCell';
import {extractRowFields, type RowFields} from './extractRowFields';
import type {Grid} from './grid';
import {inferNotation} from './inferNotation';
import {interpretRow} from './interpretRow';
import {buildMappedTable, buildMappingQuestion, findTables, type Table} from './tables';

/** No locale writes the month first with dots. */
const DOTTED_DATE_PATTERN = /^\d+\.\d+\./;

function resolveDateOrder(rows: RowFields[], {dateOrder}: StatementAnswers) {
  if (dateOrder) {
    return {notation: dateOrder};
  }
  const samples = rows.map(({row, date}) => ({rowNumber: row.rowNumber, ...date}));
  const inference = inferNotation(samples, ['dayFirst', 'monthFirst']);
  const isDotted =
    'ambiguousSample' in inference && DOTTED_DATE_PATTERN.test(inference.ambiguousSample.text);
  return isDotted ? {notation: 'dayFirst' as const} : inference;
}

function resolveDecimalSeparator(rows: RowFields[], {decimalSeparator}: StatementAnswers) {
  if (decimalSeparator) {
    return {notation: decimalSeparator};
  }
  const samples = rows.flatMap(({row, amounts}) =>
    Object.values(amounts).map(({text, readings}) => ({rowNumber: row.rowNumber, text, readings})),
  );
  return inferNotation(samples, ['comma', 'point']);
}

function isDataRow({date, hasExtraCells}: RowFields): boolean {
  return !hasExtraCells && (date.readings.dayFirst ?? date.readings.monthFirst) !== null;
}

function readTables(tables: Table[], answers: StatementAnswers, addUsage: AddUsage): FileContent {
  tables.forEach(table => addUsage('rowCount', table.rows.length));
  const rows = tables.flatMap(extractRowFields);
  const dataRows = rows.filter(isDataRow);
  const dateOrder = resolveDateOrder(dataRows, answers);
  if ('ambiguousSample' in dateOrder) {
    return {kind: 'question', question: {topic: 'dateOrder', ...dateOrder.ambiguousSample}};
  }
  const separator = resolveDecimalSeparator(dataRows, answers);
  if ('ambiguousSample' in separator) {
    return {kind: 'question', question: {topic: 'decimalSeparator', ...separator.ambiguousSample}};
  }
  const results = rows.map(row => interpretRow(row, dateOrder.notation, separator.notation));
  return {
    kind: 'statement',
    rows: results.filter(result => 'date' in result),
    skippedRows: results.filter(result => 'reason' in result),
  };
}

/** Reads the statement in `grids` (one per worksheet), or returns the question that blocks it. */
export function readStatement(
  grids: Grid[],
  answers: StatementAnswers,
  addUsage: AddUsage,
): FileContent {
  const tables = answers.columnMapping ? [] : grids.flatMap(findTables);
  if (tables.some(table => table.rows.length > 0)) {
    return readTables(tables, answers, addUsage);
  }
  const [longestGrid] = grids
    .filter(grid => grid.some(({cells}) => cells.some(isDateCell)))
    .sort((left, right) => right.length - left.length);
  if (!longestGrid || tables.length > 0) {
    throw new AppError('importFileEmpty', 'statement has no dated row');
  }
  return answers.columnMapping
    ? readTables([buildMappedTable(longestGrid, answers.columnMapping)], answers, addUsage)
    : {kind: 'question', question: buildMappingQuestion(longestGrid)};
}
