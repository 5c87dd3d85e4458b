import {getRuleTransferCents, isRevisable} from '../../../domain/billing/transferRule';
import {parseRecord} from '../../../domain/records/collections';
import {computeTaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {Transaction} from '../../../domain/transactions/transaction';
import type {CoreDependencies} from '../core/dependencies';
import {loadTaxInput} from '../core/loadTaxInput';
import {openCollection} from '../core/records';
import {getIncomeTransferId} from './getIncomeTransferId';

/** The transfer `setAsideId` is left out, so that it does not count against its own limit. */
async function computeRevisedCents(
  dependencies: CoreDependencies,
  income: Transaction,
  setAsideId: string,
): Promise<number> {
  const taxInput = await loadTaxInput(dependencies, income.userId);
  const setAsides = taxInput.setAsides.filter(({id}) => id !== setAsideId);
  return getRuleTransferCents(computeTaxPosition({...taxInput, setAsides}), income);
}

/**
 * Resizes, deletes or restores the unconfirmed transfer of an edited income. It reads the income
 * again, because events can arrive late, twice or out of order. It never creates a transfer.
 */
export async function reviseIncomeTransfer(
  dependencies: CoreDependencies,
  {id, userId}: Transaction,
): Promise<void> {
  const {firestore, getNowMs} = dependencies;
  const transactions = openCollection(firestore, userId, 'transactions');
  const setAsides = openCollection(firestore, userId, 'setAsides');
  const document = setAsides.reference.doc(getIncomeTransferId(id));

  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(document);
    if (!snapshot.exists || !isRevisable(parseRecord('setAsides', snapshot.data()))) {
      return;
    }
    const income = await transactions.findRecord(id, transaction);
    const amountCents = income ? await computeRevisedCents(dependencies, income, document.id) : 0;
    const deletedAt = amountCents === 0 ? new Date(getNowMs()).toISOString() : null;
    transaction.update(document, setAsides.buildUpdate({amountCents, deletedAt}));
  });
}
