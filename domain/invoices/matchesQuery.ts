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
