import {formatAmount, formatPercent, formatPlainAmount} from './formatAmount';

test.each([
  [123456, 'en', '€1,234.56'],
  [123456, 'it', '1.234,56\u00a0€'],
  [5, 'en', '€0.05'],
  [-123456789, 'en', '−€1,234,567.89'],
] as const)('formats %i cents in %s as %s', (amountCents, locale, expected) => {
  expect(formatAmount(amountCents, locale)).toBe(expected);
});

test('rounds to the euro on request', () => {
  expect(formatAmount(566368, 'en', {precision: 'euro'})).toBe('€5,664');
});

test('adds a plus sign on request', () => {
  expect(formatAmount(100, 'en', {hasPlusSign: true})).toBe('+€1.00');
});

test('omits the symbol and grouping from a plain amount', () => {
  expect(formatPlainAmount(123450, 'it')).toBe('1234,50');
});

test.each([
  [0.2607, '26,07%'],
  [1, '100%'],
  [0, '0%'],
])('formats the rate %d as %s', (rate, expected) => {
  expect(formatPercent(rate, 'it')).toBe(expected);
});
