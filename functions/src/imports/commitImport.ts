import type {Transaction} from 'firebase-admin/firestore';
import type * as z from 'zod';
import {AppError} from '../../../domain/errors/AppError';
import type {commitImportContract, Upload} from '../../../domain/imports/contracts';
import {buildImportedInvoice} from '../../../domain/imports/importedInvoice';
import type {ImportRecord} from '../../../domain/imports/importRecord';
import {assertNumbersAvailable, listNumberRanges} from '../../../domain/imports/numbering';
import type {Invoice} from '../../../domain/invoices/invoice';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import {getCounterReference, getLastNumber} from '../invoices/invoiceCounters';
import {collectInvoiceFiles} from './collectInvoiceFiles';
import {openImportStore, type ImportStore} from './importStore';
import {
  buildInvoiceWrites,
  buildTaxPaymentWrites,
  buildTransactionWrites,
  type ImportWrite,
} from './importWrites';
import {splitIntoBatches} from './splitIntoBatches';

const MAX_LISTED_FILE_COUNT = 5;

function assertNotReverted({id, status}: ImportRecord): void {
  if (status === 'reverting' || status === 'reverted') {
    throw new AppError('importReverted', `import ${id} has status ${status}`);
  }
}

async function assertIssuedByUser({firestore, userId}: ImportStore, invoices: Invoice[]) {
  const profile = await openCollection(firestore, userId, 'taxProfile').findRecord(SINGLETON_ID);
  if (invoices.some(({issuer}) => issuer?.partitaIva !== profile?.partitaIva)) {
    throw new AppError(
      'invalidInput',
      'supplier.vatNumber must equal the partitaIva of the profile',
    );
  }
}

async function advanceCounters(
  {firestore, userId}: ImportStore,
  transaction: Transaction,
  invoices: Invoice[],
) {
  const counters = await Promise.all(
    listNumberRanges(invoices).map(async ({year, lastNumber}) => ({
      snapshot: await transaction.get(getCounterReference(firestore, userId, year)),
      lastNumber,
    })),
  );
  for (const {snapshot, lastNumber} of counters) {
    transaction.set(snapshot.ref, {lastNumber: Math.max(getLastNumber(snapshot), lastNumber)});
  }
}

/**
 * Records the import and reserves its invoice numbers before any other write, so that whatever
 * follows can be reverted. Returns the record of an earlier attempt, if there was one.
 */
function beginImport(store: ImportStore, files: Upload[], invoices: Invoice[], createdAt: string) {
  const {firestore, imports, importId} = store;
  return firestore.runTransaction(async transaction => {
    const record = await imports.findRecord(importId, transaction);
    if (record && record.status !== 'committing') {
      assertNotReverted(record);
      return record;
    }
    const existingInvoices = await store.listInvoices(transaction);
    assertNumbersAvailable(invoices, existingInvoices);
    await advanceCounters(store, transaction, invoices);
    const writtenInvoices = existingInvoices.filter(invoice => invoice.importId === importId);
    const document = imports.buildDocument({
      id: importId,
      createdAt: record?.createdAt ?? createdAt,
      fileNames: files.slice(0, MAX_LISTED_FILE_COUNT).map(({name}) => name),
      fileCount: files.length,
      numberRanges: listNumberRanges([...writtenInvoices, ...invoices]),
    });
    transaction.set(imports.reference.doc(importId), document);
    return record;
  });
}

async function applyWrites({firestore, imports, importId}: ImportStore, writes: ImportWrite[]) {
  for (const batch of splitIntoBatches(writes, write => write.byteCount)) {
    await firestore.runTransaction(async transaction => {
      assertNotReverted(await imports.getRecord(importId, transaction));
      const snapshots = await transaction.getAll(...batch.map(write => write.reference));
      snapshots.forEach((snapshot, index) => batch[index]?.apply(transaction, snapshot));
    });
  }
}

async function finishImport({firestore, imports, importId, queryImported}: ImportStore) {
  const counts = {
    transactionCount: (await queryImported('transactions').count().get()).data().count,
    invoiceCount: (await queryImported('invoices').count().get()).data().count,
  };
  await firestore.runTransaction(async transaction => {
    assertNotReverted(await imports.getRecord(importId, transaction));
    transaction.update(
      imports.reference.doc(importId),
      imports.buildUpdate({...counts, status: 'committed'}),
    );
  });
  return counts;
}

export async function commitImport(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  {importId, files, changes}: z.output<typeof commitImportContract.inputSchema>,
) {
  const store = openImportStore(firestore, userId, importId);
  const timestamp = new Date(getNowMs()).toISOString();
  const invoices = changes.issuedDocuments.map(document => buildImportedInvoice(document, store));
  await assertIssuedByUser(store, invoices);
  const writes = [
    ...(invoices.length > 0
      ? buildInvoiceWrites(store, invoices, await collectInvoiceFiles(files))
      : []),
    ...buildTransactionWrites(store, changes, timestamp),
    ...buildTaxPaymentWrites(store, changes, timestamp),
  ];
  const record = await beginImport(store, files, invoices, timestamp);
  if (record?.status === 'committed') {
    return {transactionCount: record.transactionCount, invoiceCount: record.invoiceCount};
  }
  await applyWrites(store, writes);
  return finishImport(store);
}
