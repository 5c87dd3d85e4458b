import {createI18n} from './createI18n';

test.each([
  ['en', '10,000 invoices'],
  ['it', '10.000 fatture'],
] as const)('groups the digits of a count in locale %s', (locale, expected) => {
  expect(createI18n(locale).t('imports.counts.invoices', {count: 10_000})).toBe(expected);
});
