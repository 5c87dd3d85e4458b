import {buildAssumedPayment} from '../calendar/assumedPayments';
import {buildCalendar} from '../calendar/buildCalendar';
import type {CalendarEntry} from '../calendar/calendarEntry';
import {computeBalance, listHistory} from '../setAside/balance';
import {computeSetAsidePlan, type SetAsidePlan} from '../setAside/setAsidePlan';
import {collectNotices, type Notices} from './notices';
import {computeSchedule, type Schedule} from './schedule/computeSchedule';
import {addDeadlines, createTaxContext, type TaxContext, type TaxInput} from './taxContext';
import {summarizeFinishedYears, summarizeYear, type YearSummary} from './yearSummary';

export interface TaxPosition {
  currentYear: YearSummary;
  /** Every year with an estimate or a record, newest first. */
  years: YearSummary[];
  calendar: CalendarEntry[];
  setAside: SetAsidePlan;
  notices: Notices;
  schedule: Schedule;
  /** Lets actions and simulations run without reading the transactions again. */
  context: TaxContext;
}

function derivePosition(context: TaxContext): TaxPosition {
  const schedule = computeSchedule(context);
  const history = listHistory(context);
  const balance = computeBalance(history);
  const calendar = buildCalendar(context, schedule, balance.amountCents);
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

/** Derives every figure of Home, Set-aside and Calendar. docs/tax-rules.md states the rules. */
export function computeTaxPosition(input: TaxInput): TaxPosition {
  let position = derivePosition(createTaxContext(input));
  // One at a time, because INPS paid at one deadline lowers the tax of a later one.
  let payment = buildAssumedPayment(position, input.profile.startDate);
  while (payment) {
    position = derivePosition(addDeadlines(position.context, [payment]));
    payment = buildAssumedPayment(position, payment.date);
  }
  return position;
}
