// An invoice does not state when it was paid, so the transaction imported from one has an assumed
// date until a statement shows the real one.
import type {Transaction} from '../../transactions/transaction';
import {hasIdPrefix} from '../importIds';

/** The payment of an issued invoice. Bank credits replace it, because there can be several. */
export function isAssumedIncome({id, amountCents}: Transaction): boolean {
  return hasIdPrefix(id, 'payment') && amountCents > 0;
}

/** A received invoice or the refund of an issued credit note. A bank row corrects its date. */
export function hasAssumedDate({id, amountCents, date, invoiceDate}: Transaction): boolean {
  return hasIdPrefix(id, 'received')
    ? date === invoiceDate
    : hasIdPrefix(id, 'payment') && amountCents < 0;
}
