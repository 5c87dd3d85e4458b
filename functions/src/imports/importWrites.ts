import {isDeepStrictEqual} from 'node:util';
import type {DocumentReference, DocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import {amendedFieldsSchema, type ImportChanges} from '../../../domain/imports/importChanges';
import type {Invoice} from '../../../domain/invoices/invoice';
import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import {openCollection} from '../core/records';
import {getInvoiceFileReference} from '../invoices/invoiceFiles';
import type {InvoiceFile} from '../invoices/InvoiceGateway';
import type {ImportStore} from './importStore';

/** A change to one record. `apply` inspects the current document, so a replay changes nothing. */
export interface ImportWrite {
  reference: DocumentReference;
  byteCount: number;
  apply: (transaction: Transaction, snapshot: DocumentSnapshot) => void;
}

/** Creates a record, or restores a deleted one. It never overwrites a live record. */
function buildCreation<Name extends CollectionName>(
  {firestore, userId}: ImportStore,
  collectionName: Name,
  input: RecordInput<Name>,
  onCreate?: (transaction: Transaction, reference: DocumentReference) => void,
): ImportWrite {
  const collection = openCollection(firestore, userId, collectionName);
  const reference = collection.reference.doc(input.id);
  const document = collection.buildDocument(input);
  return {
    reference,
    byteCount: Buffer.byteLength(JSON.stringify(document)),
    apply: (transaction, snapshot) => {
      if (collection.parseSnapshot(snapshot) === null) {
        transaction.set(reference, document);
        onCreate?.(transaction, reference);
      }
    },
  };
}

function buildInvoiceWrite(store: ImportStore, invoice: Invoice, file?: InvoiceFile): ImportWrite {
  if (!file) {
    return buildCreation(store, 'invoices', invoice);
  }
  const fileReference = getInvoiceFileReference(store.firestore, store.userId, invoice.id);
  const write = buildCreation(
    store,
    'invoices',
    {...invoice, fileName: file.fileName},
    transaction => transaction.set(fileReference, file),
  );
  return {...write, byteCount: write.byteCount + file.content.length};
}

export function buildInvoiceWrites(
  store: ImportStore,
  invoices: Invoice[],
  filesByInvoiceId: Map<string, InvoiceFile>,
): ImportWrite[] {
  const clientsById = new Map(invoices.map(({clientId, client}) => [clientId, client]));
  const clientWrites = [...clientsById].flatMap(([id, client]) =>
    id === null ? [] : buildCreation(store, 'clients', {...client, id, importId: store.importId}),
  );
  return [
    ...clientWrites,
    ...invoices.map(invoice => buildInvoiceWrite(store, invoice, filesByInvoiceId.get(invoice.id))),
  ];
}

function buildAmendment(
  store: ImportStore,
  {id, fields}: ImportChanges['amendments'][number],
): ImportWrite {
  const transactions = openCollection(store.firestore, store.userId, 'transactions');
  const reference = transactions.reference.doc(id);
  return {
    reference,
    byteCount: JSON.stringify(fields).length,
    apply: (transaction, snapshot) => {
      const record = transactions.parseSnapshot(snapshot);
      const previousFields = record && amendedFieldsSchema.parse(record);
      if (record && !isDeepStrictEqual(previousFields, fields)) {
        transaction.update(reference, transactions.buildUpdate(fields));
        transaction.set(store.undoLog.doc(), {
          path: reference.path,
          fields: previousFields,
          ownerImportId: record.importId,
        });
      }
    },
  };
}

function buildRemoval(store: ImportStore, id: string, deletedAt: string): ImportWrite {
  const transactions = openCollection(store.firestore, store.userId, 'transactions');
  const reference = transactions.reference.doc(id);
  return {
    reference,
    byteCount: reference.path.length,
    apply: (transaction, snapshot) => {
      const record = transactions.parseSnapshot(snapshot);
      if (record) {
        transaction.update(reference, transactions.buildUpdate({deletedAt}));
        transaction.set(store.undoLog.doc(), {
          path: reference.path,
          fields: {deletedAt: null},
          ownerImportId: record.importId,
        });
      }
    },
  };
}

export function buildTransactionWrites(
  store: ImportStore,
  {transactions, amendments, removedTransactionIds}: ImportChanges,
  timestamp: string,
): ImportWrite[] {
  return [
    ...transactions.map(input =>
      buildCreation(store, 'transactions', {...input, importId: store.importId}),
    ),
    ...amendments.map(amendment => buildAmendment(store, amendment)),
    ...removedTransactionIds.map(id => buildRemoval(store, id, timestamp)),
  ];
}

export function buildTaxPaymentWrites(
  store: ImportStore,
  {deadlines, setAsides}: ImportChanges,
  timestamp: string,
): ImportWrite[] {
  function logDeletion(transaction: Transaction, {path}: DocumentReference) {
    transaction.set(store.undoLog.doc(), {path, fields: {deletedAt: timestamp}});
  }
  return [
    ...deadlines.map(input =>
      buildCreation(store, 'deadlines', {...input, importId: store.importId}),
    ),
    ...setAsides.map(input => buildCreation(store, 'setAsides', input, logDeletion)),
  ];
}
