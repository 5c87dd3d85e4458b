export type SetAsideParams = {};

export const setAsideRoutes = <></>;
