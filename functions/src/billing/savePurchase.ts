import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {Subscription} from '../../../domain/billing/subscription';
import {DAY_MS} from '../../../domain/dates/romeTime';
import {AppError} from '../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import type {VerifiedPurchase} from './BillingGateway';
import {getPurchaseCollection, getPurchaseDocument, isReplaced, parsePurchase} from './purchases';
import {selectEntitlement, type Entitlement} from './selectEntitlement';

/** The next check is at expiry, and within a day to detect a refund or a recovered payment. */
function getNextCheckAt({status, expiresAt, isAutoRenewing}: Subscription, nowMs: number) {
  if (status === 'expired') {
    return isAutoRenewing ? new Date(nowMs + DAY_MS).toISOString() : null;
  }
  return new Date(Math.min(Date.parse(expiresAt), nowMs + DAY_MS)).toISOString();
}

function assertBindable(snapshot: DocumentSnapshot, userId: string): void {
  if (snapshot.exists && snapshot.get('userId') !== userId) {
    throw new AppError('purchaseAlreadyBound', `${snapshot.ref.path} is bound to another user`);
  }
}

/** Binds the purchase to `userId`, and derives `plan` from all purchases of that user. */
export function savePurchase(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
  purchaseToken: string,
  {purchaseId, replacedPurchaseId, subscription}: VerifiedPurchase,
): Promise<Entitlement> {
  const account = openCollection(firestore, userId, 'account');
  const document = getPurchaseDocument(firestore, purchaseId);
  const replacedDocument =
    replacedPurchaseId === null ? null : getPurchaseDocument(firestore, replacedPurchaseId);
  const userPurchases = getPurchaseCollection(firestore).where('userId', '==', userId);

  return firestore.runTransaction(async transaction => {
    const user = await account.getRecord(SINGLETON_ID, transaction);
    const snapshot = await transaction.get(document);
    assertBindable(snapshot, userId);
    if (replacedDocument) {
      assertBindable(await transaction.get(replacedDocument), userId);
    }
    if (isReplaced(snapshot)) {
      return {plan: user.plan, subscription: user.subscription};
    }

    const otherSubscriptions = (await transaction.get(userPurchases)).docs
      .filter(other => ![document.id, replacedDocument?.id].includes(other.id))
      .filter(other => !isReplaced(other))
      .map(other => parsePurchase(other).subscription);
    const entitlement = selectEntitlement([subscription, ...otherSubscriptions]);
    const nextCheckAt = getNextCheckAt(subscription, getNowMs());

    transaction.set(document, {userId, purchaseId, purchaseToken, subscription, nextCheckAt});
    if (replacedDocument) {
      transaction.set(replacedDocument, {userId, isReplaced: true});
    }
    transaction.update(account.reference.doc(SINGLETON_ID), account.buildUpdate(entitlement));
    return entitlement;
  });
}
