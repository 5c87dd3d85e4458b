import type {IsoDate} from '../dates/isoDate';
import {groupBy} from '../lists/groupBy';
import {compareText} from '../lists/ordering';
import {sumCents} from '../money/cents';
import type {Schedule} from '../tax/schedule/computeSchedule';
import {sumOffsets} from '../tax/schedule/credits';
import type {TaxRow} from '../tax/schedule/taxRow';
import {isBeforeSetup, type TaxContext} from '../tax/taxContext';
import type {Deadline} from './deadline';
import {listFilings, type Filing} from './filings';

/** The rows and records that make one calendar entry. */
export interface EntrySources {
  id: string;
  date: IsoDate;
  debits: TaxRow[];
  payments: Deadline[];
  filings: Filing[];
  custom: Deadline | null;
  override: Deadline | null;
}

export function getOverrideId(entryId: string): string {
  return `override-${entryId}`;
}

/** Early in a year its acconti exceed the tax so far. An F24 that this credit cancels is noise. */
function isCancelledByEstimate({offsets}: Schedule, debits: readonly TaxRow[]): boolean {
  const estimatedOffsets = offsets.filter(
    ({credit, debit}) => credit.isEstimate && debits.includes(debit),
  );
  return sumOffsets(estimatedOffsets) === sumCents(debits, debit => debit.openCents);
}

function groupDebits(schedule: Schedule): Map<string, TaxRow[]> {
  const groups = groupBy(
    schedule.rows.filter(row => row.openCents > 0),
    row => row.key.customId ?? row.dueDate,
  );
  return new Map([...groups].filter(([, debits]) => !isCancelledByEstimate(schedule, debits)));
}

/** Groups by due date, in date order. Each user-added deadline is a group of its own. */
export function groupEntrySources(context: TaxContext, schedule: Schedule): EntrySources[] {
  const {payments, overrides, customDeadlines} = context.deadlines;
  const debitsById = groupDebits(schedule);
  const paymentsById = groupBy(payments, ({rows, date}) => rows[0]?.customId ?? date);
  const filings = schedule.estimates.flatMap(listFilings);
  const filingsById = groupBy(
    filings.filter(filing => !isBeforeSetup(context, filing.date)),
    filing => filing.date,
  );

  function collectSources(date: IsoDate, custom: Deadline | null): EntrySources {
    const id = custom?.id ?? date;
    return {
      id,
      date,
      debits: debitsById.get(id) ?? [],
      payments: paymentsById.get(id) ?? [],
      filings: filingsById.get(id) ?? [],
      custom,
      override: overrides.find(override => override.id === getOverrideId(id)) ?? null,
    };
  }

  const dates = new Set([
    ...schedule.rows.map(row => row.dueDate),
    ...[...payments, ...overrides, ...filings].map(({date}) => date),
  ]);
  const statutoryGroups = [...dates]
    .map(date => collectSources(date, null))
    .filter(
      group =>
        group.debits.length + group.payments.length + group.filings.length > 0 || group.override,
    );
  const customGroups = customDeadlines.map(custom => collectSources(custom.date, custom));
  return [...statutoryGroups, ...customGroups].sort((left, right) =>
    compareText(left.date, right.date),
  );
}
