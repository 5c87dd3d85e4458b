import {FAKE_TRANSFER_IBANS} from '../../dev/functions/fakeTransferGateway';
import {seedTransferSettings} from '../../dev/seed/billing';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {BILLING_ON, openAutomaticSetAside, VERIFY_PURCHASE_URL} from './support/billingSteps';
import {expect, test} from './support/fixtures';
import {seedIncome} from './support/taxRecords';

test('activates a purchase after a restart interrupted its verification', async ({
  page,
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'subscription');
  await page.route(VERIFY_PURCHASE_URL, route => route.abort());
  await app.pressButton('Upgrade to Premium');
  await expect(app.getText('Your purchase is safe')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute(VERIFY_PURCHASE_URL);
  await app.open();

  await app.openTab('Account', 'subscription');
  await expect(app.getText(/^Renews on/)).toBeVisible();
});

test('stores the billing switch on the server', async ({page, app, seedAccount}) => {
  const account = await seedAccount('empty');
  await app.signIn(account);
  await app.openTab('Account', 'subscription');

  await page.getByRole('switch', {name: 'Billing'}).click();

  await expect
    .poll(() => account.getCollection('account').getRecord(SINGLETON_ID))
    .toMatchObject({billingEnabled: true});
});

test('offers the transfer of a saved income for confirmation, without a refresh', async ({
  app,
  t,
  seedAccount,
}) => {
  const account = await seedAccount('empty', BILLING_ON);
  await seedTransferSettings(account, {isRuleEnabled: true});
  await app.signIn(account);
  await app.openTab('Transactions');
  await app.pressButton(t('transactions.add'));
  await app.page.getByRole('tab', {name: 'Income'}).last().click();
  await app.fillField('Amount', '1000');
  await app.pressButton('Save');

  await expect(app.getText(/for tax is ready to transfer$/)).toBeVisible({timeout: 65_000});
  await app.pressButton('View');
  await app.pressButton('I have sent it');
  await app.pressButton('Yes, it is sent');

  await expect(app.getText('This amount counts towards your target.')).toBeVisible();
});

test('retries a failed transfer to a corrected IBAN', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', BILLING_ON);
  await seedIncome(account, 500_000);
  await seedTransferSettings(account, {savingsIban: FAKE_TRANSFER_IBANS.failed});
  await app.signIn(account);
  await openAutomaticSetAside(app, t);
  await app.pressButton('Transfer now');
  await app.pressButton('Prepare transfer');
  await expect(app.getText('Il bonifico è stato rifiutato')).toBeVisible();

  await page.getByRole('button', {name: 'Savings account'}).click();
  await app.fillField('IBAN', 'IT60 X054 2811 1010 0000 0123 456');
  await app.pressButton('Save');
  await app.pressButton('Try again');

  await expect(app.getText('This amount counts towards your target.')).toBeVisible();
});
