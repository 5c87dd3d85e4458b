function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** True if every word of `query` occurs in `fields`, ignoring case, accents and apostrophes. */
export function matchesQuery(fields: readonly string[], query: string): boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.every(word => fields.some(field => foldText(field).includes(word)));
}

/** Sorts alphabetically, with the names that start with `query` first. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  query: string,
): Item[] {
  const prefix = foldText(query).trim();
  // Keys avoid localeCompare, which makes a native call for each comparison on Hermes.
  return items
    .map(item => {
      const name = foldText(getName(item));
      return {item, key: `${name.startsWith(prefix) ? 0 : 1}${name}`};
    })
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({item}) => item);
}
