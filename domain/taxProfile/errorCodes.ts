export type TaxProfileErrorCode = 'atecoCodeInvalid' | 'addizionaleRateTooHigh';
