import {canCreditInvoice} from './creditableAmounts';
import type {TransmissionStatus} from './displayStatus';
import type {Invoice} from './invoice';
import type {InvoiceListItem} from './invoiceList';
import {isDeletable, isEditable, isIssued, isLocked} from './invoiceStatus';
import {getSettlementKind} from './payments';
import {isDeliverable} from './routing';

export type PrimaryAction = 'edit' | 'retry' | 'payment' | 'refund' | 'sharePdf';

export type MenuAction = 'sharePdf' | 'shareXml' | 'duplicate' | 'credit' | 'editIssuer' | 'delete';

export function findPrimaryAction(
  {balance}: InvoiceListItem,
  status: TransmissionStatus,
): PrimaryAction | null {
  if (status === 'waiting' || status === 'sending') {
    return null;
  }
  if (isEditable({status})) {
    return 'edit';
  }
  if (status === 'failed') {
    return 'retry';
  }
  return balance && balance.outstandingCents !== 0 ? getSettlementKind(balance) : 'sharePdf';
}

export function listMenuActions(
  invoice: Invoice,
  status: TransmissionStatus,
  invoices: readonly Invoice[],
): MenuAction[] {
  const isQueued = status !== invoice.status;
  const availability: [MenuAction, boolean][] = [
    ['sharePdf', isLocked(invoice)],
    ['shareXml', isLocked(invoice)],
    ['duplicate', true],
    ['credit', canCreditInvoice(invoice, invoices)],
    ['editIssuer', isEditable(invoice) && !isQueued],
    ['delete', isDeletable(invoice) && !isQueued],
  ];
  return availability.filter(([, isAvailable]) => isAvailable).map(([action]) => action);
}

/** Returns why the user must send the client a PDF copy. A client who has paid already has one. */
export function findCopyReason({invoice, balance}: InvoiceListItem) {
  const hasPayments = balance !== null && balance.payments.length > 0;
  if (!isIssued(invoice) || invoice.importId !== null || hasPayments) {
    return null;
  }
  if (!isDeliverable(invoice.client)) {
    return 'foreignClient';
  }
  return invoice.status === 'undelivered' ? 'undelivered' : null;
}
