import {codiceFiscaleSchema, personalCodiceFiscaleSchema} from './codiceFiscale';

test.each([
  ['a man', 'RSSMRA80A01H501U'],
  ['a woman', 'BNCGLI85M41F205B'],
  ['a person born abroad', 'SMTJHN85C15Z114Z'],
  ['omocodia in one digit', 'RSSMRA80A01H50MM'],
  ['omocodia in every digit', 'RSSMRAULALMHRLMD'],
  ['an organisation', '01234560587'],
])('accepts the code for %s', (_label, code) => {
  expect(codiceFiscaleSchema.parse(code)).toBe(code);
});

test.each([
  ['rss mra 80a01 h501u', 'RSSMRA80A01H501U'],
  ['IT RSSMRA80A01H501U', 'RSSMRA80A01H501U'],
  ['it01234560587', '01234560587'],
])('normalizes %s', (text, expectedCode) => {
  expect(codiceFiscaleSchema.parse(text)).toBe(expectedCode);
});

test('keeps the letters IT when they belong to the surname', () => {
  expect(codiceFiscaleSchema.parse('itomra80a01h501f')).toBe('ITOMRA80A01H501F');
});

test.each([
  ['an incorrect check letter', 'BNCGLI85M41F205Z'],
  ['a birth on 30 February', 'RSSMRA80B30H501X'],
  ['15 characters', 'RSSMRA80A01H501'],
  ['an incorrect check digit', '01234567890'],
])('refuses %s', (_label, code) => {
  expect(codiceFiscaleSchema.safeParse(code).error?.issues[0]?.message).toBe(
    'codiceFiscaleInvalid',
  );
});

test('refuses the 11-digit form where a personal code is required', () => {
  expect(personalCodiceFiscaleSchema.safeParse('01234560587').success).toBe(false);
});
