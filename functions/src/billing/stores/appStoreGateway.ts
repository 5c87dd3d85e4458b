import type {KeyObject} from 'node:crypto';
import * as z from 'zod';
import {productIdSchema, type Subscription} from '../../../../domain/billing/subscription';
import {AppError} from '../../../../domain/errors/AppError';
import {APPLICATION_ID, type BillingGateway} from '../BillingGateway';
import {fetchPurchase} from './fetchPurchase';
import {decodeJws, signJws} from './jws';

const API_TOKEN_LIFETIME_SECONDS = 300;

const STATUS_CODES = {active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5} as const;

const STATUS_BY_CODE = {
  [STATUS_CODES.active]: 'active',
  [STATUS_CODES.expired]: 'expired',
  [STATUS_CODES.billingRetry]: 'expired',
  [STATUS_CODES.gracePeriod]: 'gracePeriod',
  [STATUS_CODES.revoked]: 'expired',
} as const;

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.literal(APPLICATION_ID),
  productId: productIdSchema,
  /** App Review and TestFlight make sandbox purchases in the release build. */
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const statusItemSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(STATUS_CODES),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(statusItemSchema)})),
});

interface AppStoreSettings {
  apiUrls: {Production: string; Sandbox: string};
  /** The SHA-256 fingerprint of the root certificate that must have signed a purchase. */
  rootFingerprint: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  getNowMs: () => number;
}

function createApiToken({issuerId, keyId, privateKey, getNowMs}: AppStoreSettings): string {
  const nowSeconds = Math.floor(getNowMs() / 1000);
  const claims = {
    iss: issuerId,
    iat: nowSeconds,
    exp: nowSeconds + API_TOKEN_LIFETIME_SECONDS,
    aud: 'appstoreconnect-v1',
    bid: APPLICATION_ID,
  };
  return signJws({kid: keyId, typ: 'JWT'}, claims, privateKey);
}

/** Transaction ids can be guessed, so only the signature shows that the caller made the purchase. */
async function verifyTransaction(purchaseToken: string, rootFingerprint: string) {
  const {verifyAppStoreJws} = await import('./verifyAppStoreJws');
  try {
    return transactionSchema.parse(verifyAppStoreJws(purchaseToken, rootFingerprint));
  } catch (error) {
    throw new AppError('purchaseInvalid', `purchaseToken is not a valid transaction: ${error}`);
  }
}

/** The item comes from Apple over TLS, so its signatures need no verification. */
function parseSubscription(item: z.output<typeof statusItemSchema>): Subscription {
  const transaction = transactionSchema.parse(decodeJws(item.signedTransactionInfo).payload);
  const renewal = renewalSchema.parse(decodeJws(item.signedRenewalInfo).payload);
  const periodEndMs = Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  const hasEnded = item.status === STATUS_CODES.expired || item.status === STATUS_CODES.revoked;
  return {
    store: 'appStore',
    productId: transaction.productId,
    status: STATUS_BY_CODE[item.status],
    expiresAt: new Date(transaction.revocationDate ?? periodEndMs).toISOString(),
    isAutoRenewing: renewal.autoRenewStatus === 1 && !hasEnded,
  };
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreGateway(settings: AppStoreSettings): BillingGateway {
  return {
    async verifyPurchase({purchaseToken}) {
      const transaction = await verifyTransaction(purchaseToken, settings.rootFingerprint);
      const purchaseId = transaction.originalTransactionId;
      const response = await fetchPurchase(
        `${settings.apiUrls[transaction.environment]}/inApps/v1/subscriptions`,
        purchaseId,
        createApiToken(settings),
      );
      const item = statusResponseSchema
        .parse(response)
        .data.flatMap(group => group.lastTransactions)
        .find(candidate => candidate.originalTransactionId === purchaseId);
      if (!item) {
        throw new AppError('purchaseInvalid', `transaction ${purchaseId} has no status`);
      }
      return {purchaseId, replacedPurchaseId: null, subscription: parseSubscription(item)};
    },
  };
}
