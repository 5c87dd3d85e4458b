import {getBillingPeriod, type BillingPeriod, type StoreProduct} from './products';

export interface Offer extends StoreProduct {
  period: BillingPeriod;
  /** The saving against paying monthly, rounded down. Null if there is none. */
  discountPercent: number | null;
}

function getDiscountPercent(yearly: StoreProduct, monthly: StoreProduct): number | null {
  const fullPriceCents = 12 * monthly.priceCents;
  const percent = Math.floor((100 * (fullPriceCents - yearly.priceCents)) / fullPriceCents);
  // A store that omits the numeric price yields 100.
  return percent > 0 && percent < 100 ? percent : null;
}

/** Returns an offer for each of the store's products, the yearly one first. */
export function listOffers(products: readonly StoreProduct[]): Offer[] {
  const findProduct = (period: BillingPeriod) =>
    products.find(({productId}) => getBillingPeriod(productId) === period);
  const yearly = findProduct('yearly');
  const monthly = findProduct('monthly');
  const offers: Offer[] = [];
  if (yearly) {
    const discountPercent = monthly ? getDiscountPercent(yearly, monthly) : null;
    offers.push({...yearly, period: 'yearly', discountPercent});
  }
  if (monthly) {
    offers.push({...monthly, period: 'monthly', discountPercent: null});
  }
  return offers;
}
