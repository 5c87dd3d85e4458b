export type SetAsideErrorCode = 'withdrawalExceedsBalance';
