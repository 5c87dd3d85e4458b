/** A higher number encodes a date or a client, and must not advance the counter. */
const MAX_PLAUSIBLE_NUMBER = 9999;
/** A series of credit notes runs beside the main sequence. */
const CREDIT_NOTE_SERIES_PATTERN = /(^|[^a-z])nc([^a-z]|$)/i;

function omitYear(digitGroups: string[], year: number): string[] {
  const fullYear = String(year);
  if (digitGroups.length === 1) {
    return digitGroups.map(digits => digits.replace(new RegExp(`^${fullYear}(?=\\d{2})`), ''));
  }
  const yearText = digitGroups.includes(fullYear) ? fullYear : fullYear.slice(2);
  const yearIndex = digitGroups.lastIndexOf(yearText);
  return digitGroups.filter((_, index) => index !== yearIndex);
}

/** Returns 4 for "FE/2026/4", and null if `number` has no single progressive part. */
export function parseSequenceNumber(number: string, year: number): number | null {
  const candidates = omitYear(number.match(/\d+/g) ?? [], year);
  if (candidates.length !== 1 || CREDIT_NOTE_SERIES_PATTERN.test(number)) {
    return null;
  }
  const sequenceNumber = Number(candidates[0]);
  return sequenceNumber >= 1 && sequenceNumber <= MAX_PLAUSIBLE_NUMBER ? sequenceNumber : null;
}
