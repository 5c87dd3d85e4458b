export type AccountantParams = {};

export const accountantRoutes = <></>;
