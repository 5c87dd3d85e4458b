/** A number comes only from a numeric XLSX cell. An empty cell is ''. */
export type Cell = string | number;

export interface GridRow {
  rowNumber: number;
  cells: Cell[];
}

/** The non-empty rows of a CSV file or a worksheet. */
export type Grid = GridRow[];

/** The header is expected within this many non-empty rows. */
export const MAX_PREAMBLE_ROW_COUNT = 50;

/** Collapses whitespace and control characters, such as the NUL bytes that pad ING's files. */
export function cleanCellText(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Bidi_Control}\u200b]+/gu, ' ').trim();
}

export function getRowText({cells}: GridRow): string {
  return cells.filter(cell => cell !== '').join(' · ');
}
