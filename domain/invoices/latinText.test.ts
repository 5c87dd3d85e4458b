import fc from 'fast-check';
import {createRequiredLatinTextSchema, toLatinText} from './latinText';

test.each([
  ['Forlì Straße «ñ» 20°', 'Forlì Straße «ñ» 20°'],
  ['D’Angelo “Alba” – fine…', 'D\'Angelo "Alba" - fine...'],
  ['50\u202f€', '50 EUR'],
  ['caffe\u0300', 'caffè'],
  ['Łódź Ștefan', 'Lódz Stefan'],
  ['logo 🎨 nuovo\u200b', 'logo nuovo'],
  ['uno\ndue\u0007', 'uno due'],
])('converts %j to %j', (text, expectedText) => {
  expect(toLatinText(text)).toBe(expectedText);
});

test('returns only printable Latin-1 for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(toLatinText(text)).toMatch(/^[\u0020-\u007e\u00a0-\u00ff]*$/);
    }),
  );
});

test.each([
  ['Cyrillic', 'OOO Ромашка', 'latinTextRequired'],
  ['only an emoji', '🎨', 'required'],
  ['text that is too long after substitution', '€€€€', 'textTooLong'],
])('refuses %s', (_label, text, expectedCode) => {
  const {error} = createRequiredLatinTextSchema(10).safeParse(text);
  expect(error?.issues[0]?.message).toBe(expectedCode);
});
