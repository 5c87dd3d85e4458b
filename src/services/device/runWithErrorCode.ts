import {AppError} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';

/** Converts a failure of `operation` to an `AppError` with `code`, unless it already is one. */
export async function runWithErrorCode<Result>(
  code: ErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError(code, String(error));
  }
}
