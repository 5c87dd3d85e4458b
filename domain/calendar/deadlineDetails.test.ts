import {buildPosition, buildSecondYearInput, getEntry, payEntry} from '../../test/factories/tax';
import type {TaxInput} from '../tax/taxContext';
import {getDeadlineDetails} from './deadlineDetails';
import {buildInstalmentPlan} from './instalmentPlans';

const JUNE = '2027-06-30';

function getDetails(input: TaxInput, entryId: string) {
  const position = buildPosition(input);
  return getDeadlineDetails(position, getEntry(position, entryId));
}

function buildSplitInput(): TaxInput {
  const position = buildPosition(buildSecondYearInput());
  const {record} = buildInstalmentPlan(position, getEntry(position, JUNE), 3);
  return buildSecondYearInput({deadlines: [record]});
}

test('lets a later instalment change the plan', () => {
  expect(getDetails(buildSplitInput(), '2027-07-16').splittableEntry?.id).toBe(JUNE);
});

test('locks the plan once an instalment is paid', () => {
  expect(getDetails(payEntry(buildSplitInput(), JUNE), '2027-07-16').splittableEntry).toBeNull();
});

test('offers no accountant’s amounts for a paid deadline', () => {
  expect(getDetails(payEntry(buildSecondYearInput(), JUNE), JUNE).canOverride).toBe(false);
});

test.each([
  ['2027-11-30', true],
  [JUNE, false],
])('in a year without revenue, %s has the previsionale warning: %s', (entryId, expected) => {
  expect(getDetails(buildSecondYearInput(), entryId).previsionale !== null).toBe(expected);
});
