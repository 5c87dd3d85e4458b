export type AccountParams = {};

export const accountRoutes = <></>;
