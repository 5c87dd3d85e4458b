import {getYear, type IsoDate} from '../dates/isoDate';
import {sumCents} from '../money/cents';
import type {Schedule} from '../tax/schedule/computeSchedule';
import type {TaxContext} from '../tax/taxContext';
import type {CalendarEntry, EntryPayment, EntryState} from './calendarEntry';
import type {Deadline} from './deadline';
import {explainPayment, listPaidRows} from './deadlineIndex';
import {groupEntrySources, type EntrySources} from './entrySources';
import {buildF24Rows, createF24Row, sumF24Rows} from './f24Rows';
import {toRowKey} from './rowKey';
import {listTopics, type Topic} from './topics';

function describePayment(context: TaxContext, schedule: Schedule, record: Deadline): EntryPayment {
  return {
    record,
    rows: listPaidRows(record).map(row =>
      createF24Row(context, schedule, toRowKey(row), explainPayment(row)),
    ),
    amountCents: sumCents(record.rows, row => row.amountCents) + (record.lateChargesCents ?? 0),
  };
}

function getEntryState(sources: EntrySources, coveredShare: number, today: IsoDate): EntryState {
  if (sources.debits.length === 0) {
    return sources.payments.length > 0 ? 'paid' : 'noAmount';
  }
  if (sources.date < today) {
    return 'overdue';
  }
  if (coveredShare === 1) {
    return 'covered';
  }
  return coveredShare > 0 ? 'partlyCovered' : 'notCovered';
}

function listEntryTopics({custom, debits, payments, override, filings}: EntrySources): Topic[] {
  const records = override ? [...payments, override] : payments;
  const recordedDebits = records.flatMap(({rows}) => rows).filter(row => row.amountCents >= 0);
  const debitKeys = debits.length > 0 ? debits.map(debit => debit.key) : recordedDebits;
  return custom ? ['custom'] : listTopics(debitKeys, filings);
}

function buildEntry(
  context: TaxContext,
  schedule: Schedule,
  sources: EntrySources,
  availableCents: number,
): CalendarEntry {
  const {id, date, debits, filings, custom, override} = sources;
  const rows = buildF24Rows(context, schedule, debits);
  const total = sumF24Rows(rows, date);
  const coveredCents = Math.min(availableCents, total.amountCents);
  const coveredShare = total.amountCents === 0 ? 1 : coveredCents / total.amountCents;
  const payments = sources.payments.map(record => describePayment(context, schedule, record));
  const topics = listEntryTopics(sources);
  const instalmentPlan = context.deadlines.instalmentPlans.get(getYear(date)) ?? null;
  return {
    id,
    date,
    topics,
    state: getEntryState(sources, coveredShare, context.today),
    isEstimate: debits.some(debit => debit.isEstimate),
    rows,
    total,
    coveredCents,
    coveredShare,
    payments,
    filings,
    custom,
    override,
    instalmentPlan: topics[0] === 'instalment' ? instalmentPlan : null,
  };
}

/** Returns every entry in date order, which is the order in which `balanceCents` covers them. */
export function buildCalendar(
  context: TaxContext,
  schedule: Schedule,
  balanceCents: number,
): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  let availableCents = balanceCents;
  for (const sources of groupEntrySources(context, schedule)) {
    const entry = buildEntry(context, schedule, sources, availableCents);
    availableCents -= entry.coveredCents;
    entries.push(entry);
  }
  return entries;
}
