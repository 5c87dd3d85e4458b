import {EXPENSE_CATEGORIES, type ExpenseCategory} from '../transactions/categories';
import type {Transaction} from '../transactions/transaction';
import {CATEGORY_PATTERNS} from './categoryKeywords';
import {getNameKey, getNameWords} from './counterpartyName';

type CategorizedTransaction = Pick<Transaction, 'date' | 'category' | 'counterparty'>;

function indexLatestCategories(transactions: readonly CategorizedTransaction[]) {
  const latestByNameKey = new Map<string, {date: string; category: ExpenseCategory}>();
  // Counterparties repeat, and normalizing a name is the slow step.
  const nameKeys = new Map<string, string>();
  for (const transaction of transactions) {
    const nameKey = nameKeys.get(transaction.counterparty) ?? getNameKey(transaction.counterparty);
    nameKeys.set(transaction.counterparty, nameKey);
    const category = EXPENSE_CATEGORIES.find(candidate => candidate === transaction.category);
    const latestDate = latestByNameKey.get(nameKey)?.date ?? '';
    if (category && nameKey !== '' && transaction.date >= latestDate) {
      latestByNameKey.set(nameKey, {date: transaction.date, category});
    }
  }
  return latestByNameKey;
}

function findCategoryByKeyword(supplier: string): ExpenseCategory | null {
  const text = getNameWords(supplier).join(' ');
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/**
 * Indexes `transactions` once, so that an import can ask about thousands of suppliers. The result
 * returns the category of the latest expense with a supplier, else one that its name implies.
 */
export function createCategorySuggester(transactions: readonly CategorizedTransaction[]) {
  const latestByNameKey = indexLatestCategories(transactions);
  return function suggestCategory(supplier: string): ExpenseCategory | null {
    return latestByNameKey.get(getNameKey(supplier))?.category ?? findCategoryByKeyword(supplier);
  };
}
