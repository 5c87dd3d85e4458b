import {
  ErrorCode,
  type ProductOrSubscription,
  type Purchase as LibraryPurchase,
  type RequestPurchaseProps,
} from 'react-native-iap';
import type {StoreProduct} from '../../../../domain/billing/products';
import {
  productIdSchema,
  type Purchase,
  purchaseSchema,
} from '../../../../domain/billing/subscription';
import {AppError} from '../../../../domain/errors/AppError';
import type {PurchaseResult} from '../Purchases';

export function toStoreProduct({id, displayPrice, price}: ProductOrSubscription): StoreProduct {
  return {
    productId: productIdSchema.parse(id),
    localizedPrice: displayPrice,
    priceCents: Math.round((price ?? 0) * 100),
  };
}

export function toProofOfPurchase({store, productId, purchaseToken}: LibraryPurchase): Purchase {
  return purchaseSchema.parse({
    store: store === 'apple' ? 'appStore' : 'googlePlay',
    productId,
    purchaseToken,
  });
}

export function toPurchaseRequest({
  id: sku,
  subscriptionOffers,
}: ProductOrSubscription): RequestPurchaseProps {
  // Google Play requires an offer. The library displays the price of the first one.
  const offerToken = subscriptionOffers?.[0]?.offerTokenAndroid;
  return {
    type: 'subs',
    request: {
      apple: {sku},
      google: {skus: [sku], subscriptionOffers: offerToken ? [{sku, offerToken}] : []},
    },
  };
}

/** The stores report cancelled and deferred purchases as errors. Throws for a real failure. */
export function interpretPurchaseError({
  code,
  message,
}: {
  code?: ErrorCode;
  message: string;
}): PurchaseResult {
  const description = `Purchase failed with code ${code}: ${message}`;
  switch (code) {
    case ErrorCode.UserCancelled:
      return {status: 'cancelled'};
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return {status: 'pending'};
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      throw new AppError('storeProductAlreadyOwned', description);
    case ErrorCode.NetworkError:
      throw new AppError('networkUnavailable', description);
    case ErrorCode.BillingUnavailable:
    case ErrorCode.IapNotAvailable:
    case ErrorCode.ServiceDisconnected:
      throw new AppError('storeUnavailable', description);
    default:
      throw new AppError('storePurchaseFailed', description);
  }
}
