import type {IsoDate} from '../dates/isoDate';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {isBeforeSetup} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import type {Deadline} from './deadline';
import {isCreditRow} from './f24Rows';
import {buildPayment} from './payments';
import {getUnsplitRowId} from './rowKey';

const ASSUMED_PAYMENT_PREFIX = 'assumed-';

/** An assumed payment is never stored, so it follows the figures until the user reviews it. */
export function isAssumedPayment({id}: Deadline): boolean {
  return id.startsWith(ASSUMED_PAYMENT_PREFIX);
}

export function listOpenPastEntries({calendar, context}: TaxPosition): CalendarEntry[] {
  return calendar.filter(
    ({date, rows, custom}) => rows.length > 0 && !custom && isBeforeSetup(context, date),
  );
}

export function listDebitRowIds({rows}: CalendarEntry): string[] {
  return rows.filter(row => !isCreditRow(row)).map(row => getUnsplitRowId(row.key));
}

/**
 * Figures added after setup can reveal earlier deadlines that the user was never asked about.
 * Returns the payment of the first one after `afterDate`, as setup would have ticked it.
 */
export function buildAssumedPayment(position: TaxPosition, afterDate: IsoDate): Deadline | null {
  const reviewedRowIds = position.context.profile.openingFigures?.reviewedRowIds;
  if (!reviewedRowIds) {
    return null;
  }
  const entry = listOpenPastEntries(position)
    .filter(({date, state}) => state === 'overdue' && date > afterDate)
    .find(candidate => !listDebitRowIds(candidate).some(id => reviewedRowIds.includes(id)));
  if (!entry) {
    return null;
  }
  const {payment} = buildPayment(position, entry, {paidDate: entry.date});
  return {...payment, id: ASSUMED_PAYMENT_PREFIX + entry.id};
}
