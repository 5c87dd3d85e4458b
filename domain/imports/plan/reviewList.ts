import {getNameKey} from '../../receipts/counterpartyName';
import {memoizeByText} from '../../text/memoizeByText';
import {toSearchText} from '../../text/toSearchText';
import {EXPENSE_CATEGORIES, INCOME_CATEGORIES, type Category} from '../../transactions/categories';
import type {PlanItem} from './importPlan';
import {isRefund, usesPaidDate} from './itemActions';
import type {ImportPreview} from './previewImport';

export const REVIEW_FILTERS = ['all', 'income', 'expense', 'suggested'] as const;

export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export type ItemField = 'category' | 'rates' | 'paidDate';

function passesFilter(item: PlanItem, filter: ReviewFilter): boolean {
  if (filter === 'suggested') {
    return item.suggestion !== null || isRefund(item);
  }
  return filter === 'all' || item.type === filter;
}

/** Returns a filter that normalizes each item's text once, however often the query changes. */
export function createItemFilter() {
  const getSearchText = memoizeByText(toSearchText);
  return function filterItems(items: readonly PlanItem[], filter: ReviewFilter, query: string) {
    const words = toSearchText(query).split(' ').filter(Boolean);
    const hasWord = (item: PlanItem, word: string) =>
      [item.counterparty, item.description, item.kind === 'row' ? '' : item.document.number].some(
        text => getSearchText(text).includes(word),
      );
    return items.filter(
      item => passesFilter(item, filter) && words.every(word => hasWord(item, word)),
    );
  };
}

/** Lists the items of the same type and name as `model`, ignoring dates and card numbers. */
export function listSimilarItems(items: readonly PlanItem[], model: PlanItem): PlanItem[] {
  const getKey = memoizeByText(name => getNameKey(name) || name);
  return items.filter(
    item => item.type === model.type && getKey(item.counterparty) === getKey(model.counterparty),
  );
}

/** Lists the categories that apply to at least one of `items`. */
export function listCategories(items: readonly PlanItem[]): Category[] {
  return [
    ...(items.some(({type}) => type === 'income') ? INCOME_CATEGORIES : []),
    ...(items.some(({type}) => type === 'expense') ? EXPENSE_CATEGORIES : []),
  ];
}

/** Lists the fields that apply to at least one of `items`. */
export function listEditableFields(
  items: readonly PlanItem[],
  {idsUsingRates}: ImportPreview,
): ItemField[] {
  const fields: ItemField[] = ['category'];
  if (items.some(({id}) => idsUsingRates.has(id))) {
    fields.push('rates');
  }
  if (items.some(usesPaidDate)) {
    fields.push('paidDate');
  }
  return fields;
}
