export type ReceiptErrorCode = never;
