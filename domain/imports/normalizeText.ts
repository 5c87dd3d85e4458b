import {toSearchText} from '../text/toSearchText';

/** Reduces `text` to lower-case words without accents or punctuation, separated by one space. */
export function normalizeText(text: string): string {
  return toSearchText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
