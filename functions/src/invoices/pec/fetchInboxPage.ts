import {logger} from 'firebase-functions';
import type {PecSettings} from './pecSettings';

const PAGE_SIZE = 100;
const IMAP_TIMEOUT_MS = 15_000;

/** A cursor is `UIDVALIDITY:UID`. A new UIDVALIDITY voids the UIDs, so reading starts again. */
function getLastUid(cursor: string | null, uidValidity: bigint): number {
  const [cursorValidity, uid] = cursor?.split(':') ?? [];
  return cursorValidity === String(uidValidity) ? Number(uid) : 0;
}

/** Reads by UID and not by the unread flag, which anyone who opens the mailbox would change. */
export async function fetchInboxPage({imap, auth}: PecSettings, cursor: string | null) {
  const {ImapFlow} = await import('imapflow');
  const client = new ImapFlow({
    ...imap,
    auth,
    logger: false,
    connectionTimeout: IMAP_TIMEOUT_MS,
    socketTimeout: IMAP_TIMEOUT_MS,
  });
  // Without a listener, a socket error would end the process. The pending command also rejects.
  client.on('error', error => logger.warn(`IMAP connection failed: ${error}`));
  try {
    await client.connect();
    const {uidValidity, uidNext} = await client.mailboxOpen('INBOX', {readOnly: true});
    const lastUid = getLastUid(cursor, uidValidity);
    const endUid = Math.min(lastUid + PAGE_SIZE, uidNext - 1);
    const range = `${lastUid + 1}:${endUid}`;
    const messages =
      endUid > lastUid ? await client.fetchAll(range, {source: true}, {uid: true}) : [];
    await client.logout();
    return {messages, cursor: `${uidValidity}:${endUid}`, hasMore: endUid < uidNext - 1};
  } finally {
    client.close();
  }
}
