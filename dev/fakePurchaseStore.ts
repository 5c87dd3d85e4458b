import {v4 as generateUuid} from 'uuid';
import {PREMIUM_PRODUCT_IDS, type ProductId, type StoreProduct} from '../domain/billing/products';
import type {Purchase} from '../domain/billing/subscription';
import {AppError} from '../domain/errors/AppError';
import type {Purchases} from '../src/services/device/Purchases';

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

/** While it is `unavailable`, listing the products fails. While it is `loading`, it never ends. */
export const PRODUCTS_STATE_KEY = 'dev.purchases.productsState';

/** Holds the purchases of the store account as a JSON array. */
export const HISTORY_KEY = 'dev.purchases.history';
const UNFINISHED_KEY = 'dev.purchases.unfinished';

const PRODUCTS: StoreProduct[] = [
  {productId: PREMIUM_PRODUCT_IDS.monthly, localizedPrice: '€6.99', priceCents: 699},
  {productId: PREMIUM_PRODUCT_IDS.yearly, localizedPrice: '€59.99', priceCents: 5999},
];

export function createFakePurchaseStore(storage: KeyValueStorage): Purchases {
  const listeners = new Set<(purchase: Purchase) => void>();

  async function readPurchases(key: string): Promise<Purchase[]> {
    return JSON.parse((await storage.getItem(key)) ?? '[]');
  }

  async function recordPurchase(productId: ProductId, tokenState: string): Promise<Purchase> {
    const purchaseToken = `dev-${tokenState}-${generateUuid()}`;
    const purchase: Purchase = {store: 'googlePlay', productId, purchaseToken};
    for (const key of [HISTORY_KEY, UNFINISHED_KEY]) {
      await storage.setItem(key, JSON.stringify([...(await readPurchases(key)), purchase]));
    }
    return purchase;
  }

  function notifyListeners(purchase: Purchase): void {
    listeners.forEach(listener => listener(purchase));
  }

  async function completePendingPurchase(productId: ProductId): Promise<void> {
    notifyListeners(await recordPurchase(productId, 'active'));
  }

  return {
    async listProducts() {
      switch (await storage.getItem(PRODUCTS_STATE_KEY)) {
        case 'unavailable':
          throw new AppError('storeUnavailable', `${PRODUCTS_STATE_KEY} is "unavailable"`);
        case 'loading':
          return new Promise(() => {});
        default:
          return PRODUCTS;
      }
    },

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

    async replayUnfinishedPurchases() {
      (await readPurchases(UNFINISHED_KEY)).forEach(notifyListeners);
    },

    restorePurchases: () => readPurchases(HISTORY_KEY),

    async finishPurchase({purchaseToken}) {
      const remainingPurchases = (await readPurchases(UNFINISHED_KEY)).filter(
        purchase => purchase.purchaseToken !== purchaseToken,
      );
      await storage.setItem(UNFINISHED_KEY, JSON.stringify(remainingPurchases));
    },

    openSubscriptionManagement: async () => console.info('Subscription management requested'),
    openTermsOfUse: async () => console.info('Terms of use requested'),
  };
}
