import {buildAssumedPayments} from '../calendar/assumedPayments';
import {buildCalendar} from '../calendar/buildCalendar';
import type {CalendarEntry} from '../calendar/calendarEntry';
import {computeBalance, listHistory} from '../setAside/balance';
import {computeSetAsidePlan, type SetAsidePlan} from '../setAside/setAsidePlan';
import {collectNotices, type Notices} from './notices';
import {computeSchedule, type Schedule} from './schedule/computeSchedule';
import {addDeadlines, createTaxContext, type TaxContext, type TaxInput} from './taxContext';
import {summarizeFinishedYears, summarizeYear, type YearSummary} from './yearSummary';

/** The part of a position that says what is due and when. */
export interface DeadlinePosition {
  calendar: CalendarEntry[];
  schedule: Schedule;
  /** Lets actions and simulations run without reading the transactions again. */
  context: TaxContext;
}

export interface TaxPosition extends DeadlinePosition {
  currentYear: YearSummary;
  /** Every year with an estimate or a record, newest first. */
  years: YearSummary[];
  setAside: SetAsidePlan;
  notices: Notices;
}

function computeDeadlines(context: TaxContext, balanceCents: number): DeadlinePosition {
  const schedule = computeSchedule(context);
  return {context, schedule, calendar: buildCalendar(context, schedule, balanceCents)};
}

/** Proceeds by year, because the INPS paid in one year lowers the tax due in the next. */
function computeDeadlinesWithAssumedPayments(context: TaxContext, balanceCents: number) {
  let position = computeDeadlines(context, balanceCents);
  for (let year = context.firstYear; year <= context.currentYear; year++) {
    const payments = buildAssumedPayments(position, year);
    if (payments.length > 0) {
      position = computeDeadlines(addDeadlines(position.context, payments), balanceCents);
    }
  }
  return position;
}

/** Derives every figure of Home, Set-aside and Calendar. docs/tax-rules.md states the rules. */
export function computeTaxPosition(input: TaxInput): TaxPosition {
  const recordedContext = createTaxContext(input);
  const history = listHistory(recordedContext);
  const balance = computeBalance(history);
  const {context, schedule, calendar} = computeDeadlinesWithAssumedPayments(
    recordedContext,
    balance.amountCents,
  );
  const currentYear = summarizeYear(context, context.currentYear, schedule.currentEstimate);
  return {
    currentYear,
    years: [currentYear, ...summarizeFinishedYears(context, schedule.estimates)],
    calendar,
    setAside: computeSetAsidePlan(context, schedule, calendar, {history, balance}),
    notices: collectNotices(context, schedule, calendar),
    schedule,
    context,
  };
}
