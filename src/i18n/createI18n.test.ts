import {createI18n} from './createI18n';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, '0 documenti'],
  [1, '1 documento'],
  [2, '2 documenti'],
])('pluralizes %i without Intl.PluralRules, which Hermes lacks', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(createI18n('it').t('accountant.documentCount', {count})).toBe(expected);
});
