import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import {DAY_MS, getRomeDate, getRomeEpochMs, getRomeOffsetMs, MINUTE_MS} from './romeTime';

dayjs.extend(timezone);

test('matches the timezone plugin around 01:00 UTC of every Sunday in six years', () => {
  const firstSundayMs = Date.parse('2024-01-07T01:00:00Z');
  const instants = Array.from(
    {length: 313},
    (_, week) => firstSundayMs + week * 7 * DAY_MS,
  ).flatMap(epochMs => [epochMs - MINUTE_MS, epochMs]);

  expect(instants.map(getRomeOffsetMs)).toEqual(
    instants.map(epochMs => dayjs(epochMs).tz('Europe/Rome').utcOffset() * MINUTE_MS),
  );
});

test('starts the new year at 23:00 UTC', () => {
  expect(getRomeDate(Date.parse('2026-12-31T23:00:00Z'))).toBe('2027-01-01');
});

test.each([
  ['2027-03-28', 0, '2027-03-27T23:00:00Z'],
  ['2027-03-28', 9, '2027-03-28T07:00:00Z'],
  ['2027-10-31', 0, '2027-10-30T22:00:00Z'],
  ['2027-10-31', 9, '2027-10-31T08:00:00Z'],
])('converts %s at %i:00 in Rome to %s', (date, hour, expected) => {
  expect(getRomeEpochMs(date, hour)).toBe(Date.parse(expected));
});
