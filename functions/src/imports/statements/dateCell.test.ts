import {isDateCell, readDateCell} from './dateCell';

test.each([
  '2026-05-23',
  '2026/5/23',
  '20260523',
  '23/5/26',
  '23-05-2026 13:43:54.496',
  '23 maggio 2026',
  'sabato 23 mag 2026',
  '23-May-26',
  46_165,
])('reads %s as 23 May 2026', cell => {
  expect(readDateCell(cell).dayFirst).toBe('2026-05-23');
});

test('reads a leading month name as month first only', () => {
  expect(readDateCell('May 3, 2026')).toEqual({dayFirst: null, monthFirst: '2026-05-03'});
});

test('moves the last UTC hour of a year into the next year', () => {
  expect(readDateCell('2025-12-31 23:30:00', true).dayFirst).toBe('2026-01-01');
});

test('applies the offset that a timestamp states', () => {
  expect(readDateCell('2025-12-31T20:30:00-05:00').dayFirst).toBe('2026-01-01');
});

test('keeps the date of a local time', () => {
  expect(readDateCell('2025-12-31 23:30:00').dayFirst).toBe('2025-12-31');
});

test.each(['', '30/02/2026', '2026-13-01', '12,50', 'Totale'])('finds no date in "%s"', cell => {
  expect(isDateCell(cell)).toBe(false);
});
