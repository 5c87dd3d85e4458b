/** The subscription product ids. They are the same in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_IDS = {
  monthly: 'it.daparte.app.premium.monthly',
  yearly: 'it.daparte.app.premium.yearly',
} as const;

export type BillingPeriod = keyof typeof PREMIUM_PRODUCT_IDS;

export type ProductId = (typeof PREMIUM_PRODUCT_IDS)[BillingPeriod];

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store in the buyer's currency, such as `6,99 €`. */
  localizedPrice: string;
  /** Hundredths of the buyer's currency, for comparing products. */
  priceCents: number;
}

export function getBillingPeriod(productId: ProductId): BillingPeriod {
  return productId === PREMIUM_PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
}
