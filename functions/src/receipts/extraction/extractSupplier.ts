import {MAX_SUPPLIER_LENGTH} from '../../../../domain/receipts/receipt';
import {getWeightedMedian} from '../geometry';
import {parseAmountRow} from './amountRows';
import {groupRows, type Row} from './groupRows';
import {
  correctTradeSpelling,
  endsWithTrade,
  isAddressOrContact,
  isBoilerplate,
  isTableHeading,
  isTradeDescription,
  removeGreeting,
} from './headerVocabulary';
import {formatSupplierName, hasLegalForm} from './supplierName';

const MIN_CONFIDENCE = 0.75;
/** Text that is this many times taller than the body is a logo or belongs to the background. */
const MIN_LOGO_HEIGHT_RATIO = 2.2;
const MAX_NAME_ROW_COUNT = 6;

const OWNER_PREFIX_PATTERN = /^DI\b/i;
const TRAILING_PREPOSITION_PATTERN = / (?:D[AI]|DE[IL]|DELL[AEO]|DEGLI|AL|ALLA)$/i;
const TRAILING_ADDRESS_PATTERN = /(?<=\w{3}\.?)[ ,-]+(?:VIA|VIALE|PIAZZA|CORSO|P\. ?IVA)\b.*\d.*$/i;

/** An amount that shares a box with its label is not aligned with the paper's right edge. */
function hasAmountColumn(row: Row): boolean {
  const {hasLabel, amountCents} = parseAmountRow(row);
  return hasLabel && amountCents !== null && row.boxes.length > 1;
}

function startsBody(row: Row): boolean {
  const hasAmount = parseAmountRow(row).amountCents !== null && !isAddressOrContact(row.text);
  return hasAmount || row.boxes.some(box => isTableHeading(box.text));
}

/** A first row without a house number is a name such as `PIAZZA GRANDE`. */
function startsAddress(row: Row, index: number): boolean {
  const text = row.text.replace(TRAILING_ADDRESS_PATTERN, '');
  return isAddressOrContact(text) && (index > 0 || /^\D+\d/.test(text));
}

function getLegibleText(row: Row): string {
  const legibleBoxes = row.boxes.filter(box => box.confidence >= MIN_CONFIDENCE);
  const text = legibleBoxes.map(box => box.text).join(' ');
  return removeGreeting(text).replace(TRAILING_ADDRESS_PATTERN, '');
}

function isNameText(text: string): boolean {
  const letterCount = text.replace(/\P{L}/gu, '').length;
  const digitCount = text.replace(/\D/g, '').length;
  return letterCount >= 3 && letterCount > digitCount && !isBoilerplate(text);
}

/** Drops the boxes beside the paper, whose width the rows with a label and an amount span. */
function removeBackgroundText(rows: readonly Row[]): readonly Row[] {
  const bodyBoxes = rows.filter(hasAmountColumn).flatMap(row => row.boxes);
  if (bodyBoxes.length === 0) {
    return rows;
  }
  const leftX = Math.min(...bodyBoxes.map(box => box.center.x - box.width / 2));
  const rightX = Math.max(...bodyBoxes.map(box => box.center.x + box.width / 2));
  const allBoxes = rows.flatMap(row => row.boxes);
  return groupRows(
    allBoxes.filter(
      ({center, width}) => center.x + width / 2 > leftX && center.x - width / 2 < rightX,
    ),
  );
}

/** Returns the rows above both the address and the items. Text with neither has no header. */
function listNameRows(rows: readonly Row[]): Row[] {
  const endIndex = rows.findIndex((row, index) => startsBody(row) || startsAddress(row, index));
  return rows
    .slice(0, Math.max(0, endIndex))
    .filter(row => isNameText(getLegibleText(row)))
    .slice(-MAX_NAME_ROW_COUNT);
}

/** `RISTORANTE`, `GRAND HOTEL` and `CASA DEL` continue on a later line; `BAR ROMA` is complete. */
function composeName([firstLine = '', ...otherLines]: string[]): string {
  const nextLine = otherLines.find(line => !isTradeDescription(line)) ?? '';
  const isOwnerNext = OWNER_PREFIX_PATTERN.test(nextLine) || hasLegalForm(nextLine);
  const isIncomplete =
    isTradeDescription(firstLine) ||
    TRAILING_PREPOSITION_PATTERN.test(firstLine) ||
    (endsWithTrade(firstLine) && !isOwnerNext);
  return isIncomplete ? `${correctTradeSpelling(firstLine)} ${nextLine}` : firstLine;
}

/** Returns the first name in the header, which is the trade name where the legal name differs. */
export function extractSupplier(rows: readonly Row[]): string | null {
  const allBoxes = rows.flatMap(row => row.boxes);
  const logoHeight = getWeightedMedian(allBoxes, box => box.height) * MIN_LOGO_HEIGHT_RATIO;
  const nameRows = listNameRows(removeBackgroundText(rows));
  const lines = nameRows.map(getLegibleText);
  // A logo is often misread or followed by a slogan, so the legal name takes precedence over it.
  const startsWithLogo = nameRows[0]?.boxes.some(box => box.height >= logoHeight);
  const name = (startsWithLogo && lines.find(hasLegalForm)) || composeName(lines);
  return formatSupplierName(name).slice(0, MAX_SUPPLIER_LENGTH).trim() || null;
}
