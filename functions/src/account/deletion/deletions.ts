import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

/** A deletion that has not finished. Its document id is the user id. */
export interface Deletion {
  /** A `pending` deletion can be cancelled. A `closed` account awaits the erasure of its data. */
  stage: 'pending' | 'closing' | 'closed';
  /** The time from which the job may run the next step. */
  dueAtMs: number;
}

export function getDeletionCollection(firestore: Firestore) {
  return firestore.collection('deletions') as CollectionReference<Deletion, Deletion>;
}
