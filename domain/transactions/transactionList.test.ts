import {transactions as texts} from '../../src/i18n/en/transactions';
import {buildExpense, buildIncome} from '../../test/factories/tax';
import {createTransactionSearch, groupByDay, listActiveMonths} from './transactionList';

const COFFEE = buildExpense('2025-03-02', 2_40, {
  id: 'a',
  counterparty: 'Caffè Roma',
  category: 'meals',
});
const FEE = buildIncome('2026-10-05', 1234_56, {
  id: 'b',
  counterparty: 'Studio Roma',
  note: 'Logo',
});
const TRAIN = buildExpense('2026-10-05', 63_80, {id: 'c', category: 'travel'});

test('groups by day, with the newest day and the newest id first', () => {
  expect(groupByDay([FEE, COFFEE, TRAIN])).toEqual([
    {date: '2026-10-05', transactions: [TRAIN, FEE]},
    {date: '2025-03-02', transactions: [COFFEE]},
  ]);
});

test('lists each month with transactions once, oldest first', () => {
  expect(listActiveMonths([FEE, COFFEE, TRAIN])).toEqual(['2025-03', '2026-10']);
});

describe('createTransactionSearch', () => {
  const searchTransactions = createTransactionSearch([COFFEE, FEE, TRAIN], texts.categories);

  test.each([
    ['a name in any month, newest first', 'roma', [FEE, COFFEE]],
    ['a name without its accent', 'CAFFE', [COFFEE]],
    ['every word, across fields', 'logo roma', [FEE]],
    ['the label of a category', 'hotels', [COFFEE]],
    ['the start of an amount', '63,8', [TRAIN]],
    ['an amount as the list formats it', '€1,234.56', [FEE]],
  ])('matches %s', (_description, query, expected) => {
    expect(searchTransactions(query)).toEqual(expected);
  });
});
