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
  const {profile, settings, activity, period, priorYear} = draft.answers;
  const isSameYear = getYear(draft.cutoffDate) === getYear(cutoffDate);
  return {...initialAnswers, profile, settings, activity, ...(isSameYear && {period, priorYear})};
}
