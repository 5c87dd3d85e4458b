import {
  optionalAmountInputSchema,
  percentInputSchema,
  positiveAmountInputSchema,
} from './inputSchemas';

test.each([
  ['0', 'amountZero'],
  ['x', 'amountInvalid'],
])('rejects the positive amount %j with %s', (text, errorCode) => {
  expect(positiveAmountInputSchema.safeParse(text).error?.issues).toMatchObject([
    {message: errorCode},
  ]);
});

test('reads a blank optional amount as null', () => {
  expect(optionalAmountInputSchema.parse(' ')).toBeNull();
});

test.each([
  ['1,73 %', 0.0173],
  ['22', 0.22],
])('reads the percentage %j as %d', (text, expectedRate) => {
  expect(percentInputSchema.parse(text)).toBe(expectedRate);
});

test('rejects a percentage above 100', () => {
  expect(percentInputSchema.safeParse('101').success).toBe(false);
});
