import {computeTaxPosition} from '../tax/computeTaxPosition';
import {isBeforeSetup, type TaxInput} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import type {Deadline} from './deadline';
import {buildPayment} from './payments';

export interface PastDeadline {
  entry: CalendarEntry;
  /** The record to save with the profile. Null for an entry that the user left unticked. */
  payment: Deadline | null;
}

/**
 * Returns the unpaid deadlines before the cutoff of `input.profile`, each paid on its due date
 * unless its id is in `unpaidEntryIds`. They are computed one after another, because INPS paid at
 * one deadline lowers the tax of a later one.
 */
export function listPastDeadlines(
  input: TaxInput,
  unpaidEntryIds: readonly string[] = [],
): PastDeadline[] {
  const pastDeadlines = new Map<string, PastDeadline>();
  const deadlines = [...input.deadlines];
  while (true) {
    const position = computeTaxPosition({...input, deadlines});
    const entry = position.calendar.find(
      ({id, date, rows}) =>
        rows.length > 0 && isBeforeSetup(position.context, date) && !pastDeadlines.has(id),
    );
    if (!entry) {
      return [...pastDeadlines.values()];
    }
    const payment = unpaidEntryIds.includes(entry.id)
      ? null
      : buildPayment(position, entry, {paidDate: entry.date}).payment;
    pastDeadlines.set(entry.id, {entry, payment});
    if (payment) {
      deadlines.push(payment);
    }
  }
}
