export type CalendarErrorCode =
  'creditExceedsDebits' | 'deadlineAlreadyPaid' | 'instalmentsUnavailable';
