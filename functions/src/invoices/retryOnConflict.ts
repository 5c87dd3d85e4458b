import {setTimeout as sleep} from 'node:timers/promises';
import {GrpcStatus} from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];
const MAX_ATTEMPT_COUNT = 25;
const BASE_DELAY_MS = 50;
const MAX_DELAY_MS = 2000;

function isConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_CODES.includes(error.code)
  );
}

/**
 * Repeats `readAndCommit`, with jittered backoff, while its write preconditions fail. Transactions
 * would lock the contended document instead, and time out under many concurrent sends.
 */
export async function retryOnConflict<Result>(
  readAndCommit: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await readAndCommit();
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await sleep(Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptCount));
    }
  }
}
