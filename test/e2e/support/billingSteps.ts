import type {TFunction} from 'i18next';
import {NEXT_OUTCOME_KEY} from '../../../dev/fakePurchaseStore';
import type {AppDriver} from './AppDriver';

export const VERIFY_PURCHASE_URL = '**/verifyPurchase';

export const BILLING_ON = {plan: 'premium', billingEnabled: true} as const;

/** Sets one of the storage keys that control the fake purchase store. */
export async function presetStore(app: AppDriver, key: string, value: string) {
  await app.page.evaluate(item => localStorage.setItem(item.key, item.value), {key, value});
}

export async function pressUpgrade(app: AppDriver, t: TFunction, outcome = 'active') {
  await presetStore(app, NEXT_OUTCOME_KEY, outcome);
  await app.pressButton(t('billing.checkout.upgrade'));
}

export async function openAutomaticSetAside(app: AppDriver, t: TFunction) {
  await app.openTab('Account', 'subscription');
  await app.page.getByRole('button', {name: t('billing.features.automaticSetAside.title')}).click();
}
