import {countDaysBetween} from '../dates/isoDate';
import type {Transaction} from '../transactions/transaction';
import {getNameKey, getNameWords} from './counterpartyName';

type Expense = Pick<Transaction, 'date' | 'amountCents' | 'counterparty'>;

/** A bank books a card payment up to this many days after the purchase. */
const MAX_BOOKING_DELAY_DAYS = 4;

function areNamesCompatible(firstName: string, secondName: string): boolean {
  const [firstKey, secondKey] = [getNameKey(firstName), getNameKey(secondName)];
  const secondWords = getNameWords(secondName);
  return (
    firstKey.includes(secondKey) ||
    secondKey.includes(firstKey) ||
    getNameWords(firstName).some(word => secondWords.includes(word))
  );
}

function isSamePurchase(expense: Expense, existing: Transaction): boolean {
  const delayDays = countDaysBetween(expense.date, existing.date);
  const hasCompatibleName = areNamesCompatible(expense.counterparty, existing.counterparty);
  if (existing.importId === null) {
    return delayDays === 0 && hasCompatibleName;
  }
  // A statement often shows the legal name where the receipt shows the trade name.
  return (
    delayDays === 0 || (delayDays > 0 && delayDays <= MAX_BOOKING_DELAY_DAYS && hasCompatibleName)
  );
}

/** Returns an expense among `transactions` that probably records the same purchase, or null. */
export function findLikelyDuplicate(
  expense: Expense,
  transactions: readonly Transaction[],
): Transaction | null {
  const sameAmountExpenses = transactions.filter(
    ({type, amountCents}) => type === 'expense' && amountCents === expense.amountCents,
  );
  return sameAmountExpenses.find(existing => isSamePurchase(expense, existing)) ?? null;
}
