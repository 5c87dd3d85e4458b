import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {listAvailableReductions} from './answeredYears';
import {createAnswersSchema, type AnswerName, type Answers} from './answers';
import type {Questionnaire} from './questionnaire';
import {listQuestions, type StepName} from './questions';

type Scope = Questionnaire['scope'];

const FIGURE_STEPS = ['priorYear', 'priorPayments', 'currentYear'] as const;

const STEPS_BY_SCOPE: Record<Scope, readonly StepName[]> = {
  setup: ['business', 'activity', 'startupRate', 'addizionali', 'pension', ...FIGURE_STEPS],
  business: ['business', 'startupRate'],
  regime: ['regime', 'activity', 'startupRate', 'addizionali'],
  activity: ['activity'],
  startupRate: ['startupRate'],
  addizionali: ['addizionali'],
  pension: ['pension'],
  openingFigures: FIGURE_STEPS,
  pastDeadlines: ['pastDeadlines'],
};

const YEARLY_SCOPES: Scope[] = ['regime', 'activity', 'addizionali', 'pension'];

/** True if the user chooses the year from which the answers apply. */
export function asksFromYear({scope}: Questionnaire): boolean {
  return YEARLY_SCOPES.includes(scope);
}

/** Returns the steps that apply. `pastDeadlines` may follow them, depending on their result. */
export function listSteps(questionnaire: Questionnaire, answers: Answers): StepName[] {
  return STEPS_BY_SCOPE[questionnaire.scope].filter(
    step => listQuestions(step, questionnaire, answers).length > 0,
  );
}

export function createStepSchema(step: StepName, questionnaire: Questionnaire) {
  const listNames = (answers: Answers) => listQuestions(step, questionnaire, answers);

  // A reduction can become unavailable when the user goes back and changes an earlier answer.
  function isReductionAvailable(answers: Answers): boolean {
    const {inpsReduction} = answers.settings;
    return (
      inpsReduction === null ||
      !listNames(answers).includes('settings.inpsReduction') ||
      listAvailableReductions(questionnaire, answers).includes(inpsReduction)
    );
  }

  return z
    .custom<Answers>()
    .refine(isReductionAvailable, {
      ...withErrorCode('answerRequired'),
      path: ['settings', 'inpsReduction'],
    })
    .pipe(createAnswersSchema(questionnaire.input.today, listNames));
}

/** Covers the questions of every step that applies. */
export function createQuestionnaireSchema(questionnaire: Questionnaire) {
  const periodNames: AnswerName[] = asksFromYear(questionnaire) ? ['period.fromYear'] : [];
  return createAnswersSchema(questionnaire.input.today, answers => [
    ...periodNames,
    ...listSteps(questionnaire, answers).flatMap(step =>
      listQuestions(step, questionnaire, answers),
    ),
  ]);
}
