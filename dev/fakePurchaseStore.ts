import {v4 as generateUuid} from 'uuid';
import {PREMIUM_PRODUCT_IDS, type ProductId} from '../domain/billing/products';
import type {Purchase} from '../domain/billing/subscription';
import {AppError} from '../domain/errors/AppError';
import type {Purchases, StoreProduct} from '../src/services/device/Purchases';

/** Both `localStorage` and `AsyncStorage` satisfy it. */
export interface KeyValueStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
  removeItem(key: string): void | Promise<void>;
}

/**
 * Holds the outcome of the next purchase, which removes it: `cancelled`, `failed`, `pending`, or
 * the state that the fake billing gateway reads from the token, `expired` or `invalid`.
 * Without it the purchase is `active`.
 */
export const NEXT_OUTCOME_KEY = 'dev.purchases.nextOutcome';
export const PENDING_DURATION_MS = 10_000;

const HISTORY_KEY = 'dev.purchases.history';

const PRODUCTS: StoreProduct[] = [
  {productId: PREMIUM_PRODUCT_IDS.monthly, localizedPrice: '€6.99', priceCents: 699},
  {productId: PREMIUM_PRODUCT_IDS.yearly, localizedPrice: '€59.99', priceCents: 5999},
];

export function createFakePurchaseStore(storage: KeyValueStorage): Purchases {
  const listeners = new Set<(purchase: Purchase) => void>();

  async function readHistory(): Promise<Purchase[]> {
    return JSON.parse((await storage.getItem(HISTORY_KEY)) ?? '[]');
  }

  async function recordPurchase(productId: ProductId, tokenState: string): Promise<Purchase> {
    const purchaseToken = `dev-${tokenState}-${generateUuid()}`;
    const purchase: Purchase = {store: 'googlePlay', productId, purchaseToken};
    await storage.setItem(HISTORY_KEY, JSON.stringify([...(await readHistory()), purchase]));
    return purchase;
  }

  async function completePendingPurchase(productId: ProductId): Promise<void> {
    const purchase = await recordPurchase(productId, 'active');
    listeners.forEach(listener => listener(purchase));
  }

  return {
    listProducts: async () => PRODUCTS,

    async purchaseProduct(productId) {
      const outcome = (await storage.getItem(NEXT_OUTCOME_KEY)) ?? 'active';
      await storage.removeItem(NEXT_OUTCOME_KEY);
      switch (outcome) {
        case 'cancelled':
          return {status: 'cancelled'};
        case 'failed':
          throw new AppError('storePurchaseFailed', `${NEXT_OUTCOME_KEY} is "failed"`);
        case 'pending':
          setTimeout(() => completePendingPurchase(productId), PENDING_DURATION_MS);
          return {status: 'pending'};
        default:
          return {status: 'purchased', purchase: await recordPurchase(productId, outcome)};
      }
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    restorePurchases: readHistory,
    finishPurchase: async () => {},
    openSubscriptionManagement: async () => console.info('Subscription management requested'),
  };
}
