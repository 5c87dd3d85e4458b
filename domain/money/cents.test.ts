import {multiplyCents, roundHalfUp, roundToEuro, sumCents} from './cents';

test('rounds a half that floating point stores just below it upward', () => {
  expect(roundHalfUp(1.005 * 100)).toBe(101);
});

test('rounds a negative half away from zero', () => {
  expect(roundHalfUp(-2.5)).toBe(-3);
});

test('never returns negative zero', () => {
  expect(roundHalfUp(-0.2)).toBe(0);
});

test.each([
  [12349, 12300],
  [12350, 12400],
])('rounds %i cents to %i', (amountCents, expectedCents) => {
  expect(roundToEuro(amountCents)).toBe(expectedCents);
});

test('rounds a product to the cent', () => {
  expect(multiplyCents(1025, 0.22)).toBe(226);
});

test('rejects a fractional amount', () => {
  expect(() => multiplyCents(12.5, 1)).toThrow('amountCents must be a safe integer, received 12.5');
});

test('sums the selected amounts', () => {
  expect(sumCents([{cents: 150}, {cents: -25}], item => item.cents)).toBe(125);
});
