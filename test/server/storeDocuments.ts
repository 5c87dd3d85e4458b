import type {CoreDependencies} from '../../functions/src/core/dependencies';
import {openCollection} from '../../functions/src/core/records';
import {getInvoiceFileReference} from '../../functions/src/invoices/invoiceFiles';
import {createMediaDependencies} from '../../functions/src/media/mediaDependencies';
import {buildIssuedInvoice, buildIssuer} from '../factories/invoices';
import {buildExpense, buildPaidDeadline, buildTaxProfile} from '../factories/tax';

export const INVOICE_XML = '<FatturaElettronica/>';
export const RECEIPT_CONTENT = 'photo of a receipt';
export const RECEIPT_KEY = 'receipt-1-jpg';

export const STORED_DOCUMENT_IDS = [
  'invoice:invoice-1',
  'receipt:expense-1',
  'transaction:expense-1',
  'payment:payment-1',
];

export function withMediaStore(core: CoreDependencies) {
  return createMediaDependencies(core, {baseUrl: 'https://media.example.com', signingKey: 'test'});
}

/** Gives the user a tax profile, a name, and one document of each kind in the third quarter of 2026. */
export async function storeDocuments(core: CoreDependencies, userId: string): Promise<void> {
  const {firestore, mediaStore} = withMediaStore(core);
  const expenseFields = {
    id: 'expense-1',
    counterparty: 'Caffè Centrale',
    attachmentKey: RECEIPT_KEY,
  };
  const payment = buildPaidDeadline('2026-07-20', {
    taxYear: 2026,
    levy: 'incomeTax',
    paymentKind: 'acconto1',
    amountCents: 58_500,
  });
  await Promise.all([
    openCollection(firestore, userId, 'taxProfile').setRecord(buildTaxProfile()),
    openCollection(firestore, userId, 'issuer').setRecord(buildIssuer()),
    openCollection(firestore, userId, 'invoices').setRecord(
      buildIssuedInvoice({date: '2026-09-10'}),
    ),
    getInvoiceFileReference(firestore, userId, 'invoice-1').set({
      fileName: 'IT12345670017_00001.xml',
      content: Buffer.from(INVOICE_XML),
    }),
    openCollection(firestore, userId, 'transactions').setRecord(
      buildExpense('2026-08-28', 4250, expenseFields),
    ),
    mediaStore.put(
      {userId, key: RECEIPT_KEY},
      {contentType: 'image/jpeg', bytes: Buffer.from(RECEIPT_CONTENT)},
    ),
    openCollection(firestore, userId, 'deadlines').setRecord({...payment, id: 'payment-1'}),
  ]);
}
