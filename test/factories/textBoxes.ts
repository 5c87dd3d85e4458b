import {groupRows, type Row} from '../../functions/src/receipts/extraction/groupRows';
import type {TextBox} from '../../functions/src/receipts/TextRecognizer';

export function buildTextBox(text: string, overrides: Partial<TextBox> = {}): TextBox {
  return {
    text,
    confidence: 0.98,
    center: {x: 0, y: 0},
    width: 180,
    height: 20,
    angle: 0,
    ...overrides,
  };
}

/** Lays `lines` out from the top. A `|` separates the boxes of one line. */
export function buildTextBoxes(lines: string[]): TextBox[] {
  return lines.flatMap((line, lineIndex) =>
    line
      .split('|')
      .map((text, boxIndex) =>
        buildTextBox(text, {center: {x: boxIndex * 300, y: lineIndex * 24}}),
      ),
  );
}

export function buildRows(lines: string[]): Row[] {
  return groupRows(buildTextBoxes(lines));
}
