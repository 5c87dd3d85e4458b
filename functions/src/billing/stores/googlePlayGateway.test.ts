import {buildPurchase} from '../../../../test/factories/billing';
import {setUpJsonServer} from '../../../../test/server/setUpJsonServer';
import {createGooglePlayGateway} from './googlePlayGateway';

const server = setUpJsonServer();

const yearlyItem = {
  productId: 'it.daparte.app.premium.yearly',
  expiryTime: '2027-10-15T10:00:00.123456789Z',
  autoRenewingPlan: {autoRenewEnabled: true},
};

function verifyWithResponse(overrides: object = {}) {
  server.setResponse(200, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'IT',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [yearlyItem],
    ...overrides,
  });
  return createGooglePlayGateway({
    apiUrl: server.getUrl(),
    getAccessToken: async () => 'access-token',
    getNowMs: () => Date.parse('2026-10-15T10:00:00Z'),
  }).verifyPurchase(buildPurchase({purchaseToken: 'token-1'}));
}

test('requests the token with the service account credential', async () => {
  await verifyWithResponse();

  expect(server.requests).toEqual([
    {
      path: '/androidpublisher/v3/applications/it.daparte.app/purchases/subscriptionsv2/tokens/token-1',
      authorization: 'Bearer access-token',
    },
  ]);
});

test('reports the product that the store names, not the one that the phone sent', async () => {
  expect(await verifyWithResponse()).toEqual({
    purchaseId: 'token-1',
    replacedPurchaseId: null,
    subscription: {
      store: 'googlePlay',
      productId: 'it.daparte.app.premium.yearly',
      status: 'active',
      expiresAt: '2027-10-15T10:00:00.123Z',
      isAutoRenewing: true,
    },
  });
});

test('reports the linked token as the replaced purchase', async () => {
  const result = await verifyWithResponse({linkedPurchaseToken: 'token-0'});

  expect(result.replacedPurchaseId).toBe('token-0');
});

test.each([
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'gracePeriod'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'expired'],
  ['SUBSCRIPTION_STATE_PAUSED', 'expired'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
])('maps %s to %s', async (subscriptionState, expected) => {
  expect((await verifyWithResponse({subscriptionState})).subscription.status).toBe(expected);
});

test.each([
  ['2026-10-16T10:00:00Z', 'active'],
  ['2026-10-14T10:00:00Z', 'expired'],
])('treats a cancellation that ends at %s as %s', async (expiryTime, status) => {
  const {subscription} = await verifyWithResponse({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [{...yearlyItem, expiryTime, autoRenewingPlan: {}}],
  });

  expect(subscription).toMatchObject({status, isAutoRenewing: false});
});

test('keeps the current product until a deferred plan change starts', async () => {
  const deferredItem = {productId: 'it.daparte.app.premium.monthly'};

  const {subscription} = await verifyWithResponse({lineItems: [deferredItem, yearlyItem]});

  expect(subscription.productId).toBe('it.daparte.app.premium.yearly');
});

test.each([
  ['SUBSCRIPTION_STATE_PENDING', 'purchasePending'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'purchaseInvalid'],
])('refuses %s with %s', async (subscriptionState, code) => {
  await expect(verifyWithResponse({subscriptionState})).rejects.toMatchObject({code});
});
