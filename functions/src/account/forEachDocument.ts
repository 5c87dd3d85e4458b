import type {DocumentData, Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Pages through `query`, and handles its documents one at a time. */
export async function forEachDocument<Data extends DocumentData>(
  query: Query<Data, Data>,
  handleDocument: (snapshot: QueryDocumentSnapshot<Data, Data>) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    for (const snapshot of page.docs) {
      await handleDocument(snapshot);
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
