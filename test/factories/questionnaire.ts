import type {IsoDate} from '../../domain/dates/isoDate';
import type {InputFormatters} from '../../domain/records/InputFormatters';
import type {Answers} from '../../domain/taxProfile/answers';
import {getInitialAnswers} from '../../domain/taxProfile/initialAnswers';
import {createSetupQuestionnaire, type Questionnaire} from '../../domain/taxProfile/questionnaire';

export type AnswerChanges = {[Group in keyof Answers]?: Partial<Answers[Group]>};

const FORMATTERS: InputFormatters = {
  formatAmountInput: amountCents => (amountCents === null ? '' : (amountCents / 100).toFixed(2)),
  formatPercentInput: rate => (rate * 100).toFixed(2),
};

export function buildAnswers(questionnaire: Questionnaire, changes: AnswerChanges = {}): Answers {
  const answers = getInitialAnswers(questionnaire, FORMATTERS);
  return {
    profile: {...answers.profile, ...changes.profile},
    settings: {...answers.settings, ...changes.settings},
    priorYear: {...answers.priorYear, ...changes.priorYear},
    currentYear: {...answers.currentYear, ...changes.currentYear},
    activity: {...answers.activity, ...changes.activity},
    period: {...answers.period, ...changes.period},
    opening: {...answers.opening, ...changes.opening},
  };
}

/** By default a forfettario at 78% and 5%, in gestione separata, with an ISA, since 2025. */
export function buildSetup(changes: AnswerChanges = {}, today: IsoDate = '2026-10-15') {
  const questionnaire = createSetupQuestionnaire('user', today);
  const answers = buildAnswers(questionnaire, {
    activity: {isChosen: true},
    ...changes,
    profile: {
      partitaIva: '12345678903',
      startDate: '2025-01-01',
      isStartupRateEligible: true,
      ...changes.profile,
    },
    settings: {coefficient: 0.78, hasIsa: true, fund: 'separata', ...changes.settings},
  });
  return [questionnaire, answers] as const;
}
