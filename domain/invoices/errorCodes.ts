export type InvoiceErrorCode = never;
