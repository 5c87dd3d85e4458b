export type DeviceErrorCode =
  | 'photoCaptureFailed'
  | 'fileSelectionFailed'
  | 'downloadFailed'
  | 'shareSheetFailed'
  | 'linkOpenFailed'
  | 'storeUnavailable'
  | 'storePurchaseFailed'
  | 'storeProductAlreadyOwned';
