import {randomUUID} from 'node:crypto';
import {PREMIUM_PRODUCT_IDS} from '../../domain/billing/products';
import type {Purchase, Subscription} from '../../domain/billing/subscription';

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    store: 'googlePlay',
    productId: PREMIUM_PRODUCT_IDS.monthly,
    purchaseToken: randomUUID(),
    ...overrides,
  };
}

export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    store: 'googlePlay',
    productId: PREMIUM_PRODUCT_IDS.monthly,
    status: 'active',
    expiresAt: '2026-11-15T10:00:00.000Z',
    isAutoRenewing: true,
    ...overrides,
  };
}
