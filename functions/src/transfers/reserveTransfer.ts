import {randomBytes} from 'node:crypto';
import {getTransferLimitCents} from '../../../domain/billing/transferLimit';
import type {TransferSettings} from '../../../domain/billing/transferSettings';
import {AppError} from '../../../domain/errors/AppError';
import {parseRecord} from '../../../domain/records/collections';
import type {SetAside} from '../../../domain/setAside/setAside';
import {computeTaxPosition, type TaxPosition} from '../../../domain/tax/computeTaxPosition';
import type {CoreDependencies} from '../core/dependencies';
import {loadTaxInput} from '../core/loadTaxInput';
import {openCollection} from '../core/records';

/** Returns null to write nothing. `storedRecord` has the transfer's id, and may be a tombstone. */
type PlanTransfer = (
  storedRecord: SetAside | undefined,
  position: TaxPosition,
) => Pick<SetAside, 'amountCents' | 'transactionId'> | null;

/** The causale of the bank transfer. */
function createPaymentReference(): string {
  return `Accantonamento tasse ${randomBytes(6).toString('hex').toUpperCase()}`;
}

/**
 * Writes the pending transfer that `planTransfer` returns. The set-asides are read in the same
 * transaction, so concurrent transfers cannot exceed the target together.
 */
export async function reserveTransfer(
  dependencies: CoreDependencies,
  {userId, savingsIban}: TransferSettings,
  setAsideId: string,
  planTransfer: PlanTransfer,
): Promise<void> {
  const collection = openCollection(dependencies.firestore, userId, 'setAsides');
  const taxInput = await loadTaxInput(dependencies, userId);

  await dependencies.firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(collection.reference);
    const setAsides = docs.map(snapshot => parseRecord('setAsides', snapshot.data()));
    const position = computeTaxPosition({...taxInput, setAsides});
    const storedRecord = setAsides.find(record => record.id === setAsideId);
    const transfer = planTransfer(storedRecord, position);
    if (!transfer) {
      return;
    }

    const limitCents = getTransferLimitCents(position.setAside);
    if (transfer.amountCents > limitCents) {
      throw new AppError(
        'transferAboveTarget',
        `amountCents must be at most ${limitCents}, received ${transfer.amountCents}`,
      );
    }
    const document = collection.buildDocument({
      ...transfer,
      id: setAsideId,
      kind: 'transfer',
      source: 'auto',
      status: 'pending',
      date: taxInput.today,
      destinationIban: savingsIban,
      paymentReference: createPaymentReference(),
    });
    transaction.set(collection.reference.doc(setAsideId), document);
  });
}
