import * as z from 'zod';
import {buildDate, isIsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {partitaIvaSchema} from './partitaIva';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MONTH_LETTERS = 'ABCDEHLMPRST';
/** Omocodia: these letters replace the digits 0 to 9 when two people would share a code. */
const OMOCODIA_LETTERS = 'LMNPQRSTUV';
const FEMALE_DAY_OFFSET = 40;
const ODD_POSITION_VALUES = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];
const PERSONAL_PATTERN = /^[A-Z]{6}[\dL-NP-V]{2}[A-Z][\dL-NP-V]{2}[A-Z][\dL-NP-V]{3}[A-Z]$/;

/** A personal code can itself begin with IT, so the prefix is recognized by the remaining length. */
function normalizeCodiceFiscale(text: string): string {
  return text
    .replace(/[\s.-]/g, '')
    .toUpperCase()
    .replace(/^IT(?=\d{11}$|\w{16}$)/, '');
}

function decodeNumber(text: string): number {
  return Number(text.replace(/[A-Z]/g, letter => String(OMOCODIA_LETTERS.indexOf(letter))));
}

function hasValidBirthDate(code: string): boolean {
  const year = 2000 + decodeNumber(code.slice(6, 8));
  const month = MONTH_LETTERS.indexOf(code.charAt(8)) + 1;
  const day = decodeNumber(code.slice(9, 11));
  return isIsoDate(buildDate(year, month, day > FEMALE_DAY_OFFSET ? day - FEMALE_DAY_OFFSET : day));
}

function hasValidCheckLetter(code: string): boolean {
  const checksum = [...code.slice(0, 15)].reduce((sum, character, index) => {
    const value = /\d/.test(character) ? Number(character) : ALPHABET.indexOf(character);
    return sum + (index % 2 === 0 ? (ODD_POSITION_VALUES[value] ?? 0) : value);
  }, 0);
  return code.charAt(15) === ALPHABET.charAt(checksum % ALPHABET.length);
}

function isPersonalCode(code: string): boolean {
  return PERSONAL_PATTERN.test(code) && hasValidBirthDate(code) && hasValidCheckLetter(code);
}

/** Normalizes and verifies the 16-character codice fiscale of a person. */
export const personalCodiceFiscaleSchema = z
  .string()
  .overwrite(normalizeCodiceFiscale)
  .refine(isPersonalCode, withErrorCode('codiceFiscaleInvalid'));

/** Also accepts the 11-digit form, which has the check digit of a partita IVA. */
export const codiceFiscaleSchema = z
  .string()
  .overwrite(normalizeCodiceFiscale)
  .refine(
    code => isPersonalCode(code) || partitaIvaSchema.safeParse(code).success,
    withErrorCode('codiceFiscaleInvalid'),
  );
