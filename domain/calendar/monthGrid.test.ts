import {listMonthWeeks} from './monthGrid';

test('puts a Sunday the 1st at the end of the first week', () => {
  expect(listMonthWeeks('2026-11')[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
});

test('ends a leap February on the 29th', () => {
  expect(listMonthWeeks('2028-02')[4]).toEqual([
    '2028-02-28',
    '2028-02-29',
    null,
    null,
    null,
    null,
    null,
  ]);
});

test.each([
  ['2027-02', 4],
  ['2026-10', 5],
  ['2026-11', 6],
])('%s has %i weeks', (month, expectedCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedCount);
});
