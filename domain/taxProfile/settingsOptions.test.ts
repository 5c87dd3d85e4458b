import {addizionaleRateInputSchema, listInpsReductions} from './settingsOptions';

test.each([
  ['forfettario', '2025-03-01', ['forfettario35', 'firstEnrolment50', 'pensioner50']],
  ['ordinario', '2026-03-01', ['pensioner50']],
] as const)(
  'offers a %s who started on %s only the reductions that can apply',
  (regime, startDate, expected) => {
    expect(listInpsReductions(regime, startDate)).toEqual(expected);
  },
);

test('refuses an addizionale with a misplaced decimal comma', () => {
  expect(addizionaleRateInputSchema.safeParse('17,3').error?.issues).toMatchObject([
    {message: 'addizionaleRateTooHigh'},
  ]);
});
