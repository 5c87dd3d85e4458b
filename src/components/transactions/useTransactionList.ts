import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {filterTransactions} from '../../../domain/transactions/filterTransactions';
import type {Transaction} from '../../../domain/transactions/transaction';
import {sumTransactions} from '../../../domain/transactions/transactionAmounts';
import {
  createTransactionSearch,
  groupByDay,
  listActiveMonths,
} from '../../../domain/transactions/transactionList';
import type {ListFilters} from './ListFilters';

/** Selects what the list shows. In `items`, each day's date precedes its transactions. */
export function useTransactionList(
  transactions: readonly Transaction[],
  {month, typeFilter, isSearching}: ListFilters,
  typedQuery: string,
) {
  const {t} = useTranslation();
  // Not deferred: after an interrupted render, FlashList asks for items that no longer exist.
  const query = typedQuery.trim();
  const hasQuery = isSearching && query !== '';

  const searchTransactions = useMemo(() => {
    const categoryLabels = t('transactions.categories', {returnObjects: true});
    return createTransactionSearch(hasQuery ? transactions : [], categoryLabels);
  }, [hasQuery, transactions, t]);
  const matches = useMemo(
    () => (isSearching ? searchTransactions(query) : filterTransactions(transactions, {month})),
    [isSearching, searchTransactions, query, transactions, month],
  );
  const items = useMemo(() => {
    const listed = typeFilter === 'all' ? matches : filterTransactions(matches, {type: typeFilter});
    return groupByDay(listed).flatMap(group => [group.date, ...group.transactions]);
  }, [matches, typeFilter]);
  const totals = useMemo(
    () => ({
      ...sumTransactions(matches),
      includesVat: matches.some(({type, vatCents}) => type === 'income' && vatCents !== 0),
    }),
    [matches],
  );
  const activeMonths = useMemo(() => listActiveMonths(transactions), [transactions]);

  return {items, totals, activeMonths, hasQuery};
}
