import type {DocumentKind} from '../../../domain/accountant/accountantRequest';

export type AccountantParams = {
  AccountantRequest: {requestId: string};
  AccountantRequestForm: {requestId: string} | undefined;
  RequestDocuments: {requestId: string; kind: DocumentKind};
  MissingReceipts: {requestId: string};
  TaxPractice: undefined;
};

export const accountantRoutes = <></>;
