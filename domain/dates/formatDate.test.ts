import {formatDate, formatTimestamp} from './formatDate';

test.each([
  ['en', 'Monday 30 November'],
  ['it', 'lunedì 30 novembre'],
] as const)('formats a date in %s', (locale, expected) => {
  expect(formatDate('2026-11-30', locale, 'weekdayDayMonth')).toBe(expected);
});

test('formats a timestamp in Rome time', () => {
  expect(formatTimestamp('2026-10-14T15:02:00.000Z', 'en')).toBe('14 Oct, 17:02');
});
