import {buildDate, getYear, type IsoDate} from '../dates/isoDate';
import {DAY_MS, getRomeDate} from '../dates/romeTime';
import type {Invoice} from '../invoices/invoice';
import {isLocked} from '../invoices/invoiceStatus';
import type {User} from './user';

/** The time in which a deletion can be cancelled. It leaves the job 16 of the promised 30 days. */
export const DELETION_DELAY_DAYS = 14;

/** Article 2220 of the Civil Code. */
const INVOICE_RETENTION_YEARS = 10;

export function getDeletionDueMs(deletionRequestedAt: string): number {
  return Date.parse(deletionRequestedAt) + DELETION_DELAY_DAYS * DAY_MS;
}

export function getDeletionDate(deletionRequestedAt: string): IsoDate {
  return getRomeDate(getDeletionDueMs(deletionRequestedAt));
}

/** Returns the first day on which an invoice is no longer kept. The years run from its year's end. */
export function getRetentionEndDate(invoiceDate: IsoDate): IsoDate {
  return buildDate(getYear(invoiceDate) + INVOICE_RETENTION_YEARS + 1, 1, 1);
}

/** Includes the invoices that await SdI's verdict, because they can still become issued. */
export function countSentInvoices(invoices: readonly Invoice[]): number {
  return invoices.filter(isLocked).length;
}

/** The count alone misses an exported invoice that was rejected, corrected and sent again. */
export function isExportRequired(invoices: readonly Invoice[], lastExport: User['lastExport']) {
  if (lastExport === null) {
    return countSentInvoices(invoices) > 0;
  }
  const statusChanges = invoices.filter(isLocked).flatMap(invoice => invoice.timeline);
  return (
    countSentInvoices(invoices) > lastExport.invoiceCount ||
    statusChanges.some(({timestamp}) => timestamp > lastExport.createdAt)
  );
}
