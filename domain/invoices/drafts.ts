import {formatDate} from '../dates/formatDate';
import {addDays, countDaysBetween, type IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {multiplyCents, sumCents} from '../money/cents';
import {getCreditableAmounts, type CreditableAmounts} from './creditableAmounts';
import {
  invoiceContentSchema,
  invoiceLineSchema,
  type Invoice,
  type InvoiceContent,
  type InvoiceLine,
} from './invoice';
import {isIssued, isLocked} from './invoiceStatus';

export function createBlankLine(): InvoiceLine {
  return invoiceLineSchema.parse({});
}

export function createBlankInvoice(today: IsoDate): InvoiceContent {
  return invoiceContentSchema.parse({date: today, lines: [createBlankLine()]});
}

/** Returns the same content dated `today`, with the same number of days to pay. */
export function duplicateInvoice(invoice: Invoice, today: IsoDate): InvoiceContent {
  const dueDate =
    invoice.dueDate && addDays(today, countDaysBetween(invoice.date, invoice.dueDate));
  return invoiceContentSchema.parse({...invoice, date: today, dueDate});
}

/** Splits `subtotalCents` over the VAT rates. Rounding the running sum keeps the total exact. */
function buildSummaryLines(
  invoice: Invoice,
  creditable: CreditableAmounts,
  subtotalCents: number,
): InvoiceLine[] {
  const share = subtotalCents / creditable.subtotalCents;
  const getRunningCents = (rateCount: number) =>
    multiplyCents(
      sumCents(creditable.rates.slice(0, rateCount), rate => rate.subtotalCents),
      share,
    );
  const dateText = formatDate(invoice.date, 'it', 'numeric');
  return creditable.rates
    .map(({vatRate}, index) => ({
      description: `Storno su fattura ${invoice.number} del ${dateText}`,
      qty: 1,
      unitCents: getRunningCents(index + 1) - getRunningCents(index),
      vatRate,
    }))
    .filter(line => line.unitCents !== 0);
}

/**
 * Returns a credit note for all that remains of `invoice`, or for `partialCents` of it before
 * rivalsa and VAT.
 */
export function createCreditNote(
  invoice: Invoice,
  invoices: readonly Invoice[],
  today: IsoDate,
  partialCents?: number,
): InvoiceContent {
  if (!isLocked(invoice) || !isIssued(invoice)) {
    throw new AppError('invoiceNotIssued', `cannot credit an invoice in status ${invoice.status}`);
  }
  const creditable = getCreditableAmounts(invoice, invoices);
  const subtotalCents = partialCents ?? creditable.subtotalCents;
  if (subtotalCents <= 0 || subtotalCents > creditable.subtotalCents) {
    throw new AppError(
      'creditNoteTooLarge',
      `subtotalCents must be from 1 to ${creditable.subtotalCents}, received ${subtotalCents}`,
    );
  }
  const isFullCredit = subtotalCents === invoice.totals.subtotalCents;
  // The lines of an imported invoice can carry discounts that only its stored totals reflect.
  const canCopyLines = isFullCredit && invoice.importId === null;
  return {
    ...duplicateInvoice(invoice, today),
    type: 'creditNote',
    creditedInvoiceId: invoice.id,
    dueDate: null,
    note: '',
    lines: canCopyLines ? invoice.lines : buildSummaryLines(invoice, creditable, subtotalCents),
    isBolloRecharged: subtotalCents === creditable.subtotalCents,
  };
}
