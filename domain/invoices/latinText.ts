import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';

/** Replacements for the characters that Unicode decomposition does not reduce to Latin-1. */
const SUBSTITUTIONS: [characters: string, replacement: string][] = [
  ['‘’‚′ʼʻ', "'"],
  ['“”„″', '"'],
  ['‐‑‒–—―−•', '-'],
  ['‹', '<'],
  ['›', '>'],
  ['≤', '<='],
  ['≥', '>='],
  ['→', '->'],
  ['⁄', '/'],
  ['€', 'EUR'],
  ['Ł', 'L'],
  ['ł', 'l'],
  ['Đ', 'D'],
  ['đ', 'd'],
  ['Ħ', 'H'],
  ['ħ', 'h'],
  ['Œ', 'OE'],
  ['œ', 'oe'],
  ['ẞ', 'SS'],
  ['ı', 'i'],
];

const NON_LATIN_1_PATTERN = /[^\u0020-\u007e\u00a0-\u00ff]/gu;

function substituteCharacter(character: string): string {
  return SUBSTITUTIONS.find(([characters]) => characters.includes(character))?.[1] ?? character;
}

function transliterateText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(NON_LATIN_1_PATTERN, character =>
      [...character.normalize('NFKD')].map(substituteCharacter).join(''),
    );
}

/** Reduces `text` to one line of printable Latin-1, the only text that FatturaPA accepts. */
export function toLatinText(text: string): string {
  return transliterateText(text).replace(NON_LATIN_1_PATTERN, '').replace(/ +/g, ' ').trim();
}

/** Removing an emoji is harmless, but removing Cyrillic or Chinese letters would lose meaning. */
function isTransliterable(text: string): boolean {
  const removedCharacters = transliterateText(text).match(NON_LATIN_1_PATTERN) ?? [];
  return !removedCharacters.some(character => /\p{L}/u.test(character));
}

/** Verifies text as it will appear in the XML, and leaves it as the user typed it. */
export function createLatinTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(isTransliterable, withErrorCode('latinTextRequired'))
    .refine(text => toLatinText(text).length <= maxLength, withErrorCode('textTooLong'));
}

export function createRequiredLatinTextSchema(maxLength: number) {
  return createLatinTextSchema(maxLength).refine(
    text => toLatinText(text) !== '',
    withErrorCode('required'),
  );
}
