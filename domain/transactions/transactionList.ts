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
    const {counterparty, note, category, amountCents} = transaction;
    return {
      transaction,
      text: [counterparty, note ?? '', categoryLabels[category]].map(getSearchText).join(' '),
      amountText: formatPlainAmount(amountCents, 'en'),
      magnitudeCents: Math.abs(amountCents),
    };
  });

  return function searchTransactions(query: string): Transaction[] {
    const terms = toSearchText(query.replace(/€/g, ' '))
      .split(/\s+/)
      .map(word => ({word, decimalText: word.replace(',', '.'), amount: parseAmount(word)}));
    return entries
      .filter(({text, amountText, magnitudeCents}) =>
        terms.every(
          ({word, decimalText, amount}) =>
            text.includes(word) ||
            amountText.includes(decimalText) ||
            (amount.isValid && amount.amountCents === magnitudeCents),
        ),
      )
      .map(entry => entry.transaction);
  };
}
