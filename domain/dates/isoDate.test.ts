import {addDays, addMonths, countDaysBetween, getMonthEnd, getQuarter, isIsoDate} from './isoDate';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['8/1/2027', false],
])('isIsoDate(%j) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test('adds days across a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('clamps the day when adding months', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('counts days across a daylight saving change', () => {
  expect(countDaysBetween('2026-10-15', '2026-11-30')).toBe(46);
});

test('finds the end of a leap February', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('assigns 1 April to the second quarter', () => {
  expect(getQuarter('2027-04-01')).toBe(2);
});
