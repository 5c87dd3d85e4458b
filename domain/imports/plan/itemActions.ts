import type {IsoDate} from '../../dates/isoDate';
import {AppError} from '../../errors/AppError';
import {INCOME_CATEGORIES, type Category} from '../../transactions/categories';
import type {GrossUpRates, ItemAction, PlanItem, Suggestion} from './importPlan';
import type {CashFlow} from './matchPayments';

type Items = readonly PlanItem[];
type ItemIds = ReadonlySet<string>;

const SUGGESTED_ACTIONS: Record<Suggestion['kind'], ItemAction> = {
  duplicate: 'exclude',
  ownTransfer: 'exclude',
  taxPayment: 'exclude',
  paysInvoice: 'link',
  paysDeadline: 'link',
  paidByTransaction: 'link',
  paidByRow: 'link',
};

export function applySuggestion<Item extends PlanItem>(item: Item, suggestion: Suggestion): Item {
  return {...item, suggestion, action: SUGGESTED_ACTIONS[suggestion.kind]};
}

export function markDuplicate<Item extends PlanItem>(
  item: Item,
  {date, counterparty}: CashFlow,
): Item {
  return applySuggestion(item, {kind: 'duplicate', date, counterparty});
}

export function markPaidByTransaction<Item extends PlanItem>(
  item: Item,
  {id, date, cashCents}: CashFlow,
): Item {
  return applySuggestion(item, {kind: 'paidByTransaction', transactionId: id, date, cashCents});
}

export function getFollowedSuggestion({action, suggestion}: PlanItem): Suggestion | null {
  return action === 'link' ? suggestion : null;
}

export function canLink({suggestion}: PlanItem): boolean {
  return suggestion !== null && SUGGESTED_ACTIONS[suggestion.kind] === 'link';
}

/** Other items keep their identity, so that a list renders only the rows that changed. */
function updateItems(items: Items, ids: ItemIds, update: (item: PlanItem) => PlanItem): PlanItem[] {
  return items.map(item => (ids.has(item.id) ? update(item) : item));
}

/** `link` adds an item that has nothing to link, so it serves to include any selection. */
export function setAction(items: Items, ids: ItemIds, action: ItemAction): PlanItem[] {
  return updateItems(items, ids, item => ({
    ...item,
    action: action === 'link' && !canLink(item) ? 'add' : action,
  }));
}

/** Applies an income category to incomes only, and an expense category to expenses only. */
export function setCategory(items: Items, ids: ItemIds, category: Category): PlanItem[] {
  const type = INCOME_CATEGORIES.some(candidate => candidate === category) ? 'income' : 'expense';
  return updateItems(items, ids, item => (item.type === type ? {...item, category} : item));
}

export function setRates(items: Items, ids: ItemIds, rates: GrossUpRates): PlanItem[] {
  if (rates.withholdingRate >= 1) {
    throw new AppError(
      'percentInvalid',
      `withholdingRate must be below 1, received ${rates.withholdingRate}`,
    );
  }
  return updateItems(items, ids, item =>
    item.kind === 'row' && item.type === 'income' ? {...item, rates} : item,
  );
}

/** Null leaves an issued invoice open, and dates a received invoice's expense as the invoice. */
export function setPaidDate(items: Items, ids: ItemIds, paidDate: IsoDate | null): PlanItem[] {
  return updateItems(items, ids, item => {
    switch (item.kind) {
      case 'issued':
        return {...item, paidDate};
      case 'received':
        return {...item, paidDate: paidDate ?? item.date};
      case 'row':
        return item;
    }
  });
}
