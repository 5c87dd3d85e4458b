import type {IsoDate} from '../../dates/isoDate';
import {AppError} from '../../errors/AppError';
import {DEFAULT_CATEGORIES, INCOME_CATEGORIES, type Category} from '../../transactions/categories';
import type {InvoiceDocument} from '../invoiceDocument';
import type {Allocation} from './allocatePayments';
import type {
  GrossUpRates,
  IssuedItem,
  ItemAction,
  PlanItem,
  RowItem,
  Suggestion,
} from './importPlan';
import type {CashFlow} from './matchPayments';

type Items = readonly PlanItem[];
type ItemIds = ReadonlySet<string>;

const SUGGESTED_ACTIONS: Record<Suggestion['kind'], ItemAction> = {
  duplicate: 'exclude',
  ownTransfer: 'exclude',
  taxPayment: 'exclude',
  taxRefund: 'exclude',
  paysInvoice: 'link',
  paysDeadline: 'link',
  correctsDate: 'link',
  paidByExpense: 'link',
  paidByIncome: 'link',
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

export function changeRowType(row: RowItem, type: RowItem['type']): RowItem {
  return {...row, type, category: DEFAULT_CATEGORIES[type]};
}

export function isRefund(item: PlanItem): boolean {
  return item.kind === 'row' && item.type === 'expense' && item.cashCents > 0;
}

export function getFollowedSuggestion({action, suggestion}: PlanItem): Suggestion | null {
  return action === 'link' ? suggestion : null;
}

/** Lists the shares of a credit that go to invoices under the user's current choice. */
export function listPaidInvoices(item: PlanItem): Allocation[] {
  const suggestion = getFollowedSuggestion(item);
  return suggestion?.kind === 'paysInvoice' ? suggestion.allocations : [];
}

/** Whether `item` is an issued invoice or credit note that is linked to no payment. */
export function usesPaidDate(item: PlanItem): item is IssuedItem & {action: 'add'} {
  return item.kind === 'issued' && item.action === 'add';
}

/** Whether `item` becomes a transaction of its own. */
export function usesCategory(item: PlanItem): boolean {
  return item.action === 'add' || listPaidInvoices(item).length > 0;
}

export function canLink({suggestion}: PlanItem): boolean {
  return suggestion !== null && SUGGESTED_ACTIONS[suggestion.kind] === 'link';
}

/** Other items keep their identity, so that a list renders only the rows that changed. */
function updateItems(items: Items, ids: ItemIds, update: (item: PlanItem) => PlanItem): PlanItem[] {
  return items.map(item => (ids.has(item.id) ? update(item) : item));
}

/** An invoice becomes unpaid when its last row is unlinked, and paid again when one is linked. */
function updatePaidInvoices(items: Items, changedIds: ItemIds): PlanItem[] {
  const linkedIds = new Set(items.filter(({action}) => action === 'link').map(({id}) => id));
  return items.map(item => {
    if (
      item.kind !== 'issued' ||
      item.suggestion?.kind !== 'paidByRow' ||
      item.action === 'exclude'
    ) {
      return item;
    }
    const rowIds = item.suggestion.allocations.map(({paymentId}) => paymentId);
    if (!rowIds.some(id => changedIds.has(id))) {
      return item;
    }
    return rowIds.some(id => linkedIds.has(id))
      ? {...item, action: 'link'}
      : {...item, action: 'add', paidDate: null};
  });
}

/** `link` adds an item that has nothing to link, so it serves to include any selection. */
export function setAction(items: Items, ids: ItemIds, action: ItemAction): PlanItem[] {
  const changedItems = updateItems(items, ids, item => ({
    ...item,
    action: action === 'link' && !canLink(item) ? 'add' : action,
  }));
  return updatePaidInvoices(changedItems, ids);
}

/** Applies an income category to incomes only, and an expense category to expenses only. */
export function setCategory(items: Items, ids: ItemIds, category: Category): PlanItem[] {
  const type = INCOME_CATEGORIES.some(candidate => candidate === category) ? 'income' : 'expense';
  return updateItems(items, ids, item => (item.type === type ? {...item, category} : item));
}

/** Makes credits negative expenses, or incomes again. */
export function setRefund(items: Items, ids: ItemIds, isRefunded: boolean): PlanItem[] {
  return updateItems(items, ids, item =>
    item.kind === 'row' && item.cashCents > 0
      ? changeRowType(item, isRefunded ? 'expense' : 'income')
      : item,
  );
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

/** Returns the due date, or else the invoice's date. Null if that is still to come. */
export function proposePaidDate({date, dueDate}: InvoiceDocument, today: IsoDate): IsoDate | null {
  const expectedDate = dueDate ?? date;
  return expectedDate <= today ? expectedDate : null;
}

/** Applies to issued invoices only. A null date leaves one open. */
export function setPaidDate(
  items: Items,
  ids: ItemIds,
  getPaidDate: (document: InvoiceDocument) => IsoDate | null,
): PlanItem[] {
  return updateItems(items, ids, item =>
    item.kind === 'issued' ? {...item, paidDate: getPaidDate(item.document)} : item,
  );
}
