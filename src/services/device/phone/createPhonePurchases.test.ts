import type {Purchase} from '../../../../domain/billing/subscription';
import {buildNativeProduct, buildNativePurchase} from '../../../../test/factories/device';
import {mockHybridObjects} from '../../../../test/jest/nativeModuleMocks';
import {setUpPlatform} from '../../../../test/jest/setUpPlatform';
import {createPhonePurchases} from './createPhonePurchases';

const nativeStore = mockHybridObjects.RnIap;
const PRODUCT_ID = 'it.daparte.app.premium.yearly';
const APP_STORE_PURCHASE: Purchase = {
  store: 'appStore',
  productId: PRODUCT_ID,
  purchaseToken: 'store-token',
};

// The library registers one native listener of each kind for the whole process.
let emitPurchase: (purchase: unknown) => void;
let emitError: (error: {code: string; message: string}) => void;
nativeStore.addPurchaseUpdatedListener.mockImplementation(listener => {
  emitPurchase = listener;
});
nativeStore.addPurchaseErrorListener.mockImplementation(listener => {
  emitError = listener;
});

function mockPurchaseEvent(overrides: Record<string, unknown> = {}): void {
  nativeStore.requestPurchase.mockImplementationOnce(async () =>
    emitPurchase(buildNativePurchase(overrides)),
  );
}

function mockErrorEvent(code: string): void {
  nativeStore.requestPurchase.mockImplementationOnce(async () => emitError({code, message: code}));
}

async function subscribeListener(purchases = createPhonePurchases()) {
  const listener = jest.fn();
  purchases.subscribeToPurchases(listener);
  await purchases.replayUnfinishedPurchases();
  return listener;
}

beforeEach(() => {
  nativeStore.fetchProducts.mockResolvedValue([buildNativeProduct()]);
  nativeStore.getAvailablePurchases.mockResolvedValue([]);
});

describe('listProducts', () => {
  test('returns the localized and numeric price', async () => {
    expect(await createPhonePurchases().listProducts()).toEqual([
      {productId: PRODUCT_ID, localizedPrice: '59,99 €', priceCents: 5999},
    ]);
  });

  test('rejects when the store has no products', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);

    await expect(createPhonePurchases().listProducts()).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });

  test('connects again after a failed connection', async () => {
    const purchases = createPhonePurchases();
    nativeStore.initConnection.mockResolvedValueOnce(false);
    await expect(purchases.listProducts()).rejects.toMatchObject({code: 'storeUnavailable'});

    expect(await purchases.listProducts()).toHaveLength(1);
  });
});

describe('purchaseProduct', () => {
  test('returns the purchase from the store event', async () => {
    mockPurchaseEvent();

    expect(await createPhonePurchases().purchaseProduct(PRODUCT_ID)).toEqual({
      status: 'purchased',
      purchase: APP_STORE_PURCHASE,
    });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('maps the store error %s to the status %s', async (storeCode, status) => {
    mockErrorEvent(storeCode);

    expect(await createPhonePurchases().purchaseProduct(PRODUCT_ID)).toEqual({status});
  });

  test.each([
    ['already-owned', 'storeProductAlreadyOwned'],
    ['network-error', 'networkUnavailable'],
    ['billing-unavailable', 'storeUnavailable'],
    ['purchase-error', 'storePurchaseFailed'],
  ])('maps the store error %s to the error code %s', async (storeCode, code) => {
    mockErrorEvent(storeCode);

    await expect(createPhonePurchases().purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({code});
  });

  test('leaves the transaction unfinished', async () => {
    mockPurchaseEvent();

    await createPhonePurchases().purchaseProduct(PRODUCT_ID);

    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('subscribeToPurchases', () => {
  test('reports a purchase made outside the app', async () => {
    const listener = await subscribeListener();

    emitPurchase(buildNativePurchase());

    expect(listener).toHaveBeenCalledWith(APP_STORE_PURCHASE);
  });

  test('omits a purchase that purchaseProduct returned', async () => {
    const purchases = createPhonePurchases();
    const listener = await subscribeListener(purchases);
    mockPurchaseEvent();

    await purchases.purchaseProduct(PRODUCT_ID);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  test('returns the active subscriptions', async () => {
    nativeStore.getAvailablePurchases.mockResolvedValue([buildNativePurchase()]);

    expect(await createPhonePurchases().restorePurchases()).toEqual([APP_STORE_PURCHASE]);
  });

  test('does not fail when the user dismisses the App Store sign-in', async () => {
    nativeStore.syncIOS.mockRejectedValueOnce(
      new Error('{"code":"user-cancelled","message":"Cancelled"}'),
    );

    expect(await createPhonePurchases().restorePurchases()).toEqual([]);
  });
});

describe('finishPurchase', () => {
  test('finishes the App Store transaction by its id', async () => {
    const purchases = createPhonePurchases();
    mockPurchaseEvent({id: '2000000042'});
    await purchases.purchaseProduct(PRODUCT_ID);

    await purchases.finishPurchase(APP_STORE_PURCHASE);

    expect(nativeStore.finishTransaction).toHaveBeenCalledWith({
      ios: {transactionId: '2000000042'},
    });
  });
});

describe('on Android', () => {
  setUpPlatform('android');

  test('requests the subscription with its offer token', async () => {
    const subscriptionOffers = JSON.stringify([{id: 'base', offerTokenAndroid: 'offer-1'}]);
    nativeStore.fetchProducts.mockResolvedValue([
      buildNativeProduct({platform: 'android', subscriptionOffers}),
    ]);
    mockPurchaseEvent({store: 'google'});

    await createPhonePurchases().purchaseProduct(PRODUCT_ID);

    expect(nativeStore.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      google: {skus: [PRODUCT_ID], subscriptionOffers: [{sku: PRODUCT_ID, offerToken: 'offer-1'}]},
    });
  });

  test('returns pending for a purchase that awaits payment', async () => {
    mockPurchaseEvent({store: 'google', purchaseState: 'pending'});

    expect(await createPhonePurchases().purchaseProduct(PRODUCT_ID)).toEqual({status: 'pending'});
  });

  test('reports only the unacknowledged purchases of an earlier run', async () => {
    nativeStore.getAvailablePurchases.mockResolvedValueOnce([
      buildNativePurchase({
        store: 'google',
        purchaseToken: 'finished',
        isAcknowledgedAndroid: true,
      }),
      buildNativePurchase({
        store: 'google',
        purchaseToken: 'unfinished',
        isAcknowledgedAndroid: false,
      }),
    ]);

    const listener = await subscribeListener();

    expect(listener.mock.calls).toEqual([
      [{store: 'googlePlay', productId: PRODUCT_ID, purchaseToken: 'unfinished'}],
    ]);
  });
});
