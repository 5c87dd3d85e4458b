import {buildAnswers, buildSetup} from '../../test/factories/questionnaire';
import type {IsoDate} from '../dates/isoDate';
import {createSetupQuestionnaire} from './questionnaire';
import {restoreAnswers} from './setupDraft';

function restoreOctoberDraft(today: IsoDate) {
  const [{cutoffDate}, answers] = buildSetup(
    {
      priorYear: {revenueCents: '30000'},
      currentYear: {revenueCents: '36000'},
      period: {hasChangedRegime: true},
      opening: {unpaidEntryIds: ['june']},
    },
    '2026-10-15',
  );
  const initialAnswers = buildAnswers(createSetupQuestionnaire('user', today));
  return restoreAnswers(initialAnswers, {cutoffDate, answers}, today);
}

test('restores this year’s revenue on the same day', () => {
  expect(restoreOctoberDraft('2026-10-15').currentYear.revenueCents).toBe('36000');
});

test('clears this year’s revenue on a later day', () => {
  expect(restoreOctoberDraft('2026-10-16').currentYear.revenueCents).toBe('');
});

test('restores last year’s revenue until the year ends', () => {
  expect(restoreOctoberDraft('2026-12-31').priorYear.revenueCents).toBe('30000');
});

test('clears last year’s revenue in a new year', () => {
  expect(restoreOctoberDraft('2027-01-01').priorYear.revenueCents).toBe('');
});

test('restores the partita IVA in a new year', () => {
  expect(restoreOctoberDraft('2027-01-01').profile.partitaIva).toBe('12345678903');
});

test('clears the change of regime in a new year', () => {
  expect(restoreOctoberDraft('2027-01-01').period.hasChangedRegime).toBe(false);
});

test('keeps a deadline unticked on a later day', () => {
  expect(restoreOctoberDraft('2026-10-16').opening.unpaidEntryIds).toEqual(['june']);
});
