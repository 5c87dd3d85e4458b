import type {CollectionName} from '../../../domain/records/collections';

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

/** A position in a collection that is ordered by the server-set `updatedAt`, then by id. */
export interface ChangePosition {
  updatedAtMicros: number;
  /** Null means after every document with that `updatedAtMicros`. */
  id: string | null;
}

export interface RemoteChange {
  position: ChangePosition;
  data: unknown;
}

/** The user's records on the server. Every method rejects with an AppError. */
export interface RemoteStore {
  /** Replaces `fields` and keeps the document's other fields. */
  writeFields(userId: string, record: RecordReference, fields: object): Promise<void>;
  /** Resolves to null when the document does not exist. */
  readRecord(userId: string, record: RecordReference): Promise<unknown>;
  listChanges(
    userId: string,
    collection: CollectionName,
    page: {after: ChangePosition | null; size: number},
  ): Promise<RemoteChange[]>;
}
