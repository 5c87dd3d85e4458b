import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {AppError} from '../../../domain/errors/AppError';
import {
  getCollectionPath,
  parseRecord,
  type CollectionName,
  type RecordInput,
  type RecordOf,
} from '../../../domain/records/collections';

/** Typed access to one collection of one user. Every write sets the `updatedAt` sync cursor. */
export function openCollection<Name extends CollectionName>(
  firestore: Firestore,
  userId: string,
  collection: Name,
) {
  const reference = firestore.collection(getCollectionPath(userId, collection));

  /** Returns null for a missing or deleted record. */
  function parseSnapshot(snapshot: DocumentSnapshot): RecordOf<Name> | null {
    const isLive = snapshot.exists && !snapshot.get('deletedAt');
    return isLive ? parseRecord(collection, snapshot.data()) : null;
  }

  /** Returns the data for `set` or `create` in a batch or transaction. */
  function buildDocument(input: RecordInput<Name>) {
    return {
      ...parseRecord(collection, {...input, userId}),
      updatedAt: FieldValue.serverTimestamp(),
    };
  }

  /** Returns the data for `update` in a batch or transaction. */
  function buildUpdate(fields: Partial<RecordOf<Name>>): Record<string, unknown> {
    return {...fields, updatedAt: FieldValue.serverTimestamp()};
  }

  async function findRecord(id: string, transaction?: Transaction) {
    const document = reference.doc(id);
    return parseSnapshot(await (transaction ? transaction.get(document) : document.get()));
  }

  async function getRecord(id: string, transaction?: Transaction) {
    const record = await findRecord(id, transaction);
    if (!record) {
      throw new AppError('notFound', `${collection}/${id} does not exist`);
    }
    return record;
  }

  async function listRecords() {
    const {docs} = await reference.get();
    return docs.map(parseSnapshot).filter(record => record !== null);
  }

  async function setRecord(input: RecordInput<Name>) {
    await reference.doc(input.id).set(buildDocument(input));
  }

  async function updateRecord(id: string, fields: Partial<RecordOf<Name>>) {
    await reference.doc(id).update(buildUpdate(fields));
  }

  return {
    reference,
    parseSnapshot,
    buildDocument,
    buildUpdate,
    findRecord,
    getRecord,
    listRecords,
    setRecord,
    updateRecord,
  };
}
