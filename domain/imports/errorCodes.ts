export const IMPORT_ERROR_CODES = [
  'importTooLarge',
  'importTooManyRows',
  'importTooManyFiles',
  'importUnpackedTooLarge',
  'importFormatUnsupported',
  'importLegacySpreadsheet',
  'importFileCorrupt',
  'importFileEmpty',
  'importQuoteUnbalanced',
  'importNotInvoice',
  'importSimplifiedInvoice',
  'importInvoiceFieldInvalid',
  'importColumnRequired',
  'importColumnRepeated',
  'importRatesRequired',
  'importInvoiceNumberTaken',
  'importReverted',
  'importRevertLeavesGap',
  'importRevertHasDependents',
] as const;

export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];
