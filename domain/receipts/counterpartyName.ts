import {toSearchText} from '../text/toSearchText';

/** Legal forms, articles, and the words that banks put around a merchant's name. */
const IGNORED_WORDS = new Set([
  ...['srl', 'srls', 'spa', 'snc', 'sas', 'sarl', 'gmbh', 'ltd', 'inc', 'llc'],
  ...['il', 'lo', 'la', 'le', 'di', 'da', 'del', 'della', 'dei', 'the'],
  ...['pagamento', 'pos', 'carta', 'addebito', 'sdd', 'sepa', 'bonifico', 'favore', 'presso'],
  ...['paypal', 'sumup'],
]);

/** Returns the distinctive words of `name`, in lower case, without accents, digits or initials. */
export function getNameWords(name: string): string[] {
  return toSearchText(name)
    .split(/[^a-z0-9]+/)
    .filter(word => word.length > 1 && !/\d\d/.test(word) && !IGNORED_WORDS.has(word));
}

/** Equal for spellings of one name that differ in case, spacing, punctuation or legal form. */
export function getNameKey(name: string): string {
  return getNameWords(name).join('');
}
