import {useMemo, useState} from 'react';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import {createItemFilter, type ReviewFilter} from '../../../domain/imports/plan/reviewList';

/** `query` is null while the search box is closed. */
export function useVisibleItems(items: readonly PlanItem[]) {
  const [filterItems] = useState(createItemFilter);
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const visibleItems = useMemo(
    () => filterItems(items, filter, query ?? ''),
    [filterItems, items, filter, query],
  );
  return {visibleItems, filter, setFilter, query, setQuery};
}
