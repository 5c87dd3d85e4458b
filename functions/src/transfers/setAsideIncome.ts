import {createHash} from 'node:crypto';
import {getTransferLimitCents} from '../../../domain/billing/transferLimit';
import {isNewIncome} from '../../../domain/billing/transferRule';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {splitIncome} from '../../../domain/tax/splitIncome';
import type {Transaction} from '../../../domain/transactions/transaction';
import {openCollection} from '../core/records';
import {requireTransferSettings} from './requireTransferSettings';
import {reserveTransfer} from './reserveTransfer';
import {submitTransfer} from './submitTransfer';
import type {TransferDependencies} from './TransferGateway';

/** A replayed event derives the same id. The hash keeps it within the length limit of an id. */
function getTransferId(income: Transaction): string {
  return `income-${createHash('sha256').update(income.id).digest('hex')}`;
}

function planIncomeTransfer(income: Transaction, position: TaxPosition) {
  const {setAsideCents} = splitIncome(position, income, income);
  const amountCents = Math.min(setAsideCents, getTransferLimitCents(position.setAside));
  return amountCents > 0 ? {amountCents, transactionId: income.id} : null;
}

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
  // The event can arrive after the user has edited or deleted the transaction.
  const income = await openCollection(firestore, userId, 'transactions').findRecord(id);
  if (!settings.isRuleEnabled || !income || !isNewIncome(income)) {
    return;
  }

  const setAsideId = getTransferId(income);
  await reserveTransfer(dependencies, settings, setAsideId, (storedRecord, position) =>
    storedRecord ? null : planIncomeTransfer(income, position),
  );
  const transfer = await openCollection(firestore, userId, 'setAsides').findRecord(setAsideId);
  if (transfer) {
    await submitTransfer(dependencies, transfer);
  }
}
