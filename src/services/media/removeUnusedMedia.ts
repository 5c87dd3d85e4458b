import {DAY_MS} from '../../../domain/dates/romeTime';
import type {Files} from '../device/Files';
import {buildTransactionRequests} from './attachments';
import {getMediaDirectory} from './mediaFiles';
import type {MediaOwner} from './mediaRequests';

/** Leaves time for an undo that was made offline on another device to arrive. */
const DELETED_ATTACHMENT_RETENTION_MS = DAY_MS;

/** Without a queued upload, every local file is a copy of the server's or an abandoned draft. */
async function removeLocalFiles(
  {userId, repository}: MediaOwner,
  files: Pick<Files, 'removeDirectory'>,
) {
  if (repository.store.getState().outbox.every(entry => entry.kind !== 'upload')) {
    await files.removeDirectory(getMediaDirectory(userId));
  }
}

function listExpiredTombstones({repository}: MediaOwner, nowMs: number) {
  return [...repository.store.getState().tables.transactions.values()].filter(
    ({attachmentKey, deletedAt}) =>
      attachmentKey && deletedAt && nowMs - Date.parse(deletedAt) > DELETED_ATTACHMENT_RETENTION_MS,
  );
}

async function removeDeletedAttachments(owner: MediaOwner, nowMs: number) {
  const {repository} = owner;
  if (listExpiredTombstones(owner, nowMs).length === 0) {
    return;
  }
  // Another device may have undone a deletion since the last pull.
  await repository.pullChanges(['transactions']);
  if (repository.store.getState().pullError === null) {
    await repository.commitRequests(
      listExpiredTombstones(owner, nowMs).flatMap(tombstone =>
        buildTransactionRequests(owner, {...tombstone, attachmentKey: null}),
      ),
    );
  }
}

/** Call it only when a session starts, before any screen can hold a file. */
export async function removeUnusedMedia(
  owner: MediaOwner,
  files: Pick<Files, 'removeDirectory'>,
  nowMs: number,
) {
  await removeLocalFiles(owner, files);
  await removeDeletedAttachments(owner, nowMs);
}
