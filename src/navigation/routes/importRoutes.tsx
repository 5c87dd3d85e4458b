export type ImportParams = {};

export const importRoutes = <></>;
