import {customDeadlineFormSchema} from './customDeadline';

test.each([
  ['180,50', 180_50],
  ['', null],
])('converts a form with the amount "%s" to record fields', (amount, amountCents) => {
  const fields = customDeadlineFormSchema.parse({title: ' INAIL ', date: '2027-02-16', amount});

  expect(fields).toEqual({kind: 'custom', title: 'INAIL', date: '2027-02-16', amountCents});
});
