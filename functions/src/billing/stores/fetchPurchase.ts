import {AppError} from '../../../../domain/errors/AppError';

const STORE_TIMEOUT_MS = 15_000;

/** The id is malformed, unknown, or expired too long ago to be looked up. */
const INVALID_PURCHASE_STATUSES = [400, 404, 410];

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
  const body = await response.text();
  if (INVALID_PURCHASE_STATUSES.includes(response.status)) {
    throw new AppError('purchaseInvalid', `store returned HTTP ${response.status}`);
  }
  if (!response.ok) {
    throw new Error(`${collectionUrl} returned HTTP ${response.status}: ${body}`);
  }
  return JSON.parse(body);
}
