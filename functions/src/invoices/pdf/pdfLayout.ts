import {DOCUMENT_COLORS as COLORS} from '../../../../domain/invoices/document/colors';
import {toLatinText} from '../../../../domain/invoices/latinText';
import type {Locale} from '../../../../domain/locale';

export type Pdf = PDFKit.PDFDocument;

// All lengths are points on an A4 page.
export const MARGINS = {top: 56, left: 52, right: 52, bottom: 76};
export const CONTENT_WIDTH = 491;
export const FULL_WIDTH = {x: 0, width: CONTENT_WIDTH};

const TEXT_STYLES = {
  title: {font: '500Medium', size: 10, color: COLORS.accent, characterSpacing: 1},
  number: {font: '300Light', size: 32, color: COLORS.text, characterSpacing: 0},
  label: {font: '500Medium', size: 7.5, color: COLORS.secondary, characterSpacing: 0.6},
  heading: {font: '500Medium', size: 11.5, color: COLORS.text, characterSpacing: 0},
  body: {font: '400Regular', size: 10, color: COLORS.text, characterSpacing: 0},
  detail: {font: '400Regular', size: 9.5, color: COLORS.secondary, characterSpacing: 0},
  payableLabel: {font: '500Medium', size: 10, color: COLORS.accent, characterSpacing: 0},
  payable: {font: '500Medium', size: 16, color: COLORS.accent, characterSpacing: 0},
  footnote: {font: '400Regular', size: 8, color: COLORS.secondary, characterSpacing: 0},
};

const LINE_GAP = 3;

/** Everything outside the Latin, Greek, Cyrillic and punctuation glyphs of Roboto. */
const MISSING_GLYPH_PATTERN =
  /[^\n\u0020-\u007e\u00a0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u0386-\u03ce\u0400-\u0482\u048a-\u04ff\u1ea0-\u1ef9–—‘’‚“”„•…‹›€™−]/gu;

export interface Paragraph {
  text: string;
  style: keyof typeof TEXT_STYLES;
  marginTop?: number;
}

/** Paragraphs stacked vertically. `x` is relative to the left margin. */
export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
  paragraphs: Paragraph[];
}

/** PDF's standard fonts cover only Western European letters, so Roboto is embedded. */
function registerFonts(pdf: Pdf): void {
  for (const {font} of Object.values(TEXT_STYLES)) {
    pdf.registerFont(font, require.resolve(`@expo-google-fonts/roboto/${font}/Roboto_${font}.ttf`));
  }
}

/** Pages are buffered, so that the caller can return to each one for its footer. */
export async function createPdf(title: string, locale: Locale): Promise<Pdf> {
  const {default: PDFDocument} = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: locale,
    info: {Title: title},
  });
  registerFonts(pdf);
  return pdf;
}

export function drawAccentBar(pdf: Pdf): void {
  pdf.rect(0, 0, pdf.page.width, 8).fill(COLORS.accent);
}

/** Selects the paragraph's style, and returns the arguments for measuring or drawing it. */
function prepareParagraph(pdf: Pdf, {width, align}: Column, paragraph: Paragraph) {
  const {font, size, color, characterSpacing} = TEXT_STYLES[paragraph.style];
  pdf.font(font).fontSize(size).fillColor(color);
  const text = paragraph.text
    .normalize('NFC')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(MISSING_GLYPH_PATTERN, toLatinText)
    .replace(/ +/g, ' ');
  return {text, options: {width, align, characterSpacing, lineGap: LINE_GAP}};
}

function measureColumn(pdf: Pdf, column: Column): number {
  return column.paragraphs.reduce((height, paragraph) => {
    const {text, options} = prepareParagraph(pdf, column, paragraph);
    return height + (paragraph.marginTop ?? 0) + pdf.heightOfString(text, options);
  }, 0);
}

export function measureRow(pdf: Pdf, columns: Column[]): number {
  return Math.max(0, ...columns.map(column => measureColumn(pdf, column)));
}

/** Starts a new page unless `height` fits on the current one. Returns true if it did. */
export function ensureSpace(pdf: Pdf, height: number): boolean {
  const needsPage = pdf.y + height > pdf.page.maxY();
  if (needsPage) {
    pdf.addPage();
  }
  return needsPage;
}

/** Draws columns side by side from the current position, and moves below the tallest. */
export function drawRow(pdf: Pdf, columns: Column[]): void {
  const measuredColumns = columns.map(column => ({column, height: measureColumn(pdf, column)}));
  // The tallest comes last, because it alone can overflow to another page and it sets `pdf.y`.
  measuredColumns.sort((left, right) => left.height - right.height);
  ensureSpace(pdf, measuredColumns.at(-1)?.height ?? 0);
  const top = pdf.y;
  for (const {column} of measuredColumns) {
    pdf.y = top;
    for (const paragraph of column.paragraphs) {
      const {text, options} = prepareParagraph(pdf, column, paragraph);
      pdf.text(text, MARGINS.left + column.x, pdf.y + (paragraph.marginTop ?? 0), options);
    }
  }
}

/** Draws a full-width line with `margin` of visible space above and below it. */
export function drawRule(pdf: Pdf, margin: number, color = COLORS.border): void {
  const y = pdf.y + margin - LINE_GAP;
  pdf.rect(MARGINS.left, y, CONTENT_WIDTH, 0.6).fill(color);
  pdf.y = y + margin;
}

export function createLabel(text: string, marginTop = 0): Paragraph {
  return {text: text.toUpperCase(), style: 'label', marginTop};
}
