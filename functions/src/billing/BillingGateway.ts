import type {Purchase, Subscription} from '../../../domain/billing/subscription';
import type {CoreDependencies} from '../core/dependencies';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'it.daparte.app';

export interface VerifiedPurchase {
  /** The store's id for the purchase. Renewals keep it. */
  purchaseId: string;
  /** The purchase that this one replaced, when the store gives a plan change a new id. */
  replacedPurchaseId: string | null;
  subscription: Subscription;
}

export interface BillingGateway {
  /**
   * Asks the store for the current state of `purchase`. Throws `purchaseInvalid` or
   * `purchasePending` when the store refuses it, and a plain Error when the store is unavailable.
   */
  verifyPurchase(purchase: Purchase): Promise<VerifiedPurchase>;
}

export interface BillingDependencies extends CoreDependencies {
  billingGateway: BillingGateway;
}
