import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {FunctionCall} from '../backend/FunctionsClient';
import type {RecordReference} from '../backend/RemoteStore';

export type OutboxRequest = {
  /** The record that shows this request's state. Its requests go out in order. */
  record: RecordReference;
  /** Other records whose earlier requests must succeed first. */
  dependencies: RecordReference[];
} & (
  | {kind: 'write'; fields: object}
  | {kind: 'call'; call: FunctionCall}
  | {kind: 'upload'; call: FunctionCall & {input: object}; filePath: string}
);

export type OutboxEntry = OutboxRequest & {sequence: number; refusal: ErrorDetails | null};

export function getRecordKey({collection, id}: RecordReference): string {
  return `${collection}/${id}`;
}

export function listRecordEntries(
  entries: readonly OutboxEntry[],
  {collection, id}: RecordReference,
): OutboxEntry[] {
  return entries.filter(({record}) => record.id === id && record.collection === collection);
}

/** A refused call carries no data that a later entry could need. */
export function isBlocking({kind, refusal}: OutboxEntry): boolean {
  return kind !== 'call' || refusal === null;
}

/**
 * Returns the entry of `kind` that may be sent now. The three kinds are sent concurrently, so a slow
 * or refused entry delays only its dependents. A call or upload also waits for earlier writes.
 */
export function findNextEntry(
  outbox: readonly OutboxEntry[],
  kind: OutboxEntry['kind'],
): OutboxEntry | undefined {
  const earlierKeys = new Set<string>();
  for (const entry of outbox) {
    const isReady =
      entry.refusal === null &&
      [entry.record, ...entry.dependencies].every(record => !earlierKeys.has(getRecordKey(record)));
    if (isReady && entry.kind === kind) {
      return entry;
    }
    if (isReady && entry.kind === 'write') {
      return undefined;
    }
    if (isBlocking(entry)) {
      earlierKeys.add(getRecordKey(entry.record));
    }
  }
  return undefined;
}
