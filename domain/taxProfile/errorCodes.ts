export type TaxProfileErrorCode = never;
