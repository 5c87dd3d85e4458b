import type {CalendarEntry} from '../calendar/calendarEntry';
import {getMonth, getYear, type IsoDate} from '../dates/isoDate';
import type {Calculation} from '../tax/calculation/calculation';
import {CalculationBuilder} from '../tax/calculation/CalculationBuilder';

/** Counts the months from this one up to, but not including, the due month. At least 1. */
function countSavingMonths(today: IsoDate, dueDate: IsoDate): number {
  const yearCount = getYear(dueDate) - getYear(today);
  return Math.max(1, yearCount * 12 + getMonth(dueDate) - getMonth(today));
}

/**
 * Returns the least monthly amount that meets every deadline; `params.date` is the one that sets
 * it. This month's transfers are left out of the balance, so that saving does not move the figure.
 */
export function computeMonthlySaving(
  unpaidEntries: readonly CalendarEntry[],
  balance: Calculation,
  savedThisMonthCents: number,
  today: IsoDate,
): Calculation {
  const candidates = unpaidEntries.map(({date}, index) =>
    new CalculationBuilder({date})
      .addResults(unpaidEntries.slice(0, index + 1).map(entry => entry.total))
      .subtractResult(balance)
      .addAmount('transfersThisMonth', savedThisMonthCents, {kind: 'setAsideHistory'})
      .showSubtotal('shortfall')
      .divideBy('monthCount', countSavingMonths(today, date))
      .build('monthlySaving', 'euroUp'),
  );
  return candidates.reduce(
    (largest, candidate) => (candidate.amountCents > largest.amountCents ? candidate : largest),
    new CalculationBuilder().build('monthlySaving'),
  );
}
