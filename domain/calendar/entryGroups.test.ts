import {buildPosition, buildSecondYearInput, payEntry} from '../../test/factories/tax';
import {
  getInitialMonth,
  groupAllEntries,
  groupSelectedEntries,
  type EntryGroup,
} from './entryGroups';

const TODAY = '2027-10-15';

const input = buildSecondYearInput({today: TODAY});
const {calendar} = buildPosition(input);

function summarizeGroups(groups: EntryGroup[]) {
  return groups.map(({kind, entries}) => [kind, ...entries.map(entry => entry.id)]);
}

test('lists overdue deadlines first, then the coming ones by year', () => {
  expect(summarizeGroups(groupAllEntries(calendar, TODAY))).toEqual([
    ['overdue', '2027-06-30'],
    ['upcoming', '2027-11-02', '2027-11-30'],
    ['upcoming', '2028-10-31'],
  ]);
});

test('lists a paid deadline last', () => {
  const position = buildPosition(payEntry(input, '2027-06-30'));

  expect(summarizeGroups(groupAllEntries(position.calendar, TODAY)).pop()).toEqual([
    'past',
    '2027-06-30',
  ]);
});

test('shows the deadlines of a month, then the later ones', () => {
  expect(
    summarizeGroups(groupSelectedEntries(calendar, TODAY, {month: '2027-11', date: null})),
  ).toEqual([
    ['month', '2027-11-02', '2027-11-30'],
    ['later', '2028-10-31'],
  ]);
});

test('shows a selected day without deadlines as an empty group', () => {
  const selection = {month: '2027-11', date: '2027-11-10'};

  expect(summarizeGroups(groupSelectedEntries(calendar, TODAY, selection))).toEqual([
    ['day'],
    ['later', '2027-11-30', '2028-10-31'],
  ]);
});

test.each([
  ['the month of a deadline that is due soon', '2027-10-15', '2027-11'],
  ['the current month when the next deadline is far off', '2027-01-08', '2027-01'],
])('opens on %s', (_title, today, expectedMonth) => {
  expect(getInitialMonth(buildPosition({...input, today}).calendar, today)).toBe(expectedMonth);
});
