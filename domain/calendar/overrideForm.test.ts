import {overrideFormSchema} from './overrideForm';

test.each([
  ['an amount to pay', {amount: '1.250,50', isCredit: false}, 1_250_50],
  ['a credit', {amount: '300', isCredit: true}, -300_00],
  ['a credit of zero', {amount: '0', isCredit: true}, 0],
  ['a blank row', {amount: '', isCredit: true}, null],
])('converts %s', (_title, row, expectedCents) => {
  expect(overrideFormSchema.parse({rows: {row}}).rows.row).toBe(expectedCents);
});
