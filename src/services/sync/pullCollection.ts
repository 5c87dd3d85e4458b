import {COLLECTIONS, type CollectionName} from '../../../domain/records/collections';
import type {AnyRecord, PullCursor} from '../../stores/recordsStore';
import type {ChangePosition, RemoteChange} from '../backend/RemoteStore';

const PAGE_SIZE = 500;

/** A write can become visible after one with a later `updatedAt`, so a pull rereads this interval. */
const OVERLAP_MS = 5000;

interface PullOptions {
  collection: CollectionName;
  cursor: PullCursor | undefined;
  listChanges: (page: {after: ChangePosition | null; size: number}) => Promise<RemoteChange[]>;
  applyRecords: (records: AnyRecord[], cursor: PullCursor | undefined) => Promise<void>;
  reportError: (error: Error) => void;
}

function getStartPosition({position, isSettled}: PullCursor): ChangePosition {
  return isSettled
    ? position
    : {updatedAtMicros: position.updatedAtMicros - OVERLAP_MS * 1000, id: null};
}

function advanceCursor(
  cursor: PullCursor | undefined,
  position: ChangePosition,
  pullStartMs: number,
): PullCursor {
  const isUnchanged =
    cursor?.position.updatedAtMicros === position.updatedAtMicros &&
    cursor.position.id === position.id;
  // The difference is negative after the device clock was set back.
  return isUnchanged
    ? {...cursor, isSettled: Math.abs(pullStartMs - cursor.seenAtMs) >= OVERLAP_MS}
    : {position, seenAtMs: Date.now(), isSettled: false};
}

/** Downloads and applies the changes of one collection since `cursor`, a page at a time. */
export async function pullCollection(options: PullOptions): Promise<void> {
  const {collection, cursor, listChanges, applyRecords, reportError} = options;
  const pullStartMs = Date.now();
  let after = cursor ? getStartPosition(cursor) : null;
  let invalidCount = 0;
  let changes: RemoteChange[];
  do {
    changes = await listChanges({after, size: PAGE_SIZE});
    const lastChange = changes.at(-1);
    if (!lastChange) {
      break;
    }
    after = lastChange.position;
    const records = changes.flatMap<AnyRecord>(
      ({data}) => COLLECTIONS[collection].schema.safeParse(data).data ?? [],
    );
    invalidCount += changes.length - records.length;
    // The cursor stays before a document that this version cannot read, so a later one will.
    await applyRecords(
      records,
      invalidCount === 0 ? advanceCursor(cursor, after, pullStartMs) : undefined,
    );
  } while (changes.length === PAGE_SIZE);

  if (invalidCount > 0) {
    reportError(new Error(`${invalidCount} documents of ${collection} do not match its schema`));
  }
}
