export type AccountantErrorCode = never;
