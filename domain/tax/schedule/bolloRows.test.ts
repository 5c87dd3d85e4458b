import {buildPosition} from '../../../test/factories/tax';

function buildInvoices(date: string, count: number) {
  return Array.from({length: count}, (_, index) => ({
    id: `${date}-${index}`,
    date,
    vatCents: 0,
    hasBollo: true,
  }));
}

test.each([
  ['defers a small first quarter to November', '2026-02-10', 3, '2026-11-30', 6_00],
  ['does not defer a first quarter above €5,000', '2026-02-10', 2501, '2026-06-01', 5_002_00],
  ['schedules the fourth quarter for the end of February', '2026-10-10', 1, '2027-03-01', 2_00],
])('%s', (_title, date, count, dueDate, openCents) => {
  const {rows} = buildPosition({invoices: buildInvoices(date, count)}).schedule;

  expect(rows.filter(row => row.key.levy === 'bollo')).toMatchObject([{dueDate, openCents}]);
});
