import type {CalendarEntry} from '../calendar/calendarEntry';
import {getIsoMonth, type IsoDate} from '../dates/isoDate';
import type {Calculation} from '../tax/calculation/calculation';
import {computeFixedInps} from '../tax/estimate/inps';
import {getYearRules} from '../tax/estimate/yearRules';
import type {Schedule} from '../tax/schedule/computeSchedule';
import {buildVatAccontoRow} from '../tax/schedule/vatSchedule';
import type {TaxContext} from '../tax/taxContext';
import {sumSetAsides} from './balance';
import {computeMonthlySaving} from './monthlySaving';
import {computeNextYearAcconti, startRequired} from './required';
import type {SetAside} from './setAside';

export interface SetAsidePlan {
  /** Newest first, with pending and failed transfers. */
  history: SetAside[];
  balance: Calculation;
  /** Automatic transfers that are not yet in the balance. */
  pendingCents: number;
  required: Calculation;
  /** What is still to set aside. Its steps are those of `required`, then the balance. */
  target: Calculation;
  /** The balance as a share of `required`, from 0 to 1. */
  coveredShare: number;
  /** The deadlines with an amount left to pay, in date order. */
  unpaidEntries: CalendarEntry[];
  /** The first of `unpaidEntries`, and the part of it that the balance does not cover. */
  nextPayment: {date: IsoDate; isOverdue: boolean; shortfallCents: number} | null;
  monthlySaving: Calculation;
  savedThisMonthCents: number;
  remainingThisMonthCents: number;
  /** What joins the target on 1 January. */
  nextYear: {acconti: Calculation; fixedInps: Calculation; vatAcconto: Calculation};
}

/** True until something is estimated, owed or set aside. */
export function isPlanEmpty({required, unpaidEntries, history}: SetAsidePlan): boolean {
  const hasTerms = required.steps.some(step => step.kind === 'add' && step.amountCents !== 0);
  return !hasTerms && unpaidEntries.length === 0 && history.length === 0;
}

function describeNextPayment({date, state, total, coveredCents}: CalendarEntry) {
  return {date, isOverdue: state === 'overdue', shortfallCents: total.amountCents - coveredCents};
}

export function computeSetAsidePlan(
  context: TaxContext,
  schedule: Schedule,
  calendar: readonly CalendarEntry[],
  {history, balance}: Pick<SetAsidePlan, 'history' | 'balance'>,
): SetAsidePlan {
  const {today, currentYear} = context;
  const builder = startRequired(context, schedule);
  const required = builder.build('required');
  const target = builder.subtractResult(balance).floorAtZero().build('target');
  const monthHistory = history.filter(({date}) => getIsoMonth(date) === getIsoMonth(today));
  const savedThisMonthCents = sumSetAsides(monthHistory, 'transfer');
  const unpaidEntries = calendar.filter(entry => entry.total.amountCents > 0);
  const monthlySaving = computeMonthlySaving(unpaidEntries, balance, savedThisMonthCents, today);
  const nextYearRules = getYearRules(context, currentYear + 1);
  return {
    history,
    balance,
    pendingCents: sumSetAsides(history, 'transfer', 'pending'),
    required,
    target,
    coveredShare: target.amountCents === 0 ? 1 : balance.amountCents / required.amountCents,
    unpaidEntries,
    nextPayment: unpaidEntries[0] ? describeNextPayment(unpaidEntries[0]) : null,
    monthlySaving,
    savedThisMonthCents,
    remainingThisMonthCents: Math.max(0, monthlySaving.amountCents - savedThisMonthCents),
    nextYear: {
      acconti: computeNextYearAcconti(context, schedule),
      fixedInps: computeFixedInps(nextYearRules),
      vatAcconto: buildVatAccontoRow(nextYearRules, schedule.vatQuarters).amount,
    },
  };
}
