import {buffer} from 'node:stream/consumers';
import {formatAmount} from '../../../../domain/money/formatAmount';
import {
  CONTENT_WIDTH,
  createPdf,
  drawAccentBar,
  drawRow,
  drawRule,
  ensureSpace,
  FULL_WIDTH,
  type Paragraph,
  type Pdf,
} from '../../invoices/pdf/pdfLayout';
import type {Sender, SummarySection, TaxSummary} from './ShareContent';

const TITLE = 'Posizione fiscale';
const AMOUNT_WIDTH = 100;
const ROW_HEIGHT = 26;
const EMPHASIS_STYLES = {total: 'payableLabel', detail: 'detail'} as const;

function drawParagraphs(pdf: Pdf, paragraphs: Paragraph[]): void {
  drawRow(pdf, [{...FULL_WIDTH, paragraphs}]);
}

function drawSection(pdf: Pdf, {heading, caption, rows}: SummarySection): void {
  ensureSpace(pdf, (rows.length + 3) * ROW_HEIGHT);
  drawParagraphs(pdf, [
    {text: heading, style: 'heading', marginTop: 28},
    {text: caption, style: 'detail'},
  ]);
  for (const {label, amountCents, emphasis} of rows) {
    const style = emphasis ? EMPHASIS_STYLES[emphasis] : 'body';
    if (emphasis !== 'detail') {
      drawRule(pdf, 7);
    }
    drawRow(pdf, [
      {x: 0, width: CONTENT_WIDTH - AMOUNT_WIDTH, paragraphs: [{text: label, style}]},
      {...FULL_WIDTH, align: 'right', paragraphs: [{text: formatAmount(amountCents, 'it'), style}]},
    ]);
  }
}

export async function renderSummaryPdf(sender: Sender, summary: TaxSummary): Promise<Buffer> {
  const pdf = await createPdf(TITLE, 'it');
  drawAccentBar(pdf);
  drawParagraphs(pdf, [
    {text: TITLE.toUpperCase(), style: 'title'},
    {text: sender.name, style: 'number'},
    {text: `Partita IVA ${sender.partitaIva}`, style: 'detail'},
  ]);
  summary.sections.forEach(section => drawSection(pdf, section));
  drawParagraphs(pdf, [{text: summary.disclaimer, style: 'footnote', marginTop: 28}]);
  pdf.end();
  return buffer(pdf);
}
