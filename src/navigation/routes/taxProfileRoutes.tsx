export type TaxProfileParams = {};

export const taxProfileRoutes = <></>;

/** Shown instead of the tabs while the user has no tax profile. */
export const setupRoutes = <></>;
