import type {Purchase, Subscription} from '../../domain/billing/subscription';
import {AppError} from '../../domain/errors/AppError';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {VerifiedPurchase} from '../../functions/src/billing/BillingGateway';
import {getPurchaseCollection} from '../../functions/src/billing/purchases';
import {openCollection} from '../../functions/src/core/records';
import {buildPurchase, buildSubscription} from '../factories/billing';
import {setUpBackend} from './setUpBackend';

/** A backend with an in-memory store. Each test starts with no purchases. */
export function setUpBilling() {
  const backend = setUpBackend();
  const {firestore} = backend.dependencies;
  const storePurchases = new Map<string, VerifiedPurchase>();

  const billingGateway = {
    verifyPurchase: jest.fn(async ({purchaseToken}: Purchase) => {
      const storePurchase = storePurchases.get(purchaseToken);
      if (!storePurchase) {
        throw new AppError('purchaseInvalid', `purchaseToken is unknown: ${purchaseToken}`);
      }
      return storePurchase;
    }),
  };

  function setStoreState(purchase: Purchase, state: Partial<Subscription>, replaced?: Purchase) {
    storePurchases.set(purchase.purchaseToken, {
      purchaseId: purchase.purchaseToken,
      replacedPurchaseId: replaced?.purchaseToken ?? null,
      subscription: buildSubscription(state),
    });
  }

  function createPurchase(state: Partial<Subscription> = {}, replaced?: Purchase): Purchase {
    const purchase = buildPurchase();
    setStoreState(purchase, state, replaced);
    return purchase;
  }

  function getAccount(userId: string) {
    return openCollection(firestore, userId, 'account').getRecord(SINGLETON_ID);
  }

  beforeEach(async () => {
    billingGateway.verifyPurchase.mockClear();
    await firestore.recursiveDelete(getPurchaseCollection(firestore));
  });

  const dependencies = {...backend.dependencies, billingGateway};
  return {...backend, dependencies, createPurchase, setStoreState, getAccount};
}
