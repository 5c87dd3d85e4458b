export type CalendarErrorCode =
  'creditExceedsDebits' | 'deadlineAlreadyPaid' | 'finalAnswerRequired' | 'instalmentsUnavailable';
