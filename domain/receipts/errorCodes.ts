export type ReceiptErrorCode =
  | 'mediaTooLarge'
  | 'mediaResolutionTooHigh'
  | 'mediaTypeUnsupported'
  | 'mediaTypeMismatch'
  | 'mediaCorrupt'
  | 'mediaNotFound'
  | 'receiptUnreadable';
