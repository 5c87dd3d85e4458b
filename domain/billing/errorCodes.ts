export type BillingErrorCode =
  | 'purchaseInvalid'
  | 'purchasePending'
  | 'purchaseAlreadyBound'
  | 'billingDisabled'
  | 'ibanOutsideSepa'
  | 'savingsAccountRequired'
  | 'transferAboveTarget'
  | 'transferDeclined'
  | 'transferStatusChanged';
