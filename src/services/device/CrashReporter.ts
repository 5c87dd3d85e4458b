/** A report holds the error and the user id, nothing else. Neither method throws. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}
