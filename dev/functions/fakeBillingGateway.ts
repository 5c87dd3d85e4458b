import {PREMIUM_PRODUCT_IDS} from '../../domain/billing/products';
import {DAY_MS} from '../../domain/dates/romeTime';
import {AppError} from '../../domain/errors/AppError';
import type {BillingGateway} from '../../functions/src/billing/BillingGateway';

const PERIOD_DAY_COUNTS = {[PREMIUM_PRODUCT_IDS.monthly]: 30, [PREMIUM_PRODUCT_IDS.yearly]: 365};

/** Accepts the tokens `dev-active-<uuid>` and `dev-expired-<uuid>`, and refuses any other. */
export function createFakeBillingGateway(): BillingGateway {
  return {
    async verifyPurchase({store, productId, purchaseToken}) {
      const isActive = purchaseToken.startsWith('dev-active-');
      if (!isActive && !purchaseToken.startsWith('dev-expired-')) {
        throw new AppError('purchaseInvalid', `purchaseToken is unknown: ${purchaseToken}`);
      }
      const remainingDayCount = isActive ? PERIOD_DAY_COUNTS[productId] : -1;
      return {
        purchaseId: purchaseToken,
        replacedPurchaseId: null,
        subscription: {
          store,
          productId,
          status: isActive ? 'active' : 'expired',
          expiresAt: new Date(Date.now() + remainingDayCount * DAY_MS).toISOString(),
          isAutoRenewing: isActive,
        },
      };
    },
  };
}
