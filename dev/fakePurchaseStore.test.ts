import {
  createFakePurchaseStore,
  type KeyValueStorage,
  NEXT_OUTCOME_KEY,
  PENDING_DURATION_MS,
} from './fakePurchaseStore';

const PRODUCT_ID = 'it.daparte.app.premium.yearly';

function createStorage(nextOutcome?: string): KeyValueStorage {
  const values = new Map<string, string>(nextOutcome ? [[NEXT_OUTCOME_KEY, nextOutcome]] : []);
  return {
    getItem: key => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
    },
    removeItem(key) {
      values.delete(key);
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
});

test('issues an active token by default', async () => {
  expect(await createFakePurchaseStore(createStorage()).purchaseProduct(PRODUCT_ID)).toMatchObject({
    purchase: {purchaseToken: expect.stringMatching(/^dev-active-[\da-f-]{36}$/)},
  });
});

test('applies a preset outcome to one purchase only', async () => {
  const store = createFakePurchaseStore(createStorage('cancelled'));

  expect(await store.purchaseProduct(PRODUCT_ID)).toEqual({status: 'cancelled'});
  expect(await store.purchaseProduct(PRODUCT_ID)).toMatchObject({status: 'purchased'});
});

test('restores a purchase after a restart', async () => {
  const storage = createStorage();
  await createFakePurchaseStore(storage).purchaseProduct(PRODUCT_ID);

  expect(await createFakePurchaseStore(storage).restorePurchases()).toMatchObject([
    {productId: PRODUCT_ID},
  ]);
});

test('completes a pending purchase through the subscription', async () => {
  jest.useFakeTimers();
  const store = createFakePurchaseStore(createStorage('pending'));
  const listener = jest.fn();
  store.subscribeToPurchases(listener);
  await store.purchaseProduct(PRODUCT_ID);

  await jest.advanceTimersByTimeAsync(PENDING_DURATION_MS);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({productId: PRODUCT_ID}));
});
