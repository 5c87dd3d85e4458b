export type TransactionParams = {};

export const transactionRoutes = <></>;
