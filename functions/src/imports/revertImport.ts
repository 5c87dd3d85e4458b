import {
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {AppError} from '../../../domain/errors/AppError';
import type {ImportRecord} from '../../../domain/imports/importRecord';
import {assertNoNumberingGap, getHighestNumber} from '../../../domain/imports/numbering';
import type {Invoice} from '../../../domain/invoices/invoice';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import {getCounterReference} from '../invoices/invoiceCounters';
import {getInvoiceFileReference} from '../invoices/invoiceFiles';
import {openImportStore, type ImportStore} from './importStore';
import {splitIntoBatches} from './splitIntoBatches';

function assertNotCredited(importedInvoices: Invoice[], remainingInvoices: Invoice[]): void {
  const creditedIds = new Set(remainingInvoices.map(invoice => invoice.creditedInvoiceId));
  const credited = importedInvoices.find(({id}) => creditedIds.has(id));
  if (credited) {
    throw new AppError('importRevertHasDependents', `invoice ${credited.id} has a credit note`, {
      number: String(credited.number),
    });
  }
}

/** The invoices of an earlier import cannot depend on this one: they were there without it. */
async function listEarlierImportIds({imports}: ImportStore, {createdAt}: ImportRecord) {
  const {docs} = await imports.reference.where('createdAt', '<', createdAt).select().get();
  return new Set<string | null>(docs.map(({id}) => id));
}

/** Verifies that nothing depends on the import, then releases its invoice numbers. */
function beginRevert(store: ImportStore): Promise<void> {
  const {firestore, userId, imports, importId} = store;
  return firestore.runTransaction(async transaction => {
    const record = await imports.getRecord(importId, transaction);
    if (record.status === 'reverting' || record.status === 'reverted') {
      return;
    }
    const earlierImportIds = await listEarlierImportIds(store, record);
    const issuer = await openCollection(firestore, userId, 'issuer').findRecord(
      SINGLETON_ID,
      transaction,
    );
    const invoices = await store.listInvoices(transaction);
    const importedInvoices = invoices.filter(invoice => invoice.importId === importId);
    const remainingInvoices = invoices.filter(invoice => invoice.importId !== importId);
    const laterInvoices = remainingInvoices.filter(
      invoice => !earlierImportIds.has(invoice.importId),
    );
    assertNoNumberingGap(record.numberRanges, laterInvoices, issuer);
    assertNotCredited(importedInvoices, remainingInvoices);

    for (const {year} of record.numberRanges) {
      const lastNumber = getHighestNumber(remainingInvoices, year);
      transaction.set(getCounterReference(firestore, userId, year), {lastNumber});
    }
    transaction.update(imports.reference.doc(importId), imports.buildUpdate({status: 'reverting'}));
  });
}

async function listRevertedImportIds({imports}: ImportStore) {
  const records = await imports.listRecords();
  return new Set(records.filter(({status}) => status === 'reverted').map(({id}) => id));
}

async function writeEach(
  query: Query,
  addWrites: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void,
) {
  const {docs} = await query.get();
  for (const snapshots of splitIntoBatches(docs)) {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => addWrites(batch, snapshot));
    await batch.commit();
  }
}

export async function revertImport(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {importId}: {importId: string},
): Promise<null> {
  const store = openImportStore(firestore, userId, importId);
  const updatedAt = FieldValue.serverTimestamp();
  const tombstone = {deletedAt: new Date(getNowMs()).toISOString(), updatedAt};
  await beginRevert(store);

  const revertedImportIds = await listRevertedImportIds(store);
  await writeEach(store.undoLog, (batch, entry) => {
    if (!revertedImportIds.has(entry.get('ownerImportId'))) {
      batch.update(firestore.doc(entry.get('path')), {...entry.get('fields'), updatedAt});
    }
    batch.delete(entry.ref);
  });
  for (const collection of ['transactions', 'deadlines'] as const) {
    await writeEach(store.queryImported(collection).select(), (batch, {ref}) => {
      batch.update(ref, tombstone);
    });
  }
  await writeEach(store.queryImported('invoices').select(), (batch, {id, ref}) => {
    batch.update(ref, tombstone);
    batch.delete(getInvoiceFileReference(firestore, userId, id));
  });
  const usedClientIds = new Set((await store.invoices.listRecords()).map(({clientId}) => clientId));
  await writeEach(store.queryImported('clients').select(), (batch, {id, ref}) => {
    if (!usedClientIds.has(id)) {
      batch.update(ref, tombstone);
    }
  });

  await store.imports.updateRecord(importId, {status: 'reverted'});
  return null;
}
