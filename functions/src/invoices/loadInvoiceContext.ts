import type {Firestore} from 'firebase-admin/firestore';
import type {Invoice} from '../../../domain/invoices/invoice';
import type {InvoiceContext} from '../../../domain/invoices/invoiceTerms';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {openCollection} from '../core/records';

async function listCreditHistory(firestore: Firestore, userId: string, invoiceId: string) {
  const invoices = openCollection(firestore, userId, 'invoices');
  const [invoice, creditNotes] = await Promise.all([
    invoices.findRecord(invoiceId),
    invoices.reference.where('creditedInvoiceId', '==', invoiceId).get(),
  ]);
  return [invoice, ...creditNotes.docs.map(invoices.parseSnapshot)].filter(entry => entry !== null);
}

export async function loadInvoiceContext(
  firestore: Firestore,
  {userId, creditedInvoiceId}: Invoice,
): Promise<InvoiceContext> {
  const [taxProfile, issuer, invoices] = await Promise.all([
    openCollection(firestore, userId, 'taxProfile').getRecord(SINGLETON_ID),
    openCollection(firestore, userId, 'issuer').findRecord(SINGLETON_ID),
    creditedInvoiceId ? listCreditHistory(firestore, userId, creditedInvoiceId) : [],
  ]);
  return {taxProfile, issuer, invoices};
}
