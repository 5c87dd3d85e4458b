import {buildDate, countDaysBetween, getYear} from '../../dates/isoDate';
import {multiplyCents} from '../../money/cents';
import {getTaxParameters} from '../parameters';
import type {TaxContext} from '../taxContext';
import {computeRevenue} from './revenue';

export interface RevenueLimits {
  revenueCents: number;
  /** Above it, regime forfettario ends next year. */
  limitCents: number;
  /** Above it, the regime ends at once. It is never pro-rated. */
  exitLimitCents: number;
  /** What can still be collected within `limitCents`. */
  remainingCents: number;
  /** The days of activity that `limitCents` is pro-rated to. Null for a whole year. */
  activeDayCount: number | null;
  state: 'within' | 'aboveLimit' | 'aboveExitLimit';
}

const YEAR_DAY_COUNT = 365;

export function computeRevenueLimits(context: TaxContext, year: number): RevenueLimits {
  const {startDate} = context.profile;
  const {revenueLimitCents, exitLimitCents} = getTaxParameters(year).forfettario;
  const dayCount =
    getYear(startDate) === year
      ? Math.min(YEAR_DAY_COUNT, countDaysBetween(startDate, buildDate(year + 1, 1, 1)))
      : YEAR_DAY_COUNT;
  const limitCents = multiplyCents(revenueLimitCents, dayCount / YEAR_DAY_COUNT);
  const revenueCents = computeRevenue(context, year).amountCents;
  const lowerLimitState = revenueCents > limitCents ? 'aboveLimit' : 'within';
  return {
    revenueCents,
    limitCents,
    exitLimitCents,
    remainingCents: Math.max(0, limitCents - revenueCents),
    activeDayCount: dayCount < YEAR_DAY_COUNT ? dayCount : null,
    state: revenueCents > exitLimitCents ? 'aboveExitLimit' : lowerLimitState,
  };
}
