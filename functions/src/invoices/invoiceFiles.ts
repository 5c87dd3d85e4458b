import type {Firestore} from 'firebase-admin/firestore';
import type {InvoiceFile} from './InvoiceGateway';

/** The `InvoiceFile` document with the XML of a sent or imported invoice. */
export function getInvoiceFileReference(firestore: Firestore, userId: string, invoiceId: string) {
  return firestore.doc(`users/${userId}/invoiceFiles/${invoiceId}`);
}

export async function findInvoiceXml(
  firestore: Firestore,
  userId: string,
  invoiceId: string,
): Promise<InvoiceFile | null> {
  const snapshot = await getInvoiceFileReference(firestore, userId, invoiceId).get();
  return snapshot.exists
    ? {fileName: snapshot.get('fileName'), content: snapshot.get('content')}
    : null;
}
