import type {Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import type {InvoiceDependencies} from './InvoiceGateway';
import {applyNotice} from './statusChanges';
import {findSubmitterId} from './submissions';

const CURSOR_PATH = 'invoiceGateway/notices';

async function readCursor(firestore: Firestore): Promise<string | null> {
  return (await firestore.doc(CURSOR_PATH).get()).get('cursor') ?? null;
}

/** Applies all new notices. The cursor advances after each page, so an interrupted run resumes. */
export async function collectNotices(dependencies: InvoiceDependencies): Promise<void> {
  const {firestore, invoiceGateway} = dependencies;
  let hasMore = true;
  while (hasMore) {
    const page = await invoiceGateway.fetchNotices(await readCursor(firestore));
    for (const notice of page.notices) {
      const userId = await findSubmitterId(firestore, notice.fileName);
      if (userId) {
        await applyNotice(dependencies, userId, notice);
      } else {
        logger.warn(`notice ${notice.id} matches no submission`);
      }
    }
    await firestore.doc(CURSOR_PATH).set({cursor: page.cursor});
    hasMore = page.hasMore;
  }
}

/**
 * Applies the uncollected notices about one user's `fileNames`. It leaves the shared cursor alone
 * and tolerates a gateway error, because the scheduled collector reads the same notices later.
 */
export async function collectOwnNotices(
  dependencies: InvoiceDependencies,
  userId: string,
  fileNames: string[],
): Promise<void> {
  const cursor = await readCursor(dependencies.firestore);
  const page = await dependencies.invoiceGateway.fetchNotices(cursor).catch(error => {
    logger.warn(`fetchNotices failed: ${error}`);
    return null;
  });
  for (const notice of page?.notices ?? []) {
    if (fileNames.includes(notice.fileName)) {
      await applyNotice(dependencies, userId, notice);
    }
  }
}
