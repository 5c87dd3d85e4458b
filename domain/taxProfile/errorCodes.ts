export type TaxProfileErrorCode =
  'atecoCodeInvalid' | 'addizionaleRateTooHigh' | 'activityRequired' | 'answerRequired';
