import {logger} from 'firebase-functions';
import {getErrorDetails} from '../../../domain/errors/AppError';
import type {BillingDependencies} from './BillingGateway';
import {getPurchaseCollection, parsePurchase, type StoredPurchase} from './purchases';
import {savePurchase} from './savePurchase';
import {verifyPurchase} from './verifyPurchase';

/** Also the number of concurrent store requests. */
const PAGE_SIZE = 10;

async function reverifyPurchase(
  dependencies: BillingDependencies,
  {userId, purchaseId, purchaseToken, subscription}: StoredPurchase,
): Promise<void> {
  const {store, productId} = subscription;
  try {
    await verifyPurchase(dependencies, userId, {store, productId, purchaseToken});
  } catch (error) {
    if (getErrorDetails(error).code !== 'purchaseInvalid') {
      throw error;
    }
    await savePurchase(dependencies, userId, purchaseToken, {
      purchaseId,
      replacedPurchaseId: null,
      subscription: {...subscription, status: 'expired', isAutoRenewing: false},
    });
  }
}

/** Checks every purchase that is due. A store outage leaves the plan as it is until the next run. */
export async function reverifyPurchases(dependencies: BillingDependencies): Promise<void> {
  const duePurchases = getPurchaseCollection(dependencies.firestore)
    .where('nextCheckAt', '<=', new Date(dependencies.getNowMs()).toISOString())
    .orderBy('nextCheckAt')
    .limit(PAGE_SIZE);

  let page = await duePurchases.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map(snapshot =>
        reverifyPurchase(dependencies, parsePurchase(snapshot)).catch(error =>
          logger.error(`re-verification of ${snapshot.ref.path} failed`, error),
        ),
      ),
    );
    page = await duePurchases.startAfter(page.docs.at(-1)).get();
  }
}
