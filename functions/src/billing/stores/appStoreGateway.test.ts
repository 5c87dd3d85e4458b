import {generateKeyPairSync} from 'node:crypto';
import {
  buildCertificateChain,
  signWithChain,
  type CertificateChain,
} from '../../../../test/factories/appStore';
import {buildPurchase} from '../../../../test/factories/billing';
import {setUpJsonServer} from '../../../../test/server/setUpJsonServer';
import {createAppStoreGateway} from './appStoreGateway';
import {decodeJws, hasValidSignature} from './jws';

const server = setUpJsonServer();
const apiKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const originalTransactionId = '2000000000000001';
let chain: CertificateChain;

function signTransaction(overrides: object = {}): string {
  return signWithChain(chain, {
    transactionId: '2000000000000007',
    originalTransactionId,
    bundleId: 'it.daparte.app',
    productId: 'it.daparte.app.premium.monthly',
    type: 'Auto-Renewable Subscription',
    environment: 'Production',
    expiresDate: Date.parse('2026-11-15T10:00:00Z'),
    ...overrides,
  });
}

function setStatusResponse({status = 1, transaction = {}, renewal = {}} = {}) {
  const item = {
    originalTransactionId,
    status,
    signedTransactionInfo: signTransaction(transaction),
    signedRenewalInfo: signWithChain(chain, {autoRenewStatus: 1, ...renewal}),
  };
  server.setResponse(200, {
    environment: 'Production',
    bundleId: 'it.daparte.app',
    data: [{subscriptionGroupIdentifier: '21000001', lastTransactions: [item]}],
  });
}

function verifyToken(purchaseToken = signTransaction()) {
  return createAppStoreGateway({
    apiUrls: {Production: server.getUrl(), Sandbox: `${server.getUrl()}/sandbox`},
    rootFingerprint: chain.root.certificate.fingerprint256,
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey: apiKeys.privateKey,
    getNowMs: () => 1_792_000_000_000,
  }).verifyPurchase(buildPurchase({store: 'appStore', purchaseToken}));
}

function getApiToken(): string {
  return server.requests[0]?.authorization?.replace('Bearer ', '') ?? '';
}

beforeAll(async () => {
  chain = await buildCertificateChain();
});
beforeEach(() => setStatusResponse());

describe('the request', () => {
  test.each([
    ['Production', '/inApps/v1/subscriptions/2000000000000001'],
    ['Sandbox', '/sandbox/inApps/v1/subscriptions/2000000000000001'],
  ])('goes to the API of the environment %s', async (environment, path) => {
    await verifyToken(signTransaction({environment}));

    expect(server.requests).toMatchObject([{path}]);
  });

  test('carries the required token claims', async () => {
    await verifyToken();

    expect(decodeJws(getApiToken())).toEqual({
      header: {alg: 'ES256', kid: 'key-1', typ: 'JWT'},
      payload: {
        iss: 'issuer-1',
        iat: 1_792_000_000,
        exp: 1_792_000_300,
        aud: 'appstoreconnect-v1',
        bid: 'it.daparte.app',
      },
    });
  });

  test('is signed with the API key', async () => {
    await verifyToken();

    expect(hasValidSignature(getApiToken(), apiKeys.publicKey)).toBe(true);
  });
});

test('reports the latest transaction under the original transaction id', async () => {
  const productId = 'it.daparte.app.premium.yearly';
  setStatusResponse({transaction: {productId, expiresDate: Date.parse('2027-10-20T10:00:00Z')}});

  expect(await verifyToken()).toEqual({
    purchaseId: '2000000000000001',
    replacedPurchaseId: null,
    subscription: {
      store: 'appStore',
      productId,
      status: 'active',
      expiresAt: '2027-10-20T10:00:00.000Z',
      isAutoRenewing: true,
    },
  });
});

test.each([
  {
    state: 'a cancellation',
    response: {renewal: {autoRenewStatus: 0}},
    expected: {status: 'active', isAutoRenewing: false},
  },
  {state: 'expiry', response: {status: 2}, expected: {status: 'expired', isAutoRenewing: false}},
  {
    state: 'billing retry',
    response: {status: 3},
    expected: {status: 'expired', isAutoRenewing: true},
  },
  {
    state: 'a grace period',
    response: {status: 4, renewal: {gracePeriodExpiresDate: Date.parse('2026-12-01T10:00:00Z')}},
    expected: {status: 'gracePeriod', expiresAt: '2026-12-01T10:00:00.000Z'},
  },
  {
    state: 'a refund',
    response: {status: 5, transaction: {revocationDate: Date.parse('2026-10-17T10:00:00Z')}},
    expected: {status: 'expired', expiresAt: '2026-10-17T10:00:00.000Z', isAutoRenewing: false},
  },
])('reports $state', async ({response, expected}) => {
  setStatusResponse(response);

  expect((await verifyToken()).subscription).toMatchObject(expected);
});

test('refuses a token that is not a signed transaction', async () => {
  await expect(verifyToken('dev-active-1')).rejects.toMatchObject({code: 'purchaseInvalid'});
});

test.each([{bundleId: 'com.example.other'}, {productId: 'other.product'}])(
  'refuses a transaction with %j',
  async overrides => {
    await expect(verifyToken(signTransaction(overrides))).rejects.toMatchObject({
      code: 'purchaseInvalid',
    });
  },
);

test('refuses a transaction that has no subscription status', async () => {
  server.setResponse(200, {data: []});

  await expect(verifyToken()).rejects.toMatchObject({code: 'purchaseInvalid'});
});
