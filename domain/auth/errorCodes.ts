export type AuthErrorCode = never;
