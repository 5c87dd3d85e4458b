import type {ErrorDetails} from '../errors/AppError';

/**
 * The state of the latest purchase or restore. `pending` awaits payment in the store.
 * `unverified` is paid, and awaits an answer from the server.
 */
export type CheckoutProgress =
  | {status: 'idle' | 'purchasing' | 'restoring' | 'verifying'}
  | {status: 'pending' | 'unverified' | 'activated' | 'cancelled' | 'nothingToRestore'}
  | {status: 'failed'; error: ErrorDetails};
