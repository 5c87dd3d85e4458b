import {buffer} from 'node:stream/consumers';
import {
  buildInvoiceDocument,
  type InvoiceDocument,
  type LabelledValue,
} from '../../../../domain/invoices/document/buildDocument';
import {DOCUMENT_COLORS} from '../../../../domain/invoices/document/colors';
import type {TextBlock} from '../../../../domain/invoices/document/partyBlocks';
import type {ResolvedInvoice} from '../../../../domain/invoices/resolveInvoice';
import type {Locale} from '../../../../domain/locale';
import type {InvoiceFile} from '../InvoiceGateway';
import {drawLineTable} from './drawLineTable';
import {
  CONTENT_WIDTH,
  createLabel,
  createPdf,
  drawAccentBar,
  drawRow,
  drawRule,
  ensureSpace,
  FULL_WIDTH,
  MARGINS,
  type Paragraph,
  type Pdf,
} from './pdfLayout';

const LEFT_HALF = {x: 0, width: 226};
const RIGHT_HALF = {x: 246, width: 245};
const TOTAL_ROW_HEIGHT = 20;
const PAYABLE_BOX_HEIGHT = 44;
const PAYABLE_BOX_PADDING = 14;

function listBlockParagraphs({label, heading, lines}: TextBlock): Paragraph[] {
  return [
    createLabel(label),
    {text: heading, style: 'heading', marginTop: 3},
    ...lines.map((text): Paragraph => ({text, style: 'detail'})),
  ];
}

function listValueParagraphs({label, value}: LabelledValue, marginTop: number): Paragraph[] {
  return [createLabel(label, marginTop), {text: value, style: 'body', marginTop: 1}];
}

function drawHeader(pdf: Pdf, {title, number, facts, parties}: InvoiceDocument): void {
  const titleParagraphs: Paragraph[] = [
    {text: title.toUpperCase(), style: 'title'},
    {text: number, style: 'number'},
  ];
  const factParagraphs = facts.flatMap((fact, index) =>
    listValueParagraphs(fact, index === 0 ? 2 : 6),
  );
  drawRow(pdf, [
    {...LEFT_HALF, paragraphs: titleParagraphs},
    {...RIGHT_HALF, align: 'right', paragraphs: factParagraphs},
  ]);
  drawRule(pdf, 22);
  drawRow(
    pdf,
    parties.map((party, index) => ({
      ...(index === 0 ? LEFT_HALF : RIGHT_HALF),
      paragraphs: listBlockParagraphs(party),
    })),
  );
  pdf.y += 30;
}

/** The amount due, with the bank details beside it. */
function drawPayable(pdf: Pdf, {payable, payment}: InvoiceDocument): void {
  const bottom = pdf.y + PAYABLE_BOX_HEIGHT;
  const inset = {
    x: RIGHT_HALF.x + PAYABLE_BOX_PADDING,
    width: RIGHT_HALF.width - 2 * PAYABLE_BOX_PADDING,
  };
  pdf
    .roundedRect(MARGINS.left + RIGHT_HALF.x, pdf.y, RIGHT_HALF.width, PAYABLE_BOX_HEIGHT, 8)
    .fill(DOCUMENT_COLORS.tint);
  drawRow(pdf, [
    {...LEFT_HALF, paragraphs: payment ? listBlockParagraphs(payment) : []},
    {...inset, paragraphs: [{text: payable.label, style: 'payableLabel', marginTop: 16.5}]},
    {
      ...inset,
      align: 'right',
      paragraphs: [{text: payable.value, style: 'payable', marginTop: 12.5}],
    },
  ]);
  pdf.y = Math.max(pdf.y, bottom);
}

function drawTotals(pdf: Pdf, model: InvoiceDocument): void {
  ensureSpace(pdf, (model.totals.length + 2) * TOTAL_ROW_HEIGHT + PAYABLE_BOX_HEIGHT);
  for (const {label, value} of model.totals) {
    drawRow(pdf, [
      {...RIGHT_HALF, paragraphs: [{text: label, style: 'detail', marginTop: 5}]},
      {...RIGHT_HALF, align: 'right', paragraphs: [{text: value, style: 'body', marginTop: 4.5}]},
    ]);
  }
  pdf.y += 12;
  drawPayable(pdf, model);
}

function drawNotes(pdf: Pdf, {note, legalNotes}: InvoiceDocument): void {
  if (note) {
    drawRow(pdf, [{...FULL_WIDTH, paragraphs: listValueParagraphs(note, 26)}]);
  }
  pdf.y += 22;
  for (const text of legalNotes) {
    drawRow(pdf, [{...FULL_WIDTH, paragraphs: [{text, style: 'footnote', marginTop: 2}]}]);
  }
}

function decoratePages(pdf: Pdf, {footer}: InvoiceDocument): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    drawAccentBar(pdf);
    // The footer is inside the bottom margin, where text would otherwise start a new page.
    pdf.y = pdf.page.maxY() + 10;
    pdf.page.margins = {...MARGINS, bottom: 0};
    drawRule(pdf, 9);
    drawRow(pdf, [
      {x: 0, width: CONTENT_WIDTH - 60, paragraphs: [{text: footer, style: 'footnote'}]},
      {
        ...FULL_WIDTH,
        align: 'right',
        paragraphs: [{text: `${index + 1} / ${pageCount}`, style: 'footnote'}],
      },
    ]);
  }
}

/** Renders the courtesy copy, from the same document model as the app's preview. */
export async function renderInvoicePdf(
  invoice: ResolvedInvoice,
  locale: Locale,
): Promise<InvoiceFile> {
  const model = buildInvoiceDocument(invoice, locale);
  const title = `${model.title} ${model.number}`;
  const pdf = await createPdf(title, locale);
  drawHeader(pdf, model);
  drawLineTable(pdf, model);
  drawTotals(pdf, model);
  drawNotes(pdf, model);
  decoratePages(pdf, model);
  pdf.end();
  return {fileName: `${title.replace(/\W+/g, '-')}.pdf`, content: await buffer(pdf)};
}
