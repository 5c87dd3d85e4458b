import {buildRows, buildTextBox} from '../../../../test/factories/textBoxes';
import {extractDate} from './extractDate';
import {groupRows} from './groupRows';

const TODAY = '2026-10-15';

test.each([
  ['07-10-2025 12:30', '2025-10-07'],
  ['12/10/25', '2025-10-12'],
  ['3/4/2026', '2026-04-03'],
  ['18.04.2020', '2020-04-18'],
  ['2026-05-21', '2026-05-21'],
  ['09 dic 2017', '2017-12-09'],
  ['5 settembre 2026', '2026-09-05'],
  ['2. Oktober 2026', '2026-10-02'],
  ['O7/1O/2O25', '2025-10-07'],
  ['0710-2025 12:30', '2025-10-07'],
])('parses %s', (line, expectedDate) => {
  expect(extractDate(buildRows([line]), TODAY)).toBe(expectedDate);
});

test.each([
  ['01/11/2115:35', '2021-11-01'],
  ['02/03/240RA 09:12', '2024-03-02'],
  ['09/08/2000:05', '2020-08-09'],
  ['09/08/202210:05', '2022-08-09'],
  ['0710-202512:30', '2025-10-07'],
  ['0041015/06/202218:13', '2022-06-15'],
])('separates the date from the adjoining digits in %s', (line, expectedDate) => {
  expect(extractDate(buildRows([line]), TODAY)).toBe(expectedDate);
});

test('prefers the date that has a time', () => {
  expect(extractDate(buildRows(['Ordine 01/09/2026', '03/09/2026 18:20']), TODAY)).toBe(
    '2026-09-03',
  );
});

test('takes the date of issue of a ticket, not that of the journey', () => {
  const rows = buildRows(['Partenza 20/09/2026 08:35', 'Emesso il 12/09/2026']);

  expect(extractDate(rows, TODAY)).toBe('2026-09-12');
});

test('takes the date of payment of an overnight parking receipt', () => {
  const rows = buildRows(['Ingresso 11/09/26 22:10', 'Pagamento 12/09/26 01:05']);

  expect(extractDate(rows, TODAY)).toBe('2026-09-12');
});

test('accepts today', () => {
  expect(extractDate(buildRows(['15/10/2026']), TODAY)).toBe('2026-10-15');
});

test.each([
  ['a future date', ['16/10/2026']],
  ['a date that does not exist', ['31/02/2026']],
  ['a day that has lost a digit', ['1/04/26']],
  ['an expiry date', ['Punti in scadenza il 30/09/2026']],
  ['a travel date', ['Data viaggio 20/09/2026 09:40']],
  ['a telephone number', ['Tel. 02.11.20.45']],
  ['two equally likely dates', ['01/09/2026', '03/09/2026']],
])('returns null for %s', (_reason, lines) => {
  expect(extractDate(buildRows(lines), TODAY)).toBeNull();
});

test('returns null for a date that was read with low confidence', () => {
  expect(extractDate(groupRows([buildTextBox('03/09/2026', {confidence: 0.6})]), TODAY)).toBeNull();
});
