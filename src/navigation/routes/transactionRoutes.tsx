import type {Transaction} from '../../../domain/transactions/transaction';
import type {ListFilters} from '../../components/transactions/ListFilters';
import {TransactionFormContainer} from '../../containers/transactions/TransactionFormContainer';
import {RootStack} from '../RootStack';

export type TransactionListParams = Partial<ListFilters>;

export type TransactionParams = {
  TransactionForm:
    | {
        transactionId?: string;
        /** The initial type of a new transaction. */
        type?: Transaction['type'];
        /** An unsaved change to the attachment. Null removes the saved one. */
        attachmentKey?: string | null;
      }
    | undefined;
};

export const transactionRoutes = (
  <RootStack.Screen name="TransactionForm" component={TransactionFormContainer} />
);
