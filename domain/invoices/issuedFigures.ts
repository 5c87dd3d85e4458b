import type {IsoDate} from '../dates/isoDate';
import type {Invoice} from './invoice';
import {applySign, isLocked} from './invoiceStatus';

export interface IssuedInvoiceFigures {
  id: string;
  date: IsoDate;
  /** Negative for a credit note. */
  vatCents: number;
  hasBollo: boolean;
}

/** Includes pending invoices, so that the set-aside target is not underestimated. */
export function listIssuedInvoiceFigures(invoices: readonly Invoice[]): IssuedInvoiceFigures[] {
  return invoices
    .filter(isLocked)
    .filter(invoice => invoice.deletedAt === null)
    .map(invoice => ({
      id: invoice.id,
      date: invoice.date,
      vatCents: applySign(invoice, invoice.totals.vatCents),
      hasBollo: invoice.totals.hasBollo,
    }));
}
