import {compareText} from '../lists/ordering';
import {toSearchText} from '../text/toSearchText';

/** Also drops apostrophes and full stops, so that "dangelo srl" finds "D’Angelo S.r.l.". */
function foldText(text: string): string {
  return toSearchText(text).replace(/['.]/g, '');
}

/** Returns the items whose text contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return [...items];
  }
  return items.filter(item => {
    const text = foldText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** Sorts alphabetically, with the names that start with `query` first. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  query: string,
): Item[] {
  const prefix = foldText(query);
  return items
    .map(item => {
      const name = foldText(getName(item));
      return {item, key: `${name.startsWith(prefix) ? 0 : 1}${name}`};
    })
    .sort((left, right) => compareText(left.key, right.key))
    .map(({item}) => item);
}
