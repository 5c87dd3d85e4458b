import {buildAnswers, buildSetup, type AnswerChanges} from '../../test/factories/questionnaire';
import {buildIncome, buildPosition, buildTaxInput, getEntry} from '../../test/factories/tax';
import {buildProfileChange} from '../taxProfile/profileChange';
import {createQuestionnaire} from '../taxProfile/questionnaire';
import {getEntryAmount} from './calendarEntry';

const JULY = '2026-07-20';

/** A user who finishes setup in October 2026, then imports €30,000 of income from 2025. */
function buildImportInput(setupAnswers: AnswerChanges = {}) {
  const {profile, deadlines} = buildProfileChange(...buildSetup(setupAnswers));
  const transactions = [buildIncome('2025-05-10', 30_000_00)];
  return buildTaxInput({profile, deadlines: deadlines.saved, transactions});
}

function reviewPastDeadlines(changes: AnswerChanges = {}) {
  const questionnaire = createQuestionnaire('pastDeadlines', buildImportInput());
  return buildProfileChange(questionnaire, buildAnswers(questionnaire, changes));
}

test.each([
  ['blank figures', {}],
  ['last year’s tax alone', {priorYear: {taxCents: '1170'}}],
])('counts a deadline that an import reveals as paid, after setup with %s', (_title, answers) => {
  expect(getEntryAmount(getEntry(buildPosition(buildImportInput(answers)), JULY))).toMatchObject({
    label: 'paidTotal',
    amountCents: 10_295_15,
  });
});

test('reports that it assumed a payment', () => {
  expect(buildPosition(buildImportInput()).notices.hasAssumedPayments).toBe(true);
});

test('stores an assumed payment that the user confirms', () => {
  expect(reviewPastDeadlines().deadlines.saved).toMatchObject([{id: 'opening-2026-07-20'}]);
});

test('makes an assumed deadline overdue when the user unticks it', () => {
  const {position} = reviewPastDeadlines({opening: {unpaidEntryIds: [JULY]}});

  expect(getEntry(position, JULY).state).toBe('overdue');
});

test('does not assume a payment that the user ticked and then undid', () => {
  const input = buildImportInput({priorYear: {revenueCents: '30000'}});

  expect(getEntry(buildPosition({...input, deadlines: []}), JULY).state).toBe('overdue');
});
