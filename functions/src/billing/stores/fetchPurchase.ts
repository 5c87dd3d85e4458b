import * as z from 'zod';
import {AppError} from '../../../../domain/errors/AppError';

const STORE_TIMEOUT_MS = 15_000;

/** The id is malformed, unknown, or expired too long ago to be looked up. */
const INVALID_PURCHASE_STATUSES = [400, 404, 410];

/** These bodies come with HTTP 404, but do not mean that the purchase is invalid. */
const retryableErrorSchema = z.union([
  // Apple's retryable "not found" errors for the account, the app and the original transaction.
  z.object({errorCode: z.literal([4040002, 4040004, 4040006])}),
  // Google does not know the package name.
  z.object({
    error: z.object({errors: z.tuple([z.object({reason: z.literal('applicationNotFound')})])}),
  }),
]);

/** Gets one purchase from a store's REST API. A refused credential counts as an outage. */
export async function fetchPurchase(
  collectionUrl: string,
  purchaseId: string,
  accessToken: string,
): Promise<unknown> {
  const response = await fetch(`${collectionUrl}/${encodeURIComponent(purchaseId)}`, {
    headers: {Authorization: `Bearer ${accessToken}`},
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (response.ok) {
    return response.json();
  }
  const {status} = response;
  const body: unknown = await response.json().catch(() => null);
  if (INVALID_PURCHASE_STATUSES.includes(status) && !retryableErrorSchema.safeParse(body).success) {
    throw new AppError('purchaseInvalid', `store returned HTTP ${status}`);
  }
  throw new Error(`${collectionUrl} returned HTTP ${status}: ${JSON.stringify(body)}`);
}
