import type {ProductId} from '../../../domain/billing/products';
import type {Purchase} from '../../../domain/billing/subscription';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store in the buyer's currency, such as `6,99 €`. */
  localizedPrice: string;
  /** Hundredths of the buyer's currency, for comparing products. */
  priceCents: number;
}

/** A `pending` purchase awaits approval or payment, and arrives through `subscribeToPurchases`. */
export type PurchaseResult =
  {status: 'purchased'; purchase: Purchase} | {status: 'cancelled'} | {status: 'pending'};

export interface Purchases {
  listProducts(): Promise<StoreProduct[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /**
   * Reports the purchases that `purchaseProduct` did not return: those completed later or outside
   * the app, and those left unfinished by an earlier run. Returns the unsubscribe function.
   */
  subscribeToPurchases(listener: (purchase: Purchase) => void): () => void;
  /** Resolves with the active subscriptions of the store account. */
  restorePurchases(): Promise<Purchase[]>;
  /** Call it once the server has verified `purchase`. Google Play refunds unfinished purchases. */
  finishPurchase(purchase: Purchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
