/** In each group, the characters that recognition confuses with the first one on thermal print. */
const CONFUSABLE_GROUPS = ['O0Q', 'I1L', 'VU', 'MH', 'S5', 'G9'];
const REPRESENTATIVE_BY_CHARACTER = new Map(
  CONFUSABLE_GROUPS.flatMap(group => [...group].map(character => [character, group.charAt(0)])),
);
const MAX_EDITS_PER_CHARACTER = 0.22;

/** Removes spaces and punctuation, and maps confusable characters to one representative. */
function foldText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/./g, character => REPRESENTATIVE_BY_CHARACTER.get(character) ?? character);
}

/** Returns the Levenshtein distance. */
function getEditDistance(source: string, target: string): number {
  let distances = Array.from({length: target.length}, (_, index) => index + 1);
  [...source].forEach((character, sourceIndex) => {
    let diagonal = sourceIndex;
    let left = sourceIndex + 1;
    distances = distances.map((above, targetIndex) => {
      left = Math.min(above + 1, left + 1, diagonal + (character === target[targetIndex] ? 0 : 1));
      diagonal = above;
      return left;
    });
  });
  return distances.at(-1) ?? source.length;
}

/** Returns the edits per character of `keyword`, or Infinity if the lengths rule out a match. */
function getEditRatio(text: string, keyword: string): number {
  const minRatio = Math.abs(text.length - keyword.length) / keyword.length;
  return minRatio > MAX_EDITS_PER_CHARACTER
    ? Infinity
    : getEditDistance(text, keyword) / keyword.length;
}

/** Returns the keyword closest to the whole of `text`, if recognition errors can explain the rest. */
export function findKeyword(text: string, keywords: readonly string[]): string | null {
  const foldedText = foldText(text);
  const [closest] = keywords
    .map(keyword => ({keyword, editRatio: getEditRatio(foldedText, foldText(keyword))}))
    .filter(({editRatio}) => editRatio <= MAX_EDITS_PER_CHARACTER)
    .sort((left, right) => left.editRatio - right.editRatio);
  return closest?.keyword ?? null;
}

export function matchesKeyword(text: string, keywords: readonly string[]): boolean {
  return findKeyword(text, keywords) !== null;
}
