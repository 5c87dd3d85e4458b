import {sumCents} from '../money/cents';
import type {Invoice, InvoiceContent, InvoiceTotals} from './invoice';
import {applySign, isIssued, isLocked, type LockedInvoice} from './invoiceStatus';

/** What earlier credit notes have left of an invoice, before rivalsa and VAT. */
export interface CreditableAmounts {
  subtotalCents: number;
  rates: {vatRate: number; subtotalCents: number}[];
  rechargedBolloCents: number;
}

export function findCreditedInvoice(
  content: InvoiceContent,
  invoices: readonly Invoice[],
): LockedInvoice | null {
  if (content.type !== 'creditNote') {
    return null;
  }
  const invoice = invoices.find(({id}) => id === content.creditedInvoiceId);
  return invoice && isLocked(invoice) ? invoice : null;
}

function sumLinesAtRate(totals: InvoiceTotals, vatRate: number): number {
  return sumCents(totals.lines, line => (line.vatRate === vatRate ? line.totalCents : 0));
}

export function getCreditableAmounts(
  invoice: LockedInvoice,
  invoices: readonly Invoice[],
): CreditableAmounts {
  const creditNotes = invoices
    .filter(isLocked)
    .filter(other => other.type === 'creditNote' && other.creditedInvoiceId === invoice.id);
  const getRemainingCents = (getCents: (totals: InvoiceTotals) => number) =>
    sumCents([invoice, ...creditNotes], entry => applySign(entry, getCents(entry.totals)));
  const vatRates = [...new Set(invoice.totals.lines.map(line => line.vatRate))];
  return {
    subtotalCents: getRemainingCents(totals => totals.subtotalCents),
    rates: vatRates.map(vatRate => ({
      vatRate,
      subtotalCents: getRemainingCents(totals => sumLinesAtRate(totals, vatRate)),
    })),
    rechargedBolloCents: getRemainingCents(totals => totals.rechargedBolloCents),
  };
}

export function canCreditInvoice(invoice: Invoice, invoices: readonly Invoice[]): boolean {
  return (
    invoice.type === 'invoice' &&
    isIssued(invoice) &&
    isLocked(invoice) &&
    getCreditableAmounts(invoice, invoices).subtotalCents > 0
  );
}

export function exceedsCreditable(totals: InvoiceTotals, creditable: CreditableAmounts): boolean {
  const getLimitCents = (vatRate: number) =>
    creditable.rates.find(rate => rate.vatRate === vatRate)?.subtotalCents ?? 0;
  return (
    totals.subtotalCents > creditable.subtotalCents ||
    totals.lines.some(
      ({vatRate}) => sumLinesAtRate(totals, vatRate) > Math.max(0, getLimitCents(vatRate)),
    )
  );
}
