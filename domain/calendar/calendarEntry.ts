import type {IsoDate} from '../dates/isoDate';
import {sumCents} from '../money/cents';
import type {Calculation} from '../tax/calculation/calculation';
import {CalculationBuilder, citeRule} from '../tax/calculation/CalculationBuilder';
import type {Deadline} from './deadline';
import type {F24Row} from './f24Rows';
import type {Filing} from './filings';
import type {Topic} from './topics';

export type EntryState =
  'overdue' | 'covered' | 'partlyCovered' | 'notCovered' | 'paid' | 'noAmount';

export interface EntryPayment {
  record: Deadline;
  rows: F24Row[];
  /** Includes the late charges. */
  amountCents: number;
}

/** Everything that is due on one date, or one deadline that the user added. */
export interface CalendarEntry {
  /** The date, or the record id of a user-added deadline. */
  id: string;
  date: IsoDate;
  /** The first one names the entry. */
  topics: Topic[];
  state: EntryState;
  /** True while the amount depends on a year or quarter that is still running. */
  isEstimate: boolean;
  /** The unpaid rows, then the credits that they use. */
  rows: F24Row[];
  /** The unpaid amount after credits. It is never negative. */
  total: Calculation;
  /** The part of `total` that the set-aside balance covers, and its share from 0 to 1. */
  coveredCents: number;
  coveredShare: number;
  payments: EntryPayment[];
  filings: Filing[];
  /** The records behind the entry, to edit or delete. */
  custom: Deadline | null;
  override: Deadline | null;
  instalmentPlan: Deadline | null;
}

/** Returns what still needs the user: overdue entries first, then coming ones. */
export function listPendingEntries(
  calendar: readonly CalendarEntry[],
  today: IsoDate,
): CalendarEntry[] {
  return calendar.filter(
    ({rows, date, state, filings}) =>
      rows.length > 0 || (date >= today && (state !== 'paid' || filings.length > 0)),
  );
}

/** Returns the first `count` pending entries. Filings never displace the next payment. */
export function listNextEntries(
  calendar: readonly CalendarEntry[],
  today: IsoDate,
  count: number,
): CalendarEntry[] {
  const pendingEntries = listPendingEntries(calendar, today);
  const entries = pendingEntries.slice(0, count);
  const nextPayment = pendingEntries.find(({total}) => total.amountCents > 0);
  return nextPayment && !entries.includes(nextPayment)
    ? [...entries.slice(0, -1), nextPayment]
    : entries;
}

/** Returns what was paid for a paid entry, and what is left to pay for any other. */
export function getEntryAmount({state, payments, total}: CalendarEntry): Calculation {
  if (state !== 'paid') {
    return total;
  }
  const lateChargesCents = sumCents(payments, ({record}) => record.lateChargesCents ?? 0);
  return new CalculationBuilder()
    .addResults(payments.flatMap(({rows}) => rows.map(row => row.amount)))
    .addAmount('lateCharges', lateChargesCents, citeRule('ravvedimento'))
    .build('paidTotal');
}

export function findInstalmentNumber({rows, payments}: CalendarEntry): number | null {
  const allRows = [...rows, ...payments.flatMap(payment => payment.rows)];
  return allRows.find(row => row.key.instalmentNumber !== null)?.key.instalmentNumber ?? null;
}

export function findEntry(calendar: readonly CalendarEntry[], id: string): CalendarEntry | null {
  return calendar.find(entry => entry.id === id) ?? null;
}

export function listEntryRecords(entry: CalendarEntry): Deadline[] {
  const {custom, override, instalmentPlan, payments} = entry;
  const records = [custom, override, instalmentPlan, ...payments.map(payment => payment.record)];
  return records.filter(record => record !== null);
}
