import {PREMIUM_PRODUCT_IDS} from '../../domain/billing/products';
import type {Purchase} from '../../domain/billing/subscription';
import type {TransferSettings} from '../../domain/billing/transferSettings';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {verifyPurchase} from '../../functions/src/billing/verifyPurchase';
import {createFakeBillingGateway} from '../functions/fakeBillingGateway';
import {FAKE_TRANSFER_IBANS} from '../functions/fakeTransferGateway';
import type {SeededAccount} from './createAccount';

/** By default the rule is off, and transfers stay pending as they do in production. */
export function seedTransferSettings(
  {saveRecords}: SeededAccount,
  overrides: Partial<TransferSettings> = {},
): Promise<void> {
  return saveRecords('transferSettings', [
    {
      id: SINGLETON_ID,
      savingsIban: FAKE_TRANSFER_IBANS.pending,
      accountHolder: 'Mario Rossi',
      isRuleEnabled: false,
      ...overrides,
    },
  ]);
}

/** Gives `account` an active yearly subscription and transfer settings. Returns the purchase. */
export async function seedSubscription(account: SeededAccount): Promise<Purchase> {
  const {dependencies, userId} = account;
  const purchase: Purchase = {
    store: 'googlePlay',
    productId: PREMIUM_PRODUCT_IDS.yearly,
    purchaseToken: `dev-active-${userId}`,
  };
  await verifyPurchase(
    {...dependencies, billingGateway: createFakeBillingGateway()},
    userId,
    purchase,
  );
  await seedTransferSettings(account);
  return purchase;
}
