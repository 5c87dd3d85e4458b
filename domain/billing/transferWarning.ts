import type {SetAside} from '../setAside/setAside';

export type TransferWarning = 'previousAccount' | 'aboveTarget';

/** Returns what has changed since a pending transfer was prepared, if it should not be sent. */
export function getTransferWarning(
  {destinationIban, amountCents}: Pick<SetAside, 'destinationIban' | 'amountCents'>,
  {savingsIban, targetCents}: {savingsIban: string | undefined; targetCents: number},
): TransferWarning | null {
  if (destinationIban !== savingsIban) {
    return 'previousAccount';
  }
  return amountCents > targetCents ? 'aboveTarget' : null;
}
