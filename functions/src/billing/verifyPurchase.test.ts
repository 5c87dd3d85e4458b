import {PREMIUM_PRODUCT_IDS} from '../../../domain/billing/products';
import {buildPurchase, buildSubscription} from '../../../test/factories/billing';
import {setUpBilling} from '../../../test/server/setUpBilling';
import {verifyPurchase} from './verifyPurchase';

const {dependencies, createUser, createPurchase, getAccount} = setUpBilling();

async function createSubscriber(purchase = createPurchase()) {
  const userId = await createUser();
  await verifyPurchase(dependencies, userId, purchase);
  return {userId, purchase};
}

test('upgrades the account with the subscription that the store reports', async () => {
  const {userId} = await createSubscriber();

  expect(await getAccount(userId)).toMatchObject({
    plan: 'premium',
    subscription: buildSubscription(),
  });
});

test('records an expired subscription without an upgrade', async () => {
  const {userId} = await createSubscriber(createPurchase({status: 'expired'}));

  expect(await getAccount(userId)).toMatchObject({plan: 'free', subscription: {status: 'expired'}});
});

test('refuses a purchase that the store does not know', async () => {
  await expect(createSubscriber(buildPurchase())).rejects.toMatchObject({code: 'purchaseInvalid'});
});

test('restores a purchase on its own account', async () => {
  const {userId, purchase} = await createSubscriber();

  expect(await verifyPurchase(dependencies, userId, purchase)).toMatchObject({plan: 'premium'});
});

test('keeps Premium when an older, expired purchase is restored', async () => {
  const {userId} = await createSubscriber();

  const result = await verifyPurchase(dependencies, userId, createPurchase({status: 'expired'}));

  expect(result).toMatchObject({plan: 'premium', subscription: {status: 'active'}});
});

test('refuses a purchase that is bound to another account', async () => {
  const {purchase} = await createSubscriber();

  await expect(createSubscriber(purchase)).rejects.toMatchObject({code: 'purchaseAlreadyBound'});
});

test('upgrades one of two accounts that send a purchase concurrently', async () => {
  const purchase = createPurchase();
  const userIds = [await createUser(), await createUser()];

  await Promise.allSettled(userIds.map(userId => verifyPurchase(dependencies, userId, purchase)));

  const accounts = await Promise.all(userIds.map(getAccount));
  expect(accounts.map(account => account.plan).sort()).toEqual(['free', 'premium']);
});

describe('a purchase that replaces another', () => {
  const yearly = {productId: PREMIUM_PRODUCT_IDS.yearly, expiresAt: '2027-10-15T10:00:00.000Z'};

  test('becomes the subscription even when it ends earlier', async () => {
    const {userId, purchase} = await createSubscriber(createPurchase(yearly));

    const result = await verifyPurchase(dependencies, userId, createPurchase({}, purchase));

    expect(result.subscription?.productId).toBe('it.daparte.app.premium.monthly');
  });

  test('stays the subscription when the replaced purchase is restored', async () => {
    const replacedPurchase = createPurchase(yearly);
    const {userId} = await createSubscriber(createPurchase({}, replacedPurchase));

    const result = await verifyPurchase(dependencies, userId, replacedPurchase);

    expect(result.subscription?.productId).toBe('it.daparte.app.premium.monthly');
  });

  test('cannot upgrade a second account', async () => {
    const {purchase} = await createSubscriber();

    await expect(createSubscriber(createPurchase(yearly, purchase))).rejects.toMatchObject({
      code: 'purchaseAlreadyBound',
    });
  });

  test('binds the replaced purchase too', async () => {
    const replacedPurchase = createPurchase();
    await createSubscriber(createPurchase(yearly, replacedPurchase));

    await expect(createSubscriber(replacedPurchase)).rejects.toMatchObject({
      code: 'purchaseAlreadyBound',
    });
  });
});
