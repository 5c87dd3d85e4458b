import type {ProductId, StoreProduct} from '../../../domain/billing/products';
import type {Purchase, StoreName} from '../../../domain/billing/subscription';

/** A `pending` purchase awaits approval or payment, and arrives through `subscribeToPurchases`. */
export type PurchaseResult =
  {status: 'purchased'; purchase: Purchase} | {status: 'cancelled'} | {status: 'pending'};

export interface Purchases {
  listProducts(): Promise<StoreProduct[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** Reports the purchases completed later or outside the app. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: Purchase) => void): () => void;
  /** Reports to the subscribers the paid purchases that were left unfinished, by any run. */
  replayUnfinishedPurchases(): Promise<void>;
  /** Resolves with the active subscriptions of the store account. */
  restorePurchases(): Promise<Purchase[]>;
  /** Call it once the server has verified `purchase`. Google Play refunds unfinished purchases. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** `store` sold the subscription. It may belong to the other platform. */
  openSubscriptionManagement(store: StoreName): Promise<void>;
  openTermsOfUse(): Promise<void>;
}
