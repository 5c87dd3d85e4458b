import {listOffers} from './offers';
import {PREMIUM_PRODUCT_IDS, type BillingPeriod, type StoreProduct} from './products';

function buildProduct(period: BillingPeriod, priceCents: number): StoreProduct {
  return {productId: PREMIUM_PRODUCT_IDS[period], localizedPrice: '', priceCents};
}

test('lists the yearly offer first', () => {
  const offers = listOffers([buildProduct('monthly', 699), buildProduct('yearly', 5999)]);

  expect(offers.map(offer => offer.period)).toEqual(['yearly', 'monthly']);
});

test('rounds a yearly discount of 16.67% down', () => {
  const [yearly] = listOffers([buildProduct('monthly', 500), buildProduct('yearly', 5000)]);

  expect(yearly?.discountPercent).toBe(16);
});

test.each([
  ['costs twelve months', [buildProduct('monthly', 500), buildProduct('yearly', 6000)]],
  ['has no numeric price', [buildProduct('monthly', 500), buildProduct('yearly', 0)]],
  ['is the only product', [buildProduct('yearly', 5000)]],
])('claims no discount when the yearly product %s', (_, products) => {
  expect(listOffers(products)[0]?.discountPercent).toBeNull();
});
