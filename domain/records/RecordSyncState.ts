import type {ErrorDetails} from '../errors/AppError';

/** The state of a record that has outbox entries. A record without any has no such state. */
export type RecordSyncState = {
  /** The callable functions that are queued for the record, or were refused. */
  functionNames: string[];
} & ({status: 'sending' | 'waiting'} | {status: 'refused'; error: ErrorDetails});
