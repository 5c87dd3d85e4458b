import {getYear, type IsoDate} from '../dates/isoDate';
import type {Answers} from './answers';

/** The answers of an unfinished setup. */
export interface SetupDraft {
  /** The day to which the answers' years and totals refer. */
  cutoffDate: IsoDate;
  answers: Answers;
}

/** Returns `initialAnswers` with those answers of `draft` that still hold on `cutoffDate`. */
export function restoreAnswers(
  initialAnswers: Answers,
  draft: SetupDraft,
  cutoffDate: IsoDate,
): Answers {
  if (draft.cutoffDate === cutoffDate) {
    return draft.answers;
  }
  const {currentYear, priorYear, period} = initialAnswers;
  return getYear(draft.cutoffDate) === getYear(cutoffDate)
    ? {...draft.answers, currentYear}
    : {...draft.answers, currentYear, priorYear, period};
}
