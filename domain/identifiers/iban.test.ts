import {ibanSchema} from './iban';

test('accepts an IBAN in lower case with spaces', () => {
  expect(ibanSchema.parse('it60 x054 2811 1010 0000 0123 456')).toBe('IT60X0542811101000000123456');
});

test('rejects an IBAN with a wrong check digit', () => {
  expect(ibanSchema.safeParse('IT61X0542811101000000123456').success).toBe(false);
});
