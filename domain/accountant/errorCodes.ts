export type AccountantErrorCode =
  | 'neededKindRequired'
  | 'periodReversed'
  | 'shareEmpty'
  | 'shareTooLarge'
  | 'shareDocumentMissing'
  | 'shareReceiptMissing'
  | 'shareLimitReached'
  | 'shareMailFailed'
  | 'shareInactive'
  | 'shareLinkLimitReached';
