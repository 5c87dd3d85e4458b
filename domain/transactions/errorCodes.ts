export type TransactionErrorCode = 'vatExceedsAmount' | 'withholdingExceedsAmount';
