import * as z from 'zod';
import {getFirstUnpaidVatQuarter, getVatDueDate} from '../calendar/dueDates';
import {buildDate, getYear, type IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {percentInputSchema} from '../records/inputSchemas';
import {getTaxParameters} from '../tax/parameters';
import type {Regime, YearSettings} from './taxProfile';

type InpsReduction = NonNullable<YearSettings['inpsReduction']>;

/** Above every regional and municipal rate. It catches "17,3" typed for "1,73". */
const MAX_ADDIZIONALE_RATE = 0.05;

export const addizionaleRateInputSchema = percentInputSchema.pipe(
  z.number().max(MAX_ADDIZIONALE_RATE, withErrorCode('addizionaleRateTooHigh')),
);

/** Returns the last tax year in which the start-up rate can apply. */
export function getLastStartupYear(startDate: IsoDate): number {
  const startYear = getYear(startDate);
  return startYear + getTaxParameters(startYear).forfettario.startupYearCount - 1;
}

/** Returns the reductions that an artigiano or commerciante could have. */
export function listInpsReductions(regime: Regime, startDate: IsoDate): InpsReduction[] {
  const startYear = getYear(startDate);
  const reductions: InpsReduction[] = regime === 'forfettario' ? ['forfettario35'] : [];
  if (startYear === getTaxParameters(startYear).inpsReductions.firstEnrolmentYear) {
    reductions.push('firstEnrolment50');
  }
  return [...reductions, 'pensioner50'];
}

export function getUnpaidVatStartDate(year: number, cutoffDate: IsoDate): IsoDate {
  return buildDate(year, getFirstUnpaidVatQuarter(year, cutoffDate) * 3 - 2, 1);
}

/** True if the fourth quarter of the year before `cutoffDate` was not yet due on that date. */
export function isPriorYearVatPending(cutoffDate: IsoDate): boolean {
  return getVatDueDate(getYear(cutoffDate) - 1, 4) >= cutoffDate;
}
