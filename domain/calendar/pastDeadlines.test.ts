import {buildPosition, buildTaxInput, buildTaxProfile} from '../../test/factories/tax';
import {listPastDeadlines} from './pastDeadlines';

const input = buildTaxInput({
  profile: buildTaxProfile({
    startDate: '2025-01-01',
    inpsFund: 'artcom',
    coefficient: 0.67,
    isStartupRateEligible: false,
    openingFigures: {cutoffDate: '2026-10-15', priorYear: {revenueCents: 40_000_00}},
  }),
});

function listOverdueDates(unpaidEntryIds: string[]): string[] {
  const deadlines = listPastDeadlines(input, unpaidEntryIds).flatMap(({payment}) => payment ?? []);
  const {calendar} = buildPosition({...input, deadlines});
  return calendar.filter(entry => entry.state === 'overdue').map(entry => entry.date);
}

test('leaves nothing overdue when every past deadline is ticked', () => {
  expect(listOverdueDates([])).toEqual([]);
});

test('leaves an unticked deadline overdue', () => {
  expect(listOverdueDates(['2026-08-20'])).toEqual(['2026-08-20']);
});

test('deducts the ticked fixed contributions from the tax of a later saldo', () => {
  const saldo = listPastDeadlines(input).find(({entry}) => entry.date === '2026-07-20');

  expect(saldo?.entry.total.amountCents).toBe(8_215_04);
});
