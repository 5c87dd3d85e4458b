import {Timestamp, type Firestore} from 'firebase-admin/firestore';
import {getRetentionEndDate} from '../../../../domain/account/deletion';
import {getRomeEpochMs} from '../../../../domain/dates/romeTime';
import {isIssued} from '../../../../domain/invoices/invoiceStatus';
import {openCollection} from '../../core/records';
import {findInvoiceXml} from '../../invoices/invoiceFiles';
import {forEachDocument} from '../forEachDocument';

/**
 * Moves each issued invoice, with its XML, to a collection that no client can read. The move is
 * atomic, so a resumed deletion cannot overwrite a copy after the XML is gone.
 */
export function retainIssuedInvoices(firestore: Firestore, userId: string): Promise<void> {
  const invoices = openCollection(firestore, userId, 'invoices');
  return forEachDocument(invoices.reference, async snapshot => {
    // The record is not parsed, so that a malformed draft cannot block the deletion.
    const invoice = snapshot.data();
    if (invoice.deletedAt || !isIssued({status: invoice.status})) {
      return;
    }
    const file = await findInvoiceXml(firestore, userId, snapshot.id);
    const expiresAt = Timestamp.fromMillis(getRomeEpochMs(getRetentionEndDate(invoice.date), 0));
    await firestore
      .batch()
      .set(firestore.doc(`retainedInvoices/${userId}-${snapshot.id}`), {
        userId,
        invoice,
        file,
        expiresAt,
      })
      .delete(snapshot.ref)
      .commit();
  });
}
