import {retryInvoiceContract, sendInvoiceContract} from '../../../domain/invoices/contracts';
import type {Invoice} from '../../../domain/invoices/invoice';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {OutboxRequest} from '../../services/sync/outbox';
import {buildCall, buildWrite} from '../../services/sync/outboxRequests';
import {createId} from '../../utils/createId';

/** The server ignores a version that it has sent, so an unchanged resend saves a new one first. */
export function buildSendRequests(invoice: Invoice): OutboxRequest[] {
  const isVersionUsed = invoice.version === invoice.sentVersion;
  const version = isVersionUsed ? createId() : invoice.version;
  const call = buildCall(
    sendInvoiceContract,
    {invoiceId: invoice.id, version},
    {
      record: {collection: 'invoices', id: invoice.id},
      dependencies: [{collection: 'issuer', id: SINGLETON_ID}],
    },
  );
  return isVersionUsed ? [buildWrite('invoices', {...invoice, version}), call] : [call];
}

export function buildRetryRequest(invoiceId: string): OutboxRequest {
  return buildCall(
    retryInvoiceContract,
    {invoiceId},
    {record: {collection: 'invoices', id: invoiceId}},
  );
}
