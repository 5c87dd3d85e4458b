export type CalendarErrorCode = never;
