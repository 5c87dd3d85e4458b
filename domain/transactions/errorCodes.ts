export type TransactionErrorCode = never;
