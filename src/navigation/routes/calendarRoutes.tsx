export type CalendarParams = {};

export const calendarRoutes = <></>;
