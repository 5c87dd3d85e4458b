import {buildReviewSources, buildTaxPractice} from '../../test/factories/accountant';
import {buildIncome, listQuarterlyDates} from '../../test/factories/tax';
import {listQuarterPackages} from './quarterPackages';

function listPackageIds(overrides: Partial<Parameters<typeof listQuarterPackages>[0]> = {}) {
  const transactions = listQuarterlyDates(2026, 2027).map(date => buildIncome(date, 100_000));
  return listQuarterPackages({
    practice: buildTaxPractice({enabledDate: '2026-10-15'}),
    storedRequestIds: [],
    sources: buildReviewSources({transactions}),
    today: '2026-12-31',
    getTitle: () => 'Trimestre',
    ...overrides,
  }).map(({request}) => request.id);
}

test('starts with the quarter that ended before the practice was switched on', () => {
  expect(listPackageIds()).toEqual(['quarter-2026-3']);
});

test('adds a package on the day after a quarter ends', () => {
  expect(listPackageIds({today: '2027-01-01'})).toEqual(['quarter-2026-3', 'quarter-2026-4']);
});

test('omits a quarter that has a request', () => {
  expect(listPackageIds({storedRequestIds: ['quarter-2026-3']})).toEqual([]);
});

test('omits a quarter without documents', () => {
  expect(listPackageIds({sources: buildReviewSources()})).toEqual([]);
});

test('prepares nothing while the practice is switched off', () => {
  expect(listPackageIds({practice: buildTaxPractice({isEnabled: false})})).toEqual([]);
});
