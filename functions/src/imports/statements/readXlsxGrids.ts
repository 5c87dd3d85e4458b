import readXlsxFile, {type SheetData} from 'read-excel-file/universal';
import {assertWithinLimit} from '../../../../domain/imports/limits';
import {openArchive} from '../files/archive';
import type {AddUsage} from '../files/usageMeter';
import {cleanCellText, MAX_PREAMBLE_ROW_COUNT, type Cell, type Grid} from './grid';

/** Captures the column letters and the row number of a row or cell tag that has content. */
const REFERENCE_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>/]{0,200}>/g;
/** Column ZZ is the 702nd. */
const MAX_COLUMN_NAME_LENGTH = 2;

/** The library pads a sheet to a full rectangle, so one remote cell could exhaust the memory. */
function assertSheetExtent(sheetXml: string): void {
  for (const [, columnName = '', rowNumber] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    assertWithinLimit('rowCount', Number(rowNumber) - MAX_PREAMBLE_ROW_COUNT);
    if (columnName.length > MAX_COLUMN_NAME_LENGTH) {
      throw new RangeError(`sheet must end at column ZZ, received ${columnName}`);
    }
  }
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) {
    // A spreadsheet date has no time zone, so the `Z` that the library implies is dropped.
    return value.toISOString().replace(/(T00:00:00\.000)?Z$/, '');
  }
  return typeof value === 'number' ? value : cleanCellText(String(value ?? ''));
}

function convertSheet(rows: SheetData): Grid {
  return rows
    .map((row, index) => ({rowNumber: index + 1, cells: row.map(convertCell)}))
    .filter(({cells}) => cells.some(cell => cell !== ''));
}

/** Returns one grid per worksheet. */
export async function readXlsxGrids(bytes: Buffer, addUsage: AddUsage): Promise<Grid[]> {
  const {entryNames, readEntries} = openArchive(bytes, addUsage);
  for (const entry of readEntries(entryNames.filter(name => name.endsWith('.xml')))) {
    assertSheetExtent(entry.bytes?.toString() ?? '');
  }
  const sheets = await readXlsxFile(bytes);
  return sheets.map(({data}) => convertSheet(data));
}
