import {computeTaxPosition, type TaxPosition} from '../tax/computeTaxPosition';
import type {TaxInput} from '../tax/taxContext';
import type {TaxProfile} from '../taxProfile/taxProfile';
import {listDebitRowIds, listOpenPastEntries} from './assumedPayments';
import type {CalendarEntry} from './calendarEntry';
import type {Deadline} from './deadline';
import {buildPaymentRecord} from './payments';

const OPENING_PAYMENT_PREFIX = 'opening-';

export interface PastDeadline {
  entry: CalendarEntry;
  /** The record to save with the profile. Null for an entry that the user left unticked. */
  payment: Deadline | null;
}

/** True for a payment derived from the opening figures, false for one that the user recorded. */
export function isOpeningPayment({id}: Deadline): boolean {
  return id.startsWith(OPENING_PAYMENT_PREFIX);
}

function buildOpeningPayment(position: TaxPosition, entry: CalendarEntry): Deadline {
  return buildPaymentRecord(OPENING_PAYMENT_PREFIX + entry.id, position, entry, {
    paidDate: entry.date,
  });
}

/** Returns the ids of the unpaid deadlines before the cutoff that the user has not ticked. */
export function listUnpaidEntryIds(position: TaxPosition): string[] {
  return listOpenPastEntries(position)
    .filter(entry => !entry.payments.some(({record}) => isOpeningPayment(record)))
    .map(entry => entry.id);
}

function setReviewedRowIds(profile: TaxProfile, reviewedRowIds: string[] | null): TaxProfile {
  const {openingFigures} = profile;
  return {...profile, openingFigures: openingFigures && {...openingFigures, reviewedRowIds}};
}

/** Records that the user answered for `pastDeadlines`, so that none of them is assumed paid. */
export function markReviewed(
  profile: TaxProfile,
  pastDeadlines: readonly PastDeadline[],
): TaxProfile {
  const oldIds = profile.openingFigures?.reviewedRowIds ?? [];
  const newIds = pastDeadlines.flatMap(({entry}) => listDebitRowIds(entry));
  return setReviewedRowIds(profile, [...new Set([...oldIds, ...newIds])]);
}

/**
 * Returns the deadlines before the cutoff of `input.profile` that no recorded payment closes, each
 * paid on its due date unless its id is in `unpaidEntryIds`. Existing opening payments are derived
 * again. The deadlines are computed in order, because INPS paid at one lowers the tax of the next.
 */
export function listPastDeadlines(
  input: TaxInput,
  unpaidEntryIds: readonly string[] = [],
): PastDeadline[] {
  const pastDeadlines = new Map<string, PastDeadline>();
  const deadlines = input.deadlines.filter(record => !isOpeningPayment(record));
  const profile = setReviewedRowIds(input.profile, null);
  while (true) {
    const position = computeTaxPosition({...input, profile, deadlines});
    const entry = listOpenPastEntries(position).find(({id}) => !pastDeadlines.has(id));
    if (!entry) {
      return [...pastDeadlines.values()];
    }
    const payment = unpaidEntryIds.includes(entry.id) ? null : buildOpeningPayment(position, entry);
    pastDeadlines.set(entry.id, {entry, payment});
    if (payment) {
      deadlines.push(payment);
    }
  }
}
