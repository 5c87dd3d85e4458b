export type SetAsideErrorCode = never;
