import * as z from 'zod';
import {timestampSchema} from '../records/fieldSchemas';
import {PREMIUM_PRODUCT_IDS} from './products';

const storeSchema = z.enum(['appStore', 'googlePlay']);

export type StoreName = z.output<typeof storeSchema>;

export const productIdSchema = z.enum(PREMIUM_PRODUCT_IDS);

/** The proof of purchase that the phone receives. On iOS, `purchaseToken` is a JWS. */
export const purchaseSchema = z.object({
  store: storeSchema,
  productId: productIdSchema,
  purchaseToken: z.string().min(1).max(20_000),
});

export type Purchase = z.output<typeof purchaseSchema>;

/** A subscription as the store last reported it. */
export const subscriptionSchema = z.object({
  store: storeSchema,
  productId: productIdSchema,
  /** In `gracePeriod` a renewal payment failed, and Premium continues while the store retries. */
  status: z.enum(['active', 'gracePeriod', 'expired']),
  expiresAt: timestampSchema,
  isAutoRenewing: z.boolean(),
});

export type Subscription = z.output<typeof subscriptionSchema>;
