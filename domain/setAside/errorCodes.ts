export type SetAsideErrorCode = 'withdrawalExceedsBalance' | 'transferAlreadySpent';
