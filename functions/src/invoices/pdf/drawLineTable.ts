import type {
  DocumentRow,
  InvoiceDocument,
} from '../../../../domain/invoices/document/buildDocument';
import {DOCUMENT_COLORS} from '../../../../domain/invoices/document/colors';
import {
  CONTENT_WIDTH,
  createLabel,
  drawRow,
  drawRule,
  ensureSpace,
  measureRow,
  type Column,
  type Paragraph,
  type Pdf,
} from './pdfLayout';

/** From the right margin leftwards. The description takes the remaining width. */
const NUMBER_COLUMNS = [
  {key: 'amount', width: 84},
  {key: 'vat', width: 44},
  {key: 'unitPrice', width: 80},
  {key: 'quantity', width: 56},
] as const;

function buildColumns(
  row: DocumentRow,
  hasVat: boolean,
  createParagraph: (text: string) => Paragraph,
): Column[] {
  const columns: Column[] = [];
  let x = CONTENT_WIDTH;
  for (const {key, width} of NUMBER_COLUMNS.filter(column => hasVat || column.key !== 'vat')) {
    x -= width;
    columns.unshift({x, width, align: 'right', paragraphs: [createParagraph(row[key])]});
  }
  return [{x: 0, width: x, paragraphs: [createParagraph(row.description)]}, ...columns];
}

/** Repeats the header on each page. */
export function drawLineTable(pdf: Pdf, {headerRow, rows, hasVat}: InvoiceDocument): void {
  rows.forEach((row, index) => {
    const columns = buildColumns(row, hasVat, text => ({text, style: 'body'}));
    const isNewPage = ensureSpace(pdf, measureRow(pdf, columns));
    if (index === 0 || isNewPage) {
      drawRow(pdf, buildColumns(headerRow, hasVat, createLabel));
      pdf.y -= 3;
      drawRule(pdf, 10, DOCUMENT_COLORS.text);
    }
    drawRow(pdf, columns);
    drawRule(pdf, 10);
  });
}
