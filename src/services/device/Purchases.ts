export interface StoreProduct {
  productId: string;
  /** Formatted by the store in the buyer's currency, such as `6,99 €`. */
  localizedPrice: string;
  /** Hundredths of the buyer's currency, for comparing products. */
  priceCents: number;
}

export interface StorePurchase {
  store: 'appStore' | 'googlePlay';
  productId: string;
  purchaseToken: string;
}

/** A `pending` purchase awaits approval or payment, and arrives through `subscribeToPurchases`. */
export type PurchaseResult =
  {status: 'purchased'; purchase: StorePurchase} | {status: 'cancelled'} | {status: 'pending'};

export interface Purchases {
  listProducts(): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /**
   * Reports the purchases that `purchaseProduct` did not return: those completed later or outside
   * the app, and those left unfinished by an earlier run. Returns the unsubscribe function.
   */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  /** Resolves with the active subscriptions of the store account. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Call it once the server has verified `purchase`. Google Play refunds unfinished purchases. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
}
