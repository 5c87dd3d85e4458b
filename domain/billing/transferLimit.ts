import type {SetAsidePlan} from '../setAside/setAsidePlan';

/** Returns the largest new automatic transfer: the target less the transfers that are pending. */
export function getTransferLimitCents({target, pendingCents}: SetAsidePlan): number {
  return Math.max(0, target.amountCents - pendingCents);
}
