import {createPosition, createSecondYearInput, getEntry, payEntry} from '../../test/factories/tax';
import type {TaxInput} from '../tax/taxContext';
import {getDeadlineDetails} from './deadlineDetails';
import {buildInstalmentPlan} from './instalmentPlans';

const JUNE = '2027-06-30';

function getDetails(input: TaxInput, entryId: string) {
  const position = createPosition(input);
  return getDeadlineDetails(position, getEntry(position, entryId));
}

function createSplitInput(): TaxInput {
  const position = createPosition(createSecondYearInput());
  const {record} = buildInstalmentPlan(position, getEntry(position, JUNE), 3);
  return createSecondYearInput({deadlines: [record]});
}

test('lets a later instalment change the plan', () => {
  expect(getDetails(createSplitInput(), '2027-07-16').splittableEntry?.id).toBe(JUNE);
});

test('locks the plan once an instalment is paid', () => {
  expect(getDetails(payEntry(createSplitInput(), JUNE), '2027-07-16').splittableEntry).toBeNull();
});

test('offers no accountant’s amounts for a paid deadline', () => {
  expect(getDetails(payEntry(createSecondYearInput(), JUNE), JUNE).canOverride).toBe(false);
});

test.each([
  ['2027-11-30', true],
  [JUNE, false],
])('in a year without revenue, %s has the previsionale warning: %s', (entryId, expected) => {
  expect(getDetails(createSecondYearInput(), entryId).previsionale !== null).toBe(expected);
});
