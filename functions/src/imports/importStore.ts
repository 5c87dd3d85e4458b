import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Invoice} from '../../../domain/invoices/invoice';
import {openCollection} from '../core/records';

export type ImportStore = ReturnType<typeof openImportStore>;

/** The documents that one import reads and writes. */
export function openImportStore(firestore: Firestore, userId: string, importId: string) {
  const imports = openCollection(firestore, userId, 'imports');
  const invoices = openCollection(firestore, userId, 'invoices');

  /** Queries the records that this import created and that are not deleted. */
  function queryImported(collection: 'transactions' | 'invoices' | 'clients' | 'deadlines') {
    return openCollection(firestore, userId, collection)
      .reference.where('importId', '==', importId)
      .where('deletedAt', '==', null);
  }

  async function listInvoices(transaction: Transaction): Promise<Invoice[]> {
    const {docs} = await transaction.get(invoices.reference);
    return docs.map(invoices.parseSnapshot).filter(invoice => invoice !== null);
  }

  return {
    firestore,
    userId,
    importId,
    imports,
    invoices,
    /**
     * Each `{path, fields}` document restores a changed record that does not carry `importId`. Its
     * `ownerImportId` names the earlier import, if any, that created the record.
     */
    undoLog: imports.reference.doc(importId).collection('undoLog'),
    queryImported,
    listInvoices,
  };
}
