import {isUtf8} from 'node:buffer';
import {decodeBuffer} from 'encoding-sniffer';
import Papa from 'papaparse';
import {AppError} from '../../../../domain/errors/AppError';
import {assertWithinLimit} from '../../../../domain/imports/limits';
import {isDateCell} from './dateCell';
import {cleanCellText, MAX_PREAMBLE_ROW_COUNT, type Grid} from './grid';

const DELIMITERS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

/**
 * Chooses the delimiter that isolates the most dates. Papa Parse's own guess reads ten rows, which
 * in a statement are often all preamble.
 */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const dateCounts = DELIMITERS.map(delimiter => {
    const rows = Papa.parse<string[]>(sample, {delimiter}).data.filter(row => row.length > 1);
    return rows.flat().map(cleanCellText).filter(isDateCell).length;
  });
  return DELIMITERS[dateCounts.indexOf(Math.max(...dateCounts))];
}

export function readCsvGrid(bytes: Buffer): Grid {
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  // Papa Parse accepts one line ending per file, and would merge the rows that use another.
  const text = decodeBuffer(bytes, {defaultEncoding}).replace(/\r+\n?/g, '\n');
  const grid: Grid = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    step: ({data, errors}) => {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        const message = `row ${rowNumber} has an unbalanced quote`;
        throw new AppError('importQuoteUnbalanced', message, {rowNumber});
      }
      const cells = data.map(cleanCellText);
      if (cells.some(cell => cell !== '')) {
        grid.push({rowNumber, cells});
        assertWithinLimit('rowCount', grid.length - MAX_PREAMBLE_ROW_COUNT);
      }
    },
  });
  return grid;
}
