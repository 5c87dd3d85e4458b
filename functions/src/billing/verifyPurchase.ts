import type {Purchase} from '../../../domain/billing/subscription';
import type {BillingDependencies} from './BillingGateway';
import {savePurchase} from './savePurchase';
import type {Entitlement} from './selectEntitlement';

export async function verifyPurchase(
  dependencies: BillingDependencies,
  userId: string,
  purchase: Purchase,
): Promise<Entitlement> {
  const verifiedPurchase = await dependencies.billingGateway.verifyPurchase(purchase);
  return savePurchase(dependencies, userId, purchase.purchaseToken, verifiedPurchase);
}
