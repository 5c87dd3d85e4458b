import {
  getRuleTransferCents,
  hasChangedFigures,
  isNewIncome,
} from '../../../domain/billing/transferRule';
import type {Transaction} from '../../../domain/transactions/transaction';
import {openCollection} from '../core/records';
import {getIncomeTransferId} from './getIncomeTransferId';
import {requireTransferSettings} from './requireTransferSettings';
import {reserveTransfer} from './reserveTransfer';
import {reviseIncomeTransfer} from './reviseIncomeTransfer';
import {submitTransfer} from './submitTransfer';
import type {TransferDependencies} from './TransferGateway';

/** Applies the user's rule to a new transaction. Throws an AppError if they may not transfer. */
export async function setAsideIncome(
  dependencies: TransferDependencies,
  createdTransaction: Transaction,
): Promise<void> {
  if (!isNewIncome(createdTransaction)) {
    return;
  }
  const {firestore} = dependencies;
  const {id, userId} = createdTransaction;
  const settings = await requireTransferSettings(dependencies, userId);
  const transactions = openCollection(firestore, userId, 'transactions');
  // The event can arrive after the user has edited or deleted the transaction.
  const income = await transactions.findRecord(id);
  if (!settings.isRuleEnabled || !income) {
    return;
  }

  const setAsideId = getIncomeTransferId(id);
  await reserveTransfer(dependencies, settings, setAsideId, (storedRecord, position) => {
    const amountCents = getRuleTransferCents(position, income);
    return storedRecord || amountCents === 0 ? null : {amountCents, transactionId: id};
  });
  // The event of an edit during the reservation may have found no transfer to revise.
  const latestIncome = await transactions.findRecord(id);
  if (!latestIncome || hasChangedFigures(income, latestIncome)) {
    await reviseIncomeTransfer(dependencies, income);
  }

  const transfer = await openCollection(firestore, userId, 'setAsides').findRecord(setAsideId);
  if (transfer) {
    await submitTransfer(dependencies, transfer);
  }
}
