import sharp from 'sharp';
import {escapeMarkup} from '../../domain/text/escapeMarkup';
import {
  buildPrintedLines,
  COLUMN_COUNT,
  type PrintedLine,
  type ReceiptContent,
} from './receiptLayout';

const CELL_WIDTH = 20;
const LINE_HEIGHT = 44;
const PAPER_PADDING = 60;
const PAPER_WIDTH = COLUMN_COUNT * CELL_WIDTH + 2 * PAPER_PADDING;
const BACKGROUND_MARGIN = 170;
const BACKGROUND_COLOR = '#8a6f55';

/** Positions each glyph in its own cell, so that the columns align whatever the monospace font. */
function drawLine({text, isDoubleHeight}: PrintedLine, baselineY: number): string {
  const glyphs = [...text].map(
    (character, index) =>
      `<text x="${(index + 0.5) * CELL_WIDTH}">${escapeMarkup(character)}</text>`,
  );
  const transform = `translate(${PAPER_PADDING} ${baselineY}) scale(1 ${isDoubleHeight ? 1.7 : 1})`;
  return `<g transform="${transform}">${glyphs.join('')}</g>`;
}

function drawReceipt(lines: PrintedLine[]): string {
  let baselineY = PAPER_PADDING;
  const lineElements = lines.map(line => {
    baselineY += line.isDoubleHeight ? 1.5 * LINE_HEIGHT : LINE_HEIGHT;
    return drawLine(line, baselineY);
  });
  const paperHeight = baselineY + 2 * PAPER_PADDING;
  const paperSize = `width="${PAPER_WIDTH}" height="${paperHeight}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg"
      width="${PAPER_WIDTH + 2 * BACKGROUND_MARGIN}" height="${paperHeight + 2 * BACKGROUND_MARGIN}">
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="#fdfcf8"/><stop offset="1" stop-color="#dedad0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
    <g transform="translate(${BACKGROUND_MARGIN} ${BACKGROUND_MARGIN})">
      <rect x="8" y="10" ${paperSize} opacity="0.25"/>
      <rect ${paperSize} fill="url(#paper)"/>
      <g font-family="monospace" font-size="32" text-anchor="middle" fill="#33343a">
        ${lineElements.join('')}
      </g>
    </g>
  </svg>`;
}

/** Returns a JPEG of a receipt on a table, rotated clockwise by `rotationDegrees`. */
export function renderReceiptPhoto(content: ReceiptContent, rotationDegrees = 2): Promise<Buffer> {
  return sharp(Buffer.from(drawReceipt(buildPrintedLines(content))))
    .rotate(rotationDegrees, {background: BACKGROUND_COLOR})
    .blur(0.8)
    .jpeg({quality: 75})
    .toBuffer();
}
