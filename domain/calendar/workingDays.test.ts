import {getEasterMonday, postponeDueDate} from './workingDays';

test.each([
  ['keeps a working day', '2027-06-30', '2027-06-30'],
  ['moves a Sunday deadline to Monday', '2027-05-16', '2027-05-17'],
  ['moves a Saturday deadline to Monday', '2026-05-16', '2026-05-18'],
  ['moves past a Sunday and Ognissanti', '2027-10-31', '2027-11-02'],
  ['moves past Easter Monday', '2027-03-27', '2027-03-30'],
  ['moves past Christmas and Santo Stefano', '2028-12-25', '2028-12-27'],
  ['moves past the Festa della Repubblica', '2025-05-31', '2025-06-03'],
  ['moves past 4 October from 2026', '2027-10-04', '2027-10-05'],
  ['keeps 4 October before 2026', '2024-10-04', '2024-10-04'],
  ['moves 1 August to 20 August', '2025-08-01', '2025-08-20'],
  ['moves 16 August past a Sunday 20 August', '2028-08-16', '2028-08-21'],
  ['keeps 21 August', '2026-08-21', '2026-08-21'],
])('%s', (_title, date, expected) => {
  expect(postponeDueDate(date)).toBe(expected);
});

test.each([
  [2024, '2024-04-01'],
  [2025, '2025-04-21'],
  [2026, '2026-04-06'],
  [2038, '2038-04-26'],
  [2049, '2049-04-19'],
  [2076, '2076-04-20'],
])('finds Easter Monday of %d', (year, expected) => {
  expect(getEasterMonday(year)).toBe(expected);
});
