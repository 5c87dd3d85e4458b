import type {SetAside} from '../../../domain/setAside/setAside';
import {openCollection} from '../core/records';
import type {TransferDependencies} from './TransferGateway';

/** Passes a pending transfer to the gateway and stores the result. Other transfers are left alone. */
export async function submitTransfer(
  {firestore, transferGateway}: TransferDependencies,
  transfer: SetAside,
): Promise<Pick<SetAside, 'status'>> {
  if (transfer.status !== 'pending') {
    return {status: transfer.status};
  }
  const result = await transferGateway.submitTransfer(transfer);
  if (result.status !== 'pending') {
    await openCollection(firestore, transfer.userId, 'setAsides').updateRecord(transfer.id, result);
  }
  return {status: result.status};
}
