import type {ErrorCode} from './errorCodes';

/** The serializable form of a failure. `params` fills the placeholders of its message. */
export interface ErrorDetails {
  code: ErrorCode;
  params?: Record<string, string | number>;
}

/** An expected failure. `message` is for developers; the user sees the text for `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: NonNullable<ErrorDetails['params']>;

  constructor(code: ErrorCode, message: string, params: ErrorDetails['params'] = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError ? {code: error.code, params: error.params} : {code: 'unknown'};
}

/** Returns zod check options whose issue message is the type-checked `code`. */
export function withErrorCode(code: ErrorCode): {error: ErrorCode} {
  return {error: code};
}
