export type ReceiptParams = {};

export const receiptRoutes = <></>;
