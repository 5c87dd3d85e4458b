import {createHash} from 'node:crypto';

/** A replayed event derives the same id. The hash keeps it within the length limit of an id. */
export function getIncomeTransferId(transactionId: string): string {
  return `income-${createHash('sha256').update(transactionId).digest('hex')}`;
}
