import {buildPosition, buildSecondYearInput, payEntry} from '../../test/factories/tax';
import type {TaxInput} from '../tax/taxContext';
import {planReminders} from './reminders';

function listJuneTriggers(input: TaxInput, now: string): string[] {
  return planReminders(buildPosition(input).calendar, Date.parse(now))
    .filter(({entry}) => entry.id === '2027-06-30')
    .map(({triggerAtMs}) => new Date(triggerAtMs).toISOString());
}

test('reminds 30, 7 and 1 day before, at 09:00 in Rome', () => {
  expect(listJuneTriggers(buildSecondYearInput(), '2027-01-08T12:00:00Z')).toEqual([
    '2027-05-31T07:00:00.000Z',
    '2027-06-23T07:00:00.000Z',
    '2027-06-29T07:00:00.000Z',
  ]);
});

test('plans no reminder in the past', () => {
  expect(listJuneTriggers(buildSecondYearInput(), '2027-06-23T07:00:00Z')).toEqual([
    '2027-06-29T07:00:00.000Z',
  ]);
});

test('plans no reminder for a paid deadline', () => {
  expect(
    listJuneTriggers(payEntry(buildSecondYearInput(), '2027-06-30'), '2027-01-08T12:00:00Z'),
  ).toEqual([]);
});
