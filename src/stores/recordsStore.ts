import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ErrorDetails} from '../../domain/errors/AppError';
import type {CollectionName, RecordOf} from '../../domain/records/collections';
import type {SetupDraft} from '../../domain/taxProfile/setupDraft';
import type {ChangePosition} from '../services/backend/RemoteStore';
import type {OutboxEntry} from '../services/sync/outbox';

export type AnyRecord = RecordOf<CollectionName>;

/** Records by id, tombstones included. A map is replaced when one of its records changes. */
export type RecordTables = {[Name in CollectionName]: ReadonlyMap<string, RecordOf<Name>>};

export interface PullCursor {
  position: ChangePosition;
  /** The device time at which `position` was first seen. */
  seenAtMs: number;
  /** True once no earlier write can still be committing, so that the overlap is unnecessary. */
  isSettled: boolean;
}

export interface StoredState {
  tables: RecordTables;
  outbox: readonly OutboxEntry[];
  cursors: Partial<Record<CollectionName, PullCursor>>;
  /** False until this device has downloaded every collection once. */
  hasCompletedPull: boolean;
  /** Never synchronized. */
  setupDraft: SetupDraft | null;
}

export interface RecordsState extends StoredState {
  /** False while the device has no network or the last request did not reach the server. */
  isOnline: boolean;
  pullError: ErrorDetails | null;
}

export type RecordsStore = StoreApi<RecordsState>;

export function createRecordsStore(storedState: StoredState): RecordsStore {
  return createStore<RecordsState>(() => ({...storedState, isOnline: true, pullError: null}));
}
