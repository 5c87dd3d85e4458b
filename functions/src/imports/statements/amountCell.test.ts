import {readAmountCell} from './amountCell';

test.each([
  '-1.234,50',
  '−1 234,5',
  '1.234,50-',
  '(1.234,50)',
  '-€ 1.234,50',
  '-1234,50 EUR',
  -1234.5,
])('reads %s as a debit of 123450 cents', cell => {
  expect(readAmountCell(cell).readings.comma).toBe(-123_450);
});

test('reads 1,234.50 with a decimal point only', () => {
  expect(readAmountCell('1,234.50').readings).toEqual({comma: null, point: 123_450});
});

test.each(['n/a', '1.2.3', '--5', '100000000000'])('finds no amount in "%s"', cell => {
  expect(readAmountCell(cell).readings).toEqual({comma: null, point: null});
});
