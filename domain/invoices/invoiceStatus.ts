import type {Invoice, InvoiceStatus, InvoiceTotals} from './invoice';

export const PENDING_STATUSES: InvoiceStatus[] = ['sending', 'submitted', 'failed'];

type StatusHolder = Pick<Invoice, 'status'>;

export type LockedInvoice = Invoice & {totals: InvoiceTotals};

export function isEditable({status}: StatusHolder): boolean {
  return status === 'draft' || status === 'rejected';
}

/** A rejected invoice has a number, so deleting it would leave a gap. */
export function isDeletable({status}: StatusHolder): boolean {
  return status === 'draft';
}

/** SdI accepted the invoice. */
export function isIssued({status}: StatusHolder): boolean {
  return status === 'delivered' || status === 'undelivered';
}

/** The invoice was sent, and SdI's verdict is not known yet. */
export function isPending({status}: StatusHolder): boolean {
  return PENDING_STATUSES.includes(status);
}

/** Issued or pending. Such an invoice counts in every figure, until a rejection unlocks it. */
export function isLocked(invoice: Invoice): invoice is LockedInvoice {
  return !isEditable(invoice) && invoice.totals !== null;
}

/** Negates the amount of a credit note, without producing a negative zero. */
export function applySign(invoice: Pick<Invoice, 'type'>, amountCents: number): number {
  return invoice.type === 'creditNote' ? 0 - amountCents : amountCents;
}
