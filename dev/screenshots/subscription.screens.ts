import type {Subscription} from '../../domain/billing/subscription';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {presetStore, pressUpgrade, VERIFY_PURCHASE_URL} from '../../test/e2e/support/billingSteps';
import {expect, test} from '../../test/e2e/support/fixtures';
import {buildSubscription} from '../../test/factories/billing';
import {HISTORY_KEY, PRODUCTS_STATE_KEY} from '../fakePurchaseStore';
import {seedSubscription} from '../seed/billing';
import {captureScreen} from './captureScreen';

const FULL_HEIGHT = {isFullHeight: true};

const LAPSING_SUBSCRIPTIONS = [
  ['ending', 'premium', {isAutoRenewing: false}],
  ['gracePeriod', 'premium', {status: 'gracePeriod'}],
  ['onHold', 'free', {status: 'expired'}],
  ['expired', 'free', {status: 'expired', isAutoRenewing: false}],
] as const satisfies [string, string, Partial<Subscription>][];

test('prices', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await presetStore(app, PRODUCTS_STATE_KEY, 'loading');
  await app.openTab('Account', 'subscription');
  await captureScreen(page, 'subscription-loading');

  await app.openTab('Account', 'settings');
  await presetStore(app, PRODUCTS_STATE_KEY, 'unavailable');
  await app.openTab('Account', 'subscription');
  await captureScreen(page, 'subscription-unavailable', FULL_HEIGHT);

  await presetStore(app, PRODUCTS_STATE_KEY, 'available');
  await app.pressButton(t('common.retry'));
  await captureScreen(page, 'subscription-free', FULL_HEIGHT);

  await app.goOffline();
  await captureScreen(page, 'subscription-offline', FULL_HEIGHT);
});

test('checkout', async ({page, app, t, seedAccount}) => {
  const otherPurchase = await seedSubscription(await seedAccount('withoutProfile'));
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'subscription');
  await app.pressButton(t('billing.checkout.restore'));
  await captureScreen(page, 'subscription-nothing-to-restore', FULL_HEIGHT);

  await presetStore(app, HISTORY_KEY, JSON.stringify([otherPurchase]));
  await app.pressButton(t('billing.checkout.restore'));
  await expect(app.getButton(t('billing.checkout.switchAccount'))).toBeVisible();
  await captureScreen(page, 'subscription-other-account', FULL_HEIGHT);

  await page.route(VERIFY_PURCHASE_URL, route => route.abort());
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await pressUpgrade(app, t, outcome);
    await captureScreen(page, `subscription-${outcome}`, FULL_HEIGHT);
  }

  await expect(app.getText(t('billing.checkout.results.unverified.title'))).toBeVisible();
  await captureScreen(page, 'subscription-unverified', FULL_HEIGHT);
  await page.unroute(VERIFY_PURCHASE_URL);
  await app.goOnline();
  await expect(app.getText(t('billing.checkout.results.activated.title'))).toBeVisible();
  await captureScreen(page, 'subscription-activated', FULL_HEIGHT);
});

test('plan states', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty');
  await seedSubscription(account);
  await app.signIn(account);
  await app.openTab('Account', 'subscription');
  await captureScreen(page, 'subscription-premium', FULL_HEIGHT);

  for (const [status, plan, fields] of LAPSING_SUBSCRIPTIONS) {
    await account
      .getCollection('account')
      .updateRecord(SINGLETON_ID, {plan, subscription: buildSubscription(fields)});
    await app.goOnline();
    await expect(app.getText(t(`billing.plan.notices.${status}.title`))).toBeVisible();
    await captureScreen(page, `subscription-${status}`);
  }

  await page.route(VERIFY_PURCHASE_URL, () => {});
  await app.pressButton(t('billing.checkout.resubscribe'));
  await captureScreen(page, 'subscription-verifying');
});
