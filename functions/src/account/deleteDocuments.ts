import type {DocumentData, Query} from 'firebase-admin/firestore';
import {forEachDocument} from './forEachDocument';

/** Deletes subcollections before their parent, so that a repeated call finds whatever is left. */
export function deleteDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
): Promise<void> {
  return forEachDocument(query, async ({ref}) => {
    for (const collection of await ref.listCollections()) {
      await ref.firestore.recursiveDelete(collection);
    }
    await ref.delete();
  });
}
