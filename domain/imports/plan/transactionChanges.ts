import type {Transaction} from '../../transactions/transaction';

export type TransactionFields = Pick<
  Transaction,
  'id' | 'type' | 'date' | 'amountCents' | 'category'
> &
  Partial<Transaction>;

export type TransactionChanges = ReturnType<typeof createTransactionChanges>;

/** Collects what an import does to the user's `transactions`. */
export function createTransactionChanges(transactions: readonly Transaction[]) {
  const originalsById = new Map(transactions.map(entry => [entry.id, entry]));
  const amendedById = new Map<string, Transaction>();
  const additions: TransactionFields[] = [];
  const removedIds: string[] = [];

  /** Returns an existing transaction with its amendments so far. */
  function findTransaction(id: string): Transaction | undefined {
    return amendedById.get(id) ?? originalsById.get(id);
  }

  function amendTransaction(id: string, fields: Partial<Transaction>): void {
    const transaction = findTransaction(id);
    if (transaction) {
      amendedById.set(id, {...transaction, ...fields});
    }
  }

  return {additions, amendedById, removedIds, findTransaction, amendTransaction};
}
