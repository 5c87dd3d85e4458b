import {getErrorDetails, type ErrorDetails} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';
import type {OutboxEntry} from './outbox';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const TRANSIENT_CODES: ErrorCode[] = ['networkUnavailable', 'unauthenticated'];

/** An unexplained failure becomes a refusal after this many attempts, so it cannot block others. */
const MAX_UNKNOWN_FAILURE_COUNT = 4;

interface WorkerOptions {
  findNextEntry: () => OutboxEntry | undefined;
  sendEntry: (entry: OutboxEntry) => Promise<void>;
  settleEntry: (entry: OutboxEntry, refusal: ErrorDetails | null) => Promise<void>;
}

/** Sends entries one at a time, and retries a transient failure with exponential backoff. */
export function createOutboxWorker({findNextEntry, sendEntry, settleEntry}: WorkerOptions) {
  let activeRun: Promise<ErrorDetails | null> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let unknownFailureCount = 0;
  let isStopped = false;

  /** Resolves to the refusal, or null on success. Rejects if the entry should be retried. */
  async function attemptEntry(entry: OutboxEntry): Promise<ErrorDetails | null> {
    try {
      await sendEntry(entry);
      return null;
    } catch (error) {
      const details = getErrorDetails(error);
      const isRetryable =
        details.code === 'unknown'
          ? ++unknownFailureCount < MAX_UNKNOWN_FAILURE_COUNT
          : TRANSIENT_CODES.includes(details.code);
      if (isRetryable) {
        throw error;
      }
      return details;
    }
  }

  async function sendEntries(firstEntry: OutboxEntry) {
    try {
      let entry: OutboxEntry | undefined = firstEntry;
      while (entry && !isStopped) {
        await settleEntry(entry, await attemptEntry(entry));
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        unknownFailureCount = 0;
        entry = findNextEntry();
      }
      return null;
    } catch (error) {
      retryTimer = isStopped ? undefined : setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return getErrorDetails(error);
    } finally {
      activeRun = null;
    }
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  /** Sends now, even during a backoff. Resolves to a failed attempt's error, or null when done. */
  async function flush(): Promise<ErrorDetails | null> {
    cancelRetry();
    const entry = findNextEntry();
    if (entry && !isStopped) {
      activeRun ??= sendEntries(entry);
    }
    return activeRun;
  }

  return {
    flush,
    handleOutboxChange() {
      if (retryTimer === undefined) {
        void flush();
      }
    },
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
