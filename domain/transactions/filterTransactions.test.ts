import {buildExpense, buildIncome} from '../../test/factories/tax';
import {filterTransactions, type TransactionFilter} from './filterTransactions';

const transactions = [
  buildIncome('2026-04-10', 1_220_00, {id: 'fee', vatCents: 220_00, invoiceDate: '2026-03-31'}),
  buildExpense('2025-06-10', 2_000_00, {id: 'laptop', category: 'equipment'}),
  buildExpense('2026-04-12', 20_00, {id: 'hosting', isForeignService: true}),
  buildIncome('2026-04-10', 100_00, {id: 'deleted', deletedAt: '2026-04-11T10:00:00Z'}),
];

test.each<[TransactionFilter, string[]]>([
  [{month: '2026-04'}, ['fee', 'hosting']],
  [{type: 'expense', year: 2026}, ['hosting']],
  [{category: 'equipment', isDepreciated: true}, ['laptop']],
  [{isForeignService: true}, ['hosting']],
  [{vatPeriod: {year: 2026, quarter: 1}}, ['fee']],
])('selects by %j', (filter, expectedIds) => {
  expect(filterTransactions(transactions, filter).map(({id}) => id)).toEqual(expectedIds);
});
