import {buildDate, isIsoDate, type IsoDate} from '../../../../domain/dates/isoDate';
import {restoreDigits} from './amountRows';
import type {Row} from './groupRows';
import {selectByVote, type Vote} from './selectByVote';

/** The first day of euro cash. */
const EARLIEST_DATE = '2002-01-01';
const MIN_CONFIDENCE = 0.75;

/** The first three letters of each month in Italian, German and English. */
const MONTH_PREFIXES = [
  ...['GEN|JAN', 'FEB', 'MAR', 'APR', 'MAG|MAI|MAY', 'GIU|JUN'],
  ...['LUG|JUL', 'AGO|AUG', 'SET|SEP', 'OTT|OKT|OCT', 'NOV', 'DIC|DEZ|DEC'],
];

// Recognition can drop the space before the time: `09/08/2000:05` is 2020 at 00:05.
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?=\d\d[:.]\d\d|\d:\d\d|[^\d:]|$)`;
// A one-digit day before a zero-padded month has lost a digit.
const DAY = String.raw`(?<day>\d\d|(?<!\d)\d(?!\W+0))`;
const DATE_PATTERNS = [
  /(?<!\d)(?<year>20\d\d)[-/](?<month>\d\d)[-/](?<day>\d\d)/,
  new RegExp(String.raw`${DAY} ?[-/] ?(?<month>\d\d?) ?[-/] ?${YEAR}`),
  new RegExp(String.raw`(?<![\d.,])${DAY} ?[.,] ?(?<month>\d\d?) ?[.,] ?${YEAR}`),
  new RegExp(`${DAY}[-/. ]*(?<month>${MONTH_PREFIXES.join('|')})[A-Z]*[-/. ]*${YEAR}`),
  // Faded print loses a separator, which is tolerable only directly before a time.
  /(?<!\d)(?!\d{6})(?<day>\d\d)[-/. ]*(?<month>\d\d)[-/. ]*(?<year>20\d\d|\d\d\b) *\d\d:\d\d/,
];

const TIME_PATTERN = /\d ?: ?[0-5]\d/;
const ISSUE_CONTEXT_PATTERN =
  /\bDATA|DATUM|\bDATE|\bDOC|EMESS|EMISS|SCONTR|PAGAMENTO|USCITA|\bS\.?F\b/;
/** Expiry dates, promotions, journeys, cited laws and telephone numbers. */
const OTHER_CONTEXT_PATTERN =
  /SCAD|VALID|\bENTRO|\bFINO|\bDAL\b|(?<!BUON ?)VIAGGIO|PARTENZA|\bARRIVO|LEGGE|\bD\.? ?(?:M|P\.?R|LGS)\b|\bTEL|LTIG/;

function parseMonth(text: string): number {
  return Number(text) || MONTH_PREFIXES.findIndex(prefixes => prefixes.includes(text)) + 1;
}

function parseDate(text: string): IsoDate | undefined {
  return DATE_PATTERNS.map(pattern => pattern.exec(text)?.groups ?? {})
    .map(({year = '', month = '', day}) =>
      buildDate(2000 + Number(year.slice(-2)), parseMonth(month), Number(day)),
    )
    .find(isIsoDate);
}

function getVote({boxes}: Row): Vote<IsoDate> | null {
  const legibleBoxes = boxes.filter(box => box.confidence >= MIN_CONFIDENCE);
  const text = legibleBoxes
    .map(box => restoreDigits(box.text).toUpperCase())
    .join(' ')
    // The O of `ORA`, read as a zero, would extend the year before it.
    .replace(/0(?=R[AE])/g, 'O');
  const date = parseDate(text);
  if (!date || OTHER_CONTEXT_PATTERN.test(text)) {
    return null;
  }
  const matchedPatterns = [TIME_PATTERN, ISSUE_CONTEXT_PATTERN].filter(pattern =>
    pattern.test(text),
  );
  return {value: date, weight: 1 + matchedPatterns.length};
}

/** Returns the date of issue: preferably one beside a time or a document number. */
export function extractDate(rows: readonly Row[], today: IsoDate): IsoDate | null {
  const votes = rows
    .map(getVote)
    .filter(vote => vote !== null)
    .filter(({value}) => value >= EARLIEST_DATE && value <= today);
  return selectByVote(votes, 1);
}
