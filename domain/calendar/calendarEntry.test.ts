import {buildIncome, buildPosition, buildTaxProfile} from '../../test/factories/tax';
import {listNextEntries} from './calendarEntry';

test('the next entries include the next payment when three filings precede it', () => {
  const today = '2027-01-08';
  const {calendar} = buildPosition({
    profile: buildTaxProfile({regime: 'ordinario'}),
    transactions: [buildIncome('2026-02-10', 40_000_00)],
    today,
  });

  expect(listNextEntries(calendar, today, 3).map(({date}) => date)).toEqual([
    '2027-03-01',
    '2027-04-30',
    '2027-06-30',
  ]);
});
