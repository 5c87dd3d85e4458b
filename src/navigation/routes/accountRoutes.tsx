export type AccountParams = {
  ExportData: undefined;
  DeleteAccount: undefined;
  PendingDeletion: undefined;
  Privacy: undefined;
};

export const accountRoutes = <></>;
