import type {Auth} from 'firebase/auth';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import {AppError} from '../../../domain/errors/AppError';
import {getCollectionPath} from '../../../domain/records/collections';
import type {ChangePosition, RecordReference, RemoteChange, RemoteStore} from './RemoteStore';
import {sendRequest} from './sendRequest';

const MICROS_PER_SECOND = 1_000_000;

function buildStartConstraint({updatedAtMicros, id}: ChangePosition) {
  const updatedAt = new Timestamp(
    Math.floor(updatedAtMicros / MICROS_PER_SECOND),
    (updatedAtMicros % MICROS_PER_SECOND) * 1000,
  );
  return id === null ? startAfter(updatedAt) : startAfter(updatedAt, id);
}

function toRemoteChange(snapshot: QueryDocumentSnapshot): RemoteChange {
  const {seconds, nanoseconds}: Timestamp = snapshot.get('updatedAt');
  const updatedAtMicros = seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000);
  return {position: {updatedAtMicros, id: snapshot.id}, data: snapshot.data()};
}

export function createFirestoreRemoteStore(firestore: Firestore, auth: Auth): RemoteStore {
  /** Without this check, the rules would deny a signed-out write and it would count as refused. */
  function sendAsUser<Result>(userId: string, request: () => Promise<Result>) {
    return sendRequest(auth, async () => {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== userId) {
        throw new AppError('unauthenticated', `userId ${userId} is not signed in`);
      }
      return request();
    });
  }

  function getDocument(userId: string, {collection, id}: RecordReference) {
    return doc(firestore, getCollectionPath(userId, collection), id);
  }

  return {
    writeFields(userId, record, fields) {
      const data = {...fields, updatedAt: serverTimestamp()};
      return sendAsUser(userId, () =>
        setDoc(getDocument(userId, record), data, {mergeFields: Object.keys(data)}),
      );
    },
    async readRecord(userId, record) {
      const snapshot = await sendAsUser(userId, () => getDoc(getDocument(userId, record)));
      return snapshot.data() ?? null;
    },
    async listChanges(userId, collection, {after, size}) {
      const changes = query(
        getCollection(firestore, getCollectionPath(userId, collection)),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(after ? [buildStartConstraint(after)] : []),
        limit(size),
      );
      return (await sendAsUser(userId, () => getDocs(changes))).docs.map(toRemoteChange);
    },
  };
}
