import {isAssumedPayment} from '../calendar/assumedPayments';
import type {CalendarEntry} from '../calendar/calendarEntry';
import {getMonth, getYear} from '../dates/isoDate';
import type {TaxProfile} from '../taxProfile/taxProfile';
import {countActiveMonths} from './estimate/inps';
import type {OpeningPaymentField} from './estimate/openingPayment';
import {getYearTotals} from './ledger';
import type {Schedule} from './schedule/computeSchedule';
import {listCreditsToClaim, type CreditToClaim} from './schedule/credits';
import {OPENING_ACCONTI_FIELDS} from './schedule/saldoRows';
import {isBeforeSetup, type TaxContext} from './taxContext';

/** A blank figure of `openingFigures.priorYear`, and the amount that stands in for it. */
export interface Assumption {
  field: OpeningPaymentField;
  taxYear: number;
  amountCents: number;
}

/** What the user should know about the reliability of the figures. */
export interface Notices {
  assumptions: Assumption[];
  /** The years whose revenue, as an opening figure, would complete the estimate. */
  missingRevenueYears: number[];
  /** Estimated years that reuse an earlier year's rates and limits. */
  provisionalYears: number[];
  creditsToClaim: CreditToClaim[];
  /** True when a deadline from before setup counts as paid without the user's answer. */
  hasAssumedPayments: boolean;
  hasUnpaidDeadlinesBeforeSetup: boolean;
}

function listAssumptions({estimates, settlements}: Schedule): Assumption[] {
  const figures = [
    ...estimates.map(({taxYear, inpsPaid}) => ({
      field: 'inpsPaidCents' as const,
      taxYear,
      calculation: inpsPaid,
    })),
    ...settlements.map(({taxYear, levy, acconti}) => ({
      field: OPENING_ACCONTI_FIELDS[levy],
      taxYear,
      calculation: acconti,
    })),
  ];
  return figures.flatMap(({field, taxYear, calculation: {steps, amountCents}}) =>
    field && steps.some(step => step.label === 'assumedAmount')
      ? [{field, taxYear, amountCents}]
      : [],
  );
}

/** Returns `profile` with each assumed amount entered as an opening figure. */
export function confirmAssumptions(
  profile: TaxProfile,
  assumptions: readonly Assumption[],
): TaxProfile {
  if (!profile.openingFigures) {
    return profile;
  }
  const priorYear = {...profile.openingFigures.priorYear};
  for (const {field, amountCents} of assumptions) {
    priorYear[field] = amountCents;
  }
  return {...profile, openingFigures: {...profile.openingFigures, priorYear}};
}

function listMissingRevenueYears({profile, ledger}: TaxContext): number[] {
  if (!profile.openingFigures) {
    return [];
  }
  const {cutoffDate, priorYear, currentYear} = profile.openingFigures;
  const cutoffYear = getYear(cutoffDate);
  const periods = [
    {year: cutoffYear - 1, monthCount: 12, figures: priorYear},
    {year: cutoffYear, monthCount: getMonth(cutoffDate) - 1, figures: currentYear},
  ];
  return periods
    .filter(({year, monthCount, figures}) => {
      const months = getYearTotals(ledger, year).months.slice(0, monthCount);
      const wasActive =
        countActiveMonths({startDate: profile.startDate, taxYear: year}, monthCount) > 0;
      return (
        wasActive &&
        figures.revenueCents === null &&
        months.every(month => month.revenueCents === 0)
      );
    })
    .map(({year}) => year);
}

export function collectNotices(
  context: TaxContext,
  schedule: Schedule,
  calendar: readonly CalendarEntry[],
): Notices {
  return {
    assumptions: listAssumptions(schedule),
    missingRevenueYears: listMissingRevenueYears(context),
    provisionalYears: schedule.estimates
      .filter(estimate => estimate.parameters.isProvisional)
      .map(estimate => estimate.taxYear),
    creditsToClaim: listCreditsToClaim(context, schedule.rows, schedule.offsets),
    hasAssumedPayments: context.deadlines.payments.some(isAssumedPayment),
    hasUnpaidDeadlinesBeforeSetup: calendar.some(
      entry => entry.state === 'overdue' && !entry.custom && isBeforeSetup(context, entry.date),
    ),
  };
}
