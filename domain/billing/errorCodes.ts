export type BillingErrorCode =
  | 'purchaseInvalid'
  | 'purchasePending'
  | 'purchaseAlreadyBound'
  | 'billingDisabled'
  | 'ibanOutsideSepa'
  | 'savingsAccountRequired'
  | 'transferAboveTarget'
  | 'transferAmountChanged'
  | 'transferDeclined'
  | 'transferStatusChanged';
