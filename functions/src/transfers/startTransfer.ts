import {openCollection} from '../core/records';
import {requireTransferSettings} from './requireTransferSettings';
import {reserveTransfer} from './reserveTransfer';
import {submitTransfer} from './submitTransfer';
import type {TransferDependencies} from './TransferGateway';

export async function startTransfer(
  dependencies: TransferDependencies,
  userId: string,
  {setAsideId, amountCents}: {setAsideId: string; amountCents: number},
) {
  const settings = await requireTransferSettings(dependencies, userId);
  await reserveTransfer(dependencies, settings, setAsideId, storedRecord =>
    storedRecord ? null : {amountCents, transactionId: null},
  );
  const setAsides = openCollection(dependencies.firestore, userId, 'setAsides');
  return submitTransfer(dependencies, await setAsides.getRecord(setAsideId));
}
