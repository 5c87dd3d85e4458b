import type {SetAsidePlan} from '../setAside/setAsidePlan';

/** Returns the largest new automatic transfer: the target less the transfers that are pending. */
export function getTransferLimitCents({target, pendingCents}: SetAsidePlan): number {
  return Math.max(0, target.amountCents - pendingCents);
}

/** Returns what this month's saving still needs after the pending transfers, within the limit. */
export function getMonthlyTransferCents(plan: SetAsidePlan): number {
  const remainingCents = Math.max(0, plan.remainingThisMonthCents - plan.pendingCents);
  return Math.min(remainingCents, getTransferLimitCents(plan));
}
