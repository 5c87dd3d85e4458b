import {createFakePurchaseStore, NEXT_OUTCOME_KEY} from '../../../dev/fakePurchaseStore';
import {PREMIUM_PRODUCT_IDS} from '../../../domain/billing/products';
import {AppError} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';
import {buildPurchase} from '../../../test/factories/billing';
import {createMemoryStorage} from '../../../test/fakes/memoryStorage';
import {createCheckoutStore} from './checkoutStore';

const PRODUCT_ID = PREMIUM_PRODUCT_IDS.yearly;

function createError(code: ErrorCode): AppError {
  return new AppError(code, `simulated ${code}`);
}

/** Pass an earlier `storage` to simulate a restart. */
function setUpCheckout(storage = createMemoryStorage()) {
  const purchases = createFakePurchaseStore(storage);
  const finishPurchase = jest.spyOn(purchases, 'finishPurchase');
  const callFunction = jest.fn().mockResolvedValue({plan: 'premium'});
  const crashReporter = {reportError: jest.fn(), setUserId: jest.fn()};
  const {getState} = createCheckoutStore({purchases, crashReporter}, {callFunction});
  purchases.subscribeToPurchases(getState().completePurchase);
  return {storage, purchases, finishPurchase, callFunction, getState};
}

async function setUpInterruptedPurchase(code: ErrorCode = 'networkUnavailable') {
  const checkout = setUpCheckout();
  checkout.callFunction.mockRejectedValueOnce(createError(code));
  await checkout.getState().purchaseProduct(PRODUCT_ID);
  return checkout;
}

describe('purchaseProduct', () => {
  test('finishes a verified purchase', async () => {
    const {getState, finishPurchase} = setUpCheckout();

    await getState().purchaseProduct(PRODUCT_ID);

    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('buys once on a double tap', async () => {
    const {getState, purchases} = setUpCheckout();

    await Promise.all([
      getState().purchaseProduct(PRODUCT_ID),
      getState().purchaseProduct(PRODUCT_ID),
    ]);

    expect(await purchases.restorePurchases()).toHaveLength(1);
  });

  test.each(['cancelled', 'failed'])('reports a purchase that the store %s', async outcome => {
    const {getState, storage} = setUpCheckout();
    await storage.setItem(NEXT_OUTCOME_KEY, outcome);

    await getState().purchaseProduct(PRODUCT_ID);

    expect(getState().progress.status).toBe(outcome);
  });

  test.each([
    ['networkUnavailable', 'unverified'],
    ['unknown', 'unverified'],
    ['purchasePending', 'pending'],
    ['purchaseAlreadyBound', 'failed'],
  ] as const)('maps the verification error %s to the status %s', async (code, status) => {
    const {getState} = await setUpInterruptedPurchase(code);

    expect(getState().progress.status).toBe(status);
  });

  test.each(['networkUnavailable', 'purchaseAlreadyBound'] as const)(
    'leaves the purchase unfinished after %s',
    async code => {
      const {finishPurchase} = await setUpInterruptedPurchase(code);

      expect(finishPurchase).not.toHaveBeenCalled();
    },
  );
});

describe('completePurchase', () => {
  test('verifies once when the store reports a purchase twice', async () => {
    const {getState, callFunction} = setUpCheckout();
    const purchase = buildPurchase();

    await Promise.all([
      getState().completePurchase(purchase),
      getState().completePurchase(purchase),
    ]);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });
});

describe('resumePurchases', () => {
  test('activates a purchase whose verification was interrupted', async () => {
    const {getState} = await setUpInterruptedPurchase();

    await getState().resumePurchases();

    expect(getState()).toMatchObject({progress: {status: 'activated'}, interruptedPurchases: []});
  });

  test('verifies an interrupted purchase after a restart', async () => {
    const {storage} = await setUpInterruptedPurchase();
    const {getState, callFunction} = setUpCheckout(storage);

    await getState().resumePurchases();

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  test('does not verify a finished purchase again', async () => {
    const {getState, callFunction} = setUpCheckout();
    await getState().purchaseProduct(PRODUCT_ID);

    await getState().resumePurchases();

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  test('finishes a purchase whose first finishing failed', async () => {
    const {getState, finishPurchase} = setUpCheckout();
    finishPurchase.mockRejectedValueOnce(createError('storeUnavailable'));
    await getState().completePurchase(buildPurchase());

    await getState().resumePurchases();

    expect(finishPurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restorePurchases', () => {
  test('finds nothing to restore in an expired purchase', async () => {
    const {getState, purchases, callFunction} = setUpCheckout();
    await purchases.purchaseProduct(PRODUCT_ID);
    callFunction.mockResolvedValue({plan: 'free'});

    await getState().restorePurchases();

    expect(getState().progress.status).toBe('nothingToRestore');
  });

  test('activates when one of two purchases belongs to another account', async () => {
    const {getState, purchases, callFunction} = setUpCheckout();
    jest.spyOn(purchases, 'restorePurchases').mockResolvedValue([buildPurchase(), buildPurchase()]);
    callFunction.mockRejectedValueOnce(createError('purchaseAlreadyBound'));

    await getState().restorePurchases();

    expect(getState().progress.status).toBe('activated');
  });
});

describe('dismissResult', () => {
  test('keeps an unverified purchase visible', async () => {
    const {getState} = await setUpInterruptedPurchase();

    getState().dismissResult();

    expect(getState().progress.status).toBe('unverified');
  });
});
