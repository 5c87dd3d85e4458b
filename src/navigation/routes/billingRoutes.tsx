export type BillingParams = {};

export const billingRoutes = <></>;
