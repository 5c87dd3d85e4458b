import {buildLine} from '../../test/factories/invoices';
import {formatLineInput, parseLineInput} from './lineInput';

const INPUT = formatLineInput(buildLine(), 'en');

test.each([
  ['1,5', 1.5],
  ['0.25', 0.25],
  ['', null],
  ['1e3', null],
  ['1.000', null],
  ['1,250', null],
  ['0,125', 0.125],
])('parses the quantity %j as %s', (qty, expectedQuantity) => {
  expect(parseLineInput({...INPUT, qty}).qty).toBe(expectedQuantity);
});

test.each([
  ['1.234,50', 123_450],
  ['-10', -1000],
  ['dieci', null],
])('parses the price %j as %s', (unitCents, expectedCents) => {
  expect(parseLineInput({...INPUT, unitCents}).unitCents).toBe(expectedCents);
});

test('formats a line with the separator of the locale', () => {
  expect(formatLineInput(buildLine({qty: 1.5, unitCents: -1050}), 'it')).toMatchObject({
    qty: '1,5',
    unitCents: '-10,50',
  });
});

test('formats a quantity with three decimals so that it parses again', () => {
  expect(parseLineInput(formatLineInput(buildLine({qty: 1.125}), 'it')).qty).toBe(1.125);
});
