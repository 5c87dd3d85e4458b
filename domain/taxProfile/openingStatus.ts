import {getVatAccontoDueDate, getVatDueDate} from '../calendar/dueDates';
import {getYear, type IsoDate} from '../dates/isoDate';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {getYearRules} from '../tax/estimate/yearRules';
import type {TaxContext} from '../tax/taxContext';

/** True if a blank VAT figure can hide a payment that is still to come. */
function isVatMissing(context: TaxContext): boolean {
  const {profile, openingRemainders, today} = context;
  if (!profile.openingFigures) {
    return false;
  }
  const {cutoffDate, priorYear, currentYear} = profile.openingFigures;
  const cutoffYear = getYear(cutoffDate);
  const isOrdinario = (year: number) => getYearRules(context, year).regime === 'ordinario';
  // Revenue that transactions itemise carries its own VAT.
  const needsVat = (year: number, dueDate: IsoDate) =>
    today <= dueDate && isOrdinario(year) && Boolean(openingRemainders.get(year)?.revenueCents);
  const priorYearDueDate = isOrdinario(cutoffYear)
    ? getVatAccontoDueDate(cutoffYear)
    : getVatDueDate(cutoffYear - 1, 4);
  return (
    (priorYear.lastQuarterVatCents === null && needsVat(cutoffYear - 1, priorYearDueDate)) ||
    (currentYear.unpaidVatCents === null && needsVat(cutoffYear, getVatDueDate(cutoffYear, 4)))
  );
}

/** Returns the gap in the opening figures that affects the estimate most. */
export function getOpeningStatus({context, notices}: TaxPosition) {
  if (notices.missingRevenueYears.length > 0) {
    return 'missingRevenue';
  }
  if (notices.hasAssumedPayments) {
    return 'assumedPayments';
  }
  if (notices.hasUnpaidDeadlinesBeforeSetup) {
    return 'unpaidBeforeSetup';
  }
  if (isVatMissing(context)) {
    return 'missingVat';
  }
  return notices.assumptions.length > 0 ? 'assumptions' : 'complete';
}
