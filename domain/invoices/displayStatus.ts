import type {RecordSyncState} from '../records/RecordSyncState';
import type {PaymentState} from './balances';
import type {Invoice, InvoiceStatus} from './invoice';
import type {InvoiceListItem} from './invoiceList';
import {isEditable, isIssued} from './invoiceStatus';
import {isDeliverable} from './routing';

/** `waiting` is a send or retry that is queued on a device without a connection. */
export type TransmissionStatus = InvoiceStatus | 'waiting';

export type DisplayStatus = TransmissionStatus | PaymentState | 'overdue';

/** Returns the stored status, unless a send or retry in the outbox is about to replace it. */
export function getTransmissionStatus(
  invoice: Invoice,
  syncState: RecordSyncState | undefined,
): TransmissionStatus {
  const canTransmit = isEditable(invoice) || invoice.status === 'failed';
  if (canTransmit && syncState?.functionNames.length && syncState.status !== 'refused') {
    return syncState.status;
  }
  return invoice.status;
}

/** Returns what matters most: the transmission until the invoice is issued, and then its payment. */
export function getDisplayStatus(
  {invoice, balance, isOverdue}: InvoiceListItem,
  syncState: RecordSyncState | undefined,
): DisplayStatus {
  if (!isIssued(invoice)) {
    return getTransmissionStatus(invoice, syncState);
  }
  if (isOverdue) {
    return 'overdue';
  }
  if (balance && (balance.state !== 'unpaid' || invoice.importId !== null)) {
    return balance.state;
  }
  return isDeliverable(invoice.client) ? invoice.status : 'undelivered';
}
