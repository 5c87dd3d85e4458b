import {getYear} from '../dates/isoDate';
import type {DeadlinePosition} from '../tax/computeTaxPosition';
import {isBeforeSetup} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import type {Deadline} from './deadline';
import {isCreditRow} from './f24Rows';
import {buildPaymentRecord} from './payments';
import {getUnsplitRowId} from './rowKey';

const ASSUMED_PAYMENT_PREFIX = 'assumed-';

/** An assumed payment is never stored, so it follows the figures until the user reviews it. */
export function isAssumedPayment({id}: Deadline): boolean {
  return id.startsWith(ASSUMED_PAYMENT_PREFIX);
}

export function listOpenPastEntries({calendar, context}: DeadlinePosition): CalendarEntry[] {
  return calendar.filter(
    ({date, rows, custom}) => rows.length > 0 && !custom && isBeforeSetup(context, date),
  );
}

export function listDebitRowIds({rows}: CalendarEntry): string[] {
  return rows.filter(row => !isCreditRow(row)).map(row => getUnsplitRowId(row.key));
}

/**
 * Figures added after setup can reveal earlier deadlines that the user was never asked about.
 * Returns the payments of those due in `year`, as setup would have ticked them.
 */
export function buildAssumedPayments(position: DeadlinePosition, year: number): Deadline[] {
  const reviewedRowIds = position.context.profile.openingFigures?.reviewedRowIds;
  if (!reviewedRowIds) {
    return [];
  }
  return listOpenPastEntries(position)
    .filter(({date, state}) => state === 'overdue' && getYear(date) === year)
    .filter(entry => !listDebitRowIds(entry).some(id => reviewedRowIds.includes(id)))
    .map(entry =>
      buildPaymentRecord(ASSUMED_PAYMENT_PREFIX + entry.id, position, entry, {
        paidDate: entry.date,
      }),
    );
}
