import {buildTextBox, buildTextBoxes} from '../../../../test/factories/textBoxes';
import {rotatePoint} from '../geometry';
import type {TextBox} from '../TextRecognizer';
import {groupRows} from './groupRows';

function getRowTexts(boxes: TextBox[]): string[] {
  return groupRows(boxes).map(row => row.text);
}

test('orders rows from the top and boxes from the left', () => {
  const boxes = buildTextBoxes(['PANE|2,00', 'TOTALE|2,00']).reverse();

  expect(getRowTexts(boxes)).toEqual(['PANE 2,00', 'TOTALE 2,00']);
});

test('follows the slope of skewed text', () => {
  const boxes = buildTextBoxes(['PANE|2,00', 'LATTE|1,50', 'TOTALE|3,50']).map(box => ({
    ...box,
    center: rotatePoint(box.center, 0.1),
    angle: 0.1,
  }));

  expect(getRowTexts(boxes)).toEqual(['PANE 2,00', 'LATTE 1,50', 'TOTALE 3,50']);
});

test('gives a tall label only the better aligned of two stacked amounts', () => {
  const boxes = [
    buildTextBox('TOTALE', {height: 44}),
    buildTextBox('9,90', {center: {x: 300, y: -4}}),
    buildTextBox('0,90', {center: {x: 300, y: 16}}),
  ];

  expect(getRowTexts(boxes)).toEqual(['TOTALE 9,90', '0,90']);
});

test('drops an illegible box', () => {
  expect(getRowTexts([buildTextBox('x7;', {confidence: 0.3})])).toEqual([]);
});
