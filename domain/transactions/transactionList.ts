import {getIsoMonth, type IsoDate, type IsoMonth} from '../dates/isoDate';
import {compareNewestFirst} from '../lists/ordering';
import {formatPlainAmount} from '../money/formatAmount';
import {parseAmount} from '../money/parseAmount';
import {memoizeByText} from '../text/memoizeByText';
import {toSearchText} from '../text/toSearchText';
import type {Category} from './categories';
import type {Transaction} from './transaction';

export interface DayGroup {
  date: IsoDate;
  transactions: Transaction[];
}

/** Returns the days newest first. */
export function groupByDay(transactions: readonly Transaction[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const transaction of [...transactions].sort(compareNewestFirst)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === transaction.date) {
      lastGroup.transactions.push(transaction);
    } else {
      groups.push({date: transaction.date, transactions: [transaction]});
    }
  }
  return groups;
}

/** Returns the months that have a transaction, oldest first. */
export function listActiveMonths(transactions: readonly Transaction[]): IsoMonth[] {
  return [...new Set(transactions.map(({date}) => getIsoMonth(date)))].sort();
}

/** Matches an amount that equals `word` or contains it. */
function createAmountMatcher(word: string): (amountCents: number) => boolean {
  const amount = parseAmount(word);
  const decimalText = word.replace(',', '.');
  const hasDigit = /\d/.test(word);
  return amountCents =>
    (amount.isValid && amount.amountCents === Math.abs(amountCents)) ||
    (hasDigit && formatPlainAmount(amountCents, 'en').includes(decimalText));
}

/**
 * Indexes `transactions` once. The result returns those in which every word of `query` occurs in
 * the counterparty, the note, the category's label or the amount, newest first.
 */
export function createTransactionSearch(
  transactions: readonly Transaction[],
  categoryLabels: Record<Category, string>,
) {
  // Names and labels repeat, and removing their accents is the slow step.
  const getSearchText = memoizeByText(toSearchText);

  const entries = [...transactions].sort(compareNewestFirst).map(transaction => {
    const {counterparty, note, category} = transaction;
    const label = categoryLabels[category];
    const text = `${getSearchText(counterparty)} ${getSearchText(note ?? '')} ${getSearchText(label)}`;
    return {transaction, text};
  });

  return function searchTransactions(query: string): Transaction[] {
    const terms = toSearchText(query.replace(/€/g, ' '))
      .split(/\s+/)
      .map(word => ({word, matchesAmount: createAmountMatcher(word)}));
    return entries
      .filter(({text, transaction}) =>
        terms.every(
          ({word, matchesAmount}) => text.includes(word) || matchesAmount(transaction.amountCents),
        ),
      )
      .map(entry => entry.transaction);
  };
}
