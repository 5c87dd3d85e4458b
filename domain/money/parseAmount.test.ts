import {parseAmount} from './parseAmount';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5', 1250],
  ['12,', 1200],
  [',5', 50],
  ['0', 0],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['€ 1 234', 123400],
  ['1\u202f234,56\u00a0€', 123456],
  ["1'234.50", 123450],
  ['1.234', 123400],
  ['1,234', 123400],
  ['1.234.567', 123456700],
  ['+€12,000.00', 1200000],
  [' 40 EUR ', 4000],
  ['40 euro', 4000],
])('reads %j as %i cents', (text, amountCents) => {
  expect(parseAmount(text)).toEqual({isValid: true, amountCents});
});

test.each([
  ['', 'amountRequired'],
  ['€', 'amountRequired'],
  ['-5', 'amountNegative'],
  [',', 'amountInvalid'],
  ['abc', 'amountInvalid'],
  ['0.123', 'amountInvalid'],
  ['1234.567', 'amountInvalid'],
  ['1.23.4', 'amountInvalid'],
  ['12 50', 'amountInvalid'],
  ['1e5', 'amountInvalid'],
  ['$12', 'amountInvalid'],
  ['12€50', 'amountInvalid'],
  ['100.000.000', 'amountTooLarge'],
])('rejects %j with %s', (text, errorCode) => {
  expect(parseAmount(text)).toEqual({isValid: false, errorCode});
});
