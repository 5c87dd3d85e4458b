import {transferSettingsRecord} from './transferSettings';

const {savingsIban} = transferSettingsRecord.schema.shape;

test('normalizes a typed IBAN', () => {
  expect(savingsIban.parse('it60 x054 2811 1010 0000 0123 456')).toBe(
    'IT60X0542811101000000123456',
  );
});

test('accepts an account in another SEPA country', () => {
  expect(savingsIban.safeParse('DE89370400440532013000').success).toBe(true);
});

test.each([
  ['IT61X0542811101000000123456', 'ibanInvalid'],
  ['SA0380000000608010167519', 'ibanOutsideSepa'],
])('rejects %s with %s', (iban, expected) => {
  expect(savingsIban.safeParse(iban).error?.issues[0]?.message).toBe(expected);
});
