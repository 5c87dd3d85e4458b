import type {DocumentKind} from '../../../domain/accountant/accountantRequest';
import {MissingReceiptsContainer} from '../../containers/accountant/MissingReceiptsContainer';
import {RequestContainer} from '../../containers/accountant/RequestContainer';
import {RequestDocumentsContainer} from '../../containers/accountant/RequestDocumentsContainer';
import {RequestFormContainer} from '../../containers/accountant/RequestFormContainer';
import {TaxPracticeContainer} from '../../containers/accountant/TaxPracticeContainer';
import {RootStack} from '../RootStack';

export type AccountantParams = {
  AccountantRequest: {requestId: string};
  AccountantRequestForm: {requestId: string} | undefined;
  RequestDocuments: {requestId: string; kind: DocumentKind};
  MissingReceipts: {requestId: string};
  TaxPractice: undefined;
};

export const accountantRoutes = (
  <>
    <RootStack.Screen name="AccountantRequest" component={RequestContainer} />
    <RootStack.Screen name="AccountantRequestForm" component={RequestFormContainer} />
    <RootStack.Screen name="RequestDocuments" component={RequestDocumentsContainer} />
    <RootStack.Screen name="MissingReceipts" component={MissingReceiptsContainer} />
    <RootStack.Screen name="TaxPractice" component={TaxPracticeContainer} />
  </>
);
