export type InvoiceParams = {};

export const invoiceRoutes = <></>;
