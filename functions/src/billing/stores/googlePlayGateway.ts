import * as z from 'zod';
import {productIdSchema, type Subscription} from '../../../../domain/billing/subscription';
import {AppError} from '../../../../domain/errors/AppError';
import {APPLICATION_ID, type BillingGateway} from '../BillingGateway';
import {fetchPurchase} from './fetchPurchase';

const lineItemSchema = z.object({
  productId: productIdSchema,
  /** Absent for the item that a deferred plan change has not started yet. */
  expiryTime: z.string().optional(),
  /** Google omits `autoRenewEnabled` when it is false. */
  autoRenewingPlan: z.object({autoRenewEnabled: z.boolean().optional()}).optional(),
});

const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(lineItemSchema),
});

interface GooglePlaySettings {
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  getNowMs: () => number;
}

function getStatus(subscriptionState: string, isPeriodOver: boolean): Subscription['status'] {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'active';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return isPeriodOver ? 'expired' : 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'gracePeriod';
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_EXPIRED':
      return 'expired';
    default:
      throw new Error(`subscriptionState is unknown, received ${subscriptionState}`);
  }
}

function assertPaid(subscriptionState: string): void {
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new AppError('purchasePending', `subscriptionState is ${subscriptionState}`);
  }
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
    throw new AppError('purchaseInvalid', `subscriptionState is ${subscriptionState}`);
  }
}

function parseSubscription(
  {subscriptionState, lineItems}: z.output<typeof playPurchaseSchema>,
  nowMs: number,
): Subscription {
  const [currentItem] = lineItems
    .flatMap(item => (item.expiryTime ? [{...item, expiryMs: Date.parse(item.expiryTime)}] : []))
    .sort((left, right) => right.expiryMs - left.expiryMs);
  if (!currentItem) {
    throw new AppError('purchaseInvalid', 'lineItems has no item with an expiryTime');
  }
  return {
    store: 'googlePlay',
    productId: currentItem.productId,
    status: getStatus(subscriptionState, currentItem.expiryMs <= nowMs),
    expiresAt: new Date(currentItem.expiryMs).toISOString(),
    isAutoRenewing: currentItem.autoRenewingPlan?.autoRenewEnabled === true,
  };
}

/** Uses `purchases.subscriptionsv2.get` of the Google Play Developer API. */
export function createGooglePlayGateway(settings: GooglePlaySettings): BillingGateway {
  const applicationUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}`;
  return {
    async verifyPurchase({purchaseToken}) {
      const response = await fetchPurchase(
        `${applicationUrl}/purchases/subscriptionsv2/tokens`,
        purchaseToken,
        await settings.getAccessToken(),
      );
      const playPurchase = playPurchaseSchema.parse(response);
      assertPaid(playPurchase.subscriptionState);
      return {
        purchaseId: purchaseToken,
        replacedPurchaseId: playPurchase.linkedPurchaseToken ?? null,
        subscription: parseSubscription(playPurchase, settings.getNowMs()),
      };
    },
  };
}
