import {CommonActions, NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {getIsoMonth} from '../../../domain/dates/isoDate';
import type {Transaction} from '../../../domain/transactions/transaction';
import type {TransactionListParams} from '../../navigation/routes/transactionRoutes';

/** Returns a function that sets the list's filters to include a transaction, without navigating. */
export function useRevealInList() {
  const container = useContext(NavigationContainerRefContext);
  return ({date, type}: Pick<Transaction, 'date' | 'type'>) => {
    const tabState = container?.getRootState()?.routes.find(({name}) => name === 'Tabs')?.state;
    const listRoute = tabState?.routes.find(({name}) => name === 'Transactions');
    const currentParams: TransactionListParams = listRoute?.params ?? {};
    const params: TransactionListParams = {
      month: getIsoMonth(date),
      typeFilter: currentParams.typeFilter === type ? type : 'all',
    };
    if (listRoute) {
      container?.dispatch({
        ...CommonActions.setParams(params),
        source: listRoute.key,
        target: tabState?.key,
      });
    }
  };
}
