import {Platform} from 'react-native';
import * as iap from 'react-native-iap';
import {PREMIUM_PRODUCT_IDS} from '../../../../domain/billing/products';
import type {Purchase} from '../../../../domain/billing/subscription';
import {AppError} from '../../../../domain/errors/AppError';
import type {Purchases} from '../Purchases';
import {runWithErrorCode} from '../runWithErrorCode';
import {phoneLinks} from './phoneLinks';
import {
  interpretPurchaseError,
  toPurchaseRequest,
  toStoreProduct,
  toProofOfPurchase,
} from './storeConversions';

type StoreEvent = {purchase: iap.Purchase} | {error: {code?: iap.ErrorCode; message: string}};

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

const TERMS_URLS = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  googlePlay: 'https://play.google.com/about/play-terms/',
};

function isPaid(purchase: iap.Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function isUnacknowledged(purchase: iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

export function createPhonePurchases(): Purchases {
  const listeners = new Set<(purchase: Purchase) => void>();
  /** `finishTransaction` takes the library's own object. */
  const purchasesByToken = new Map<string, iap.Purchase>();
  let resolveActiveRequest: ((event: StoreEvent) => void) | null = null;
  let isListening = false;

  function registerPurchase(purchase: iap.Purchase): Purchase {
    const proof = toProofOfPurchase(purchase);
    purchasesByToken.set(proof.purchaseToken, purchase);
    return proof;
  }

  function notifyListeners(purchase: iap.Purchase): void {
    if (isPaid(purchase)) {
      const proof = registerPurchase(purchase);
      listeners.forEach(listener => listener(proof));
    }
  }

  function handleStoreEvent(event: StoreEvent): void {
    if (resolveActiveRequest) {
      resolveActiveRequest(event);
      resolveActiveRequest = null;
    } else if ('purchase' in event) {
      notifyListeners(event.purchase);
    }
  }

  function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runWithErrorCode('storeUnavailable', async () => {
      if (!isListening) {
        // With deduplication, a request for a product that the user owns would get no event.
        iap.purchaseUpdatedListener(purchase => handleStoreEvent({purchase}), {
          dedupeTransactionIOS: false,
        });
        iap.purchaseErrorListener(error => handleStoreEvent({error}));
        isListening = true;
      }
      // It is idempotent, and reconnects after Google Play has dropped the connection.
      if (!(await iap.initConnection())) {
        throw new Error('initConnection returned false');
      }
      return operation();
    });
  }

  async function fetchSubscriptions(skus: string[]): Promise<iap.ProductOrSubscription[]> {
    return (await runConnected(() => iap.fetchProducts({skus, type: 'subs'}))) ?? [];
  }

  /** The outcome of `requestPurchase` arrives as an event, not as its result. */
  function requestPurchase(product: iap.ProductOrSubscription): Promise<StoreEvent> {
    return new Promise(resolve => {
      resolveActiveRequest = resolve;
      iap.requestPurchase(toPurchaseRequest(product)).catch(error => handleStoreEvent({error}));
    });
  }

  return {
    async listProducts() {
      const products = await fetchSubscriptions(Object.values(PREMIUM_PRODUCT_IDS));
      if (products.length === 0) {
        throw new AppError('storeUnavailable', 'The store returned no products');
      }
      return products.map(toStoreProduct);
    },

    async purchaseProduct(productId) {
      const [product] = await fetchSubscriptions([productId]);
      if (!product) {
        throw new AppError('storeUnavailable', `The store has no product ${productId}`);
      }
      const event = await requestPurchase(product);
      if ('error' in event) {
        return interpretPurchaseError(event.error);
      }
      return isPaid(event.purchase)
        ? {status: 'purchased', purchase: registerPurchase(event.purchase)}
        : {status: 'pending'};
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async replayUnfinishedPurchases() {
      // StoreKit replays unfinished transactions on connection; Google Play must be queried.
      const purchases = await runConnected(() => iap.getAvailablePurchases());
      purchases.filter(isUnacknowledged).forEach(notifyListeners);
    },

    restorePurchases: () =>
      runConnected(async () => {
        await iap.restorePurchases().catch(error => {
          // If the user dismisses the App Store's sign-in, the cached purchases are still valid.
          if (!iap.isUserCancelledError(error)) {
            throw error;
          }
        });
        return (await iap.getAvailablePurchases()).filter(isPaid).map(registerPurchase);
      }),

    async finishPurchase({productId, purchaseToken}) {
      const purchase = purchasesByToken.get(purchaseToken);
      if (!purchase) {
        throw new Error(`The purchase of ${productId} was not reported by this store connection`);
      }
      await runConnected(() => iap.finishTransaction({purchase, isConsumable: false}));
    },

    openSubscriptionManagement: store => phoneLinks.openUrl(MANAGEMENT_URLS[store]),

    openTermsOfUse: () =>
      phoneLinks.openUrl(Platform.OS === 'ios' ? TERMS_URLS.appStore : TERMS_URLS.googlePlay),
  };
}
