import {openCollection} from '../core/records';
import {requireTransferSettings} from './requireTransferSettings';
import {reserveTransfer} from './reserveTransfer';
import {submitTransfer} from './submitTransfer';
import type {TransferDependencies} from './TransferGateway';

/** Sends a failed transfer again, to the current savings account. */
export async function retryTransfer(
  dependencies: TransferDependencies,
  userId: string,
  {setAsideId}: {setAsideId: string},
) {
  const settings = await requireTransferSettings(dependencies, userId);
  await reserveTransfer(dependencies, settings, setAsideId, storedRecord =>
    storedRecord?.status === 'failed' && storedRecord.deletedAt === null
      ? {amountCents: storedRecord.amountCents, transactionId: storedRecord.transactionId}
      : null,
  );
  const setAsides = openCollection(dependencies.firestore, userId, 'setAsides');
  return submitTransfer(dependencies, await setAsides.getRecord(setAsideId));
}
