import {getYear, listYears} from '../dates/isoDate';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {getYearRules} from '../tax/estimate/yearRules';
import type {Answers} from './answers';
import type {Questionnaire} from './questionnaire';
import {listInpsReductions} from './settingsOptions';
import type {Regime} from './taxProfile';

export const OTHER_REGIMES = {forfettario: 'ordinario', ordinario: 'forfettario'} as const;

/** Returns the years after the start year from which a change of settings can apply. */
export function listChangeYears({context}: TaxPosition): number[] {
  const secondYear = getYear(context.profile.startDate) + 1;
  return listYears(Math.max(secondYear, context.firstYear), context.currentYear + 1);
}

/** Returns the regime of `year` as it will be once `answers` are saved. */
export function getAnsweredRegime(
  {scope, position, cutoffDate}: Questionnaire,
  {settings, period}: Answers,
  year: number,
): Regime {
  if (scope !== 'setup' && scope !== 'regime') {
    return getYearRules(position.context, year).regime;
  }
  const isOtherRegime = period.hasChangedRegime && year < getYear(cutoffDate);
  return isOtherRegime ? OTHER_REGIMES[settings.regime] : settings.regime;
}

/** Returns the years under `regime` that the answers can affect, up to next year. */
export function listRegimeYears(
  questionnaire: Questionnaire,
  answers: Answers,
  regime: Regime,
): number[] {
  const {scope, position, cutoffDate} = questionnaire;
  const firstYear = Math.max(
    getYear(cutoffDate) - 1,
    getYear(answers.profile.startDate || cutoffDate),
    scope === 'regime' ? (answers.period.fromYear ?? 0) : 0,
  );
  return listYears(firstYear, position.context.currentYear + 1).filter(
    year => getAnsweredRegime(questionnaire, answers, year) === regime,
  );
}

export function listAvailableReductions(questionnaire: Questionnaire, answers: Answers) {
  const hasForfettarioYear = listRegimeYears(questionnaire, answers, 'forfettario').length > 0;
  return listInpsReductions(
    hasForfettarioYear ? 'forfettario' : 'ordinario',
    answers.profile.startDate,
  );
}
