export type BillingErrorCode =
  | 'storeUnavailable'
  | 'purchaseInvalid'
  | 'purchasePending'
  | 'purchaseAlreadyBound'
  | 'billingDisabled'
  | 'ibanOutsideSepa'
  | 'savingsAccountRequired'
  | 'transferAboveTarget'
  | 'transferStatusChanged';
