import {useMemo, useState} from 'react';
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

/** FlashList lays out every item of its data, and one letter can match ten years of records. */
const SEARCH_PAGE_SIZE = 100;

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
  const [paging, setPaging] = useState({query, resultLimit: SEARCH_PAGE_SIZE});
  const resultLimit = paging.query === query ? paging.resultLimit : SEARCH_PAGE_SIZE;

  const searchTransactions = useMemo(() => {
    const categoryLabels = t('transactions.categories', {returnObjects: true});
    return createTransactionSearch(isSearching ? transactions : [], categoryLabels);
  }, [isSearching, transactions, t]);
  const matches = useMemo(() => {
    if (!isSearching) {
      return filterTransactions(transactions, {month});
    }
    return query === '' ? [] : searchTransactions(query);
  }, [isSearching, searchTransactions, query, transactions, month]);
  const matchesOfType = useMemo(
    () => (typeFilter === 'all' ? matches : filterTransactions(matches, {type: typeFilter})),
    [matches, typeFilter],
  );
  const items = useMemo(() => {
    const listed = isSearching ? matchesOfType.slice(0, resultLimit) : matchesOfType;
    return groupByDay(listed).flatMap(group => [group.date, ...group.transactions]);
  }, [matchesOfType, isSearching, resultLimit]);
  const totals = useMemo(
    () => ({
      ...sumTransactions(matches),
      includesVat: matches.some(({type, vatCents}) => type === 'income' && vatCents !== 0),
    }),
    [matches],
  );
  const activeMonths = useMemo(() => listActiveMonths(transactions), [transactions]);

  function showMoreResults() {
    if (isSearching && resultLimit < matchesOfType.length) {
      setPaging({query, resultLimit: resultLimit + SEARCH_PAGE_SIZE});
    }
  }

  return {items, totals, activeMonths, hasQuery, showMoreResults};
}
