import {formatDate} from '../dates/formatDate';
import {addDays, countDaysBetween, type IsoDate} from '../dates/isoDate';
import {getRomeDate} from '../dates/romeTime';
import type {ErrorDetails} from '../errors/AppError';
import type {Invoice} from './invoice';
import {isIssued} from './invoiceStatus';

// These are calendar days: unlike a payment deadline, they do not move after a weekend or holiday.
const SEND_LIMIT_DAYS = 12;
const RESEND_LIMIT_DAYS = 5;
const NOTICE_LIMIT_DAYS = 5;
const WARNING_DAYS = 3;

export interface SendDeadline {
  date: IsoDate;
  /** Negative when the deadline has passed. SdI still accepts a late invoice. */
  remainingDayCount: number;
  needsWarning: boolean;
}

function getStatusDate(invoice: Invoice): IsoDate {
  const lastEvent = invoice.timeline[invoice.timeline.length - 1];
  return lastEvent ? getRomeDate(Date.parse(lastEvent.timestamp)) : invoice.date;
}

function getResendDate(invoice: Invoice): IsoDate {
  return addDays(getStatusDate(invoice), RESEND_LIMIT_DAYS);
}

/** Returns the last day on which to transmit `invoice`, or null if SdI already has it. */
export function getSendDeadline(invoice: Invoice, today: IsoDate): SendDeadline | null {
  if (isIssued(invoice) || invoice.status === 'submitted') {
    return null;
  }
  const date =
    invoice.status === 'rejected' ? getResendDate(invoice) : addDays(invoice.date, SEND_LIMIT_DAYS);
  const remainingDayCount = countDaysBetween(today, date);
  return {date, remainingDayCount, needsWarning: remainingDayCount <= WARNING_DAYS};
}

/** Returns the error whose message and gloss say by when to resend a rejected `invoice`. */
export function describeResendDeadline(invoice: Invoice, today: IsoDate): ErrorDetails {
  const date = getResendDate(invoice);
  return {
    code: date < today ? 'invoiceResendOverdue' : 'invoiceResendDue',
    params: {
      italianDate: formatDate(date, 'it', 'weekdayDayMonth'),
      englishDate: formatDate(date, 'en', 'weekdayDayMonth'),
    },
  };
}

/** SdI answers within five days. After that, only the Agenzia's portal shows the outcome. */
export function isNoticeOverdue(invoice: Invoice, today: IsoDate): boolean {
  return (
    invoice.status === 'submitted' &&
    countDaysBetween(getStatusDate(invoice), today) > NOTICE_LIMIT_DAYS
  );
}
