import {seedTransferSettings} from '../../dev/seed/billing';
import {BILLING_ON} from './support/billingSteps';
import {expect, test as base} from './support/fixtures';
import {GuideDriver} from './support/GuideDriver';
import {seedIncome} from './support/taxRecords';

const test = base.extend<{guide: GuideDriver}>({
  guide: ({app, t}, provide) => provide(new GuideDriver(app, t)),
});

test.use({viewport: {width: 320, height: 640}});

test.describe('with animations', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('leads through six steps with billing on', async ({app, guide, seedAccount}) => {
    await app.signIn(await seedAccount('empty', {billingEnabled: true}));

    await guide.open();
    await guide.openForm();
    await guide.saveIncome('1000');
    await guide.openBreakdown();
    await guide.openTerm();
    await guide.expectPosition(5, 6);
    await guide.returnToStep();
    await guide.saveTransfer('200');
    await guide.openSection('calendar');
    await guide.openDeadline();

    await expect(guide.getPanel()).toContainText('You’re all set');
  });
});

test('leads through five steps with billing off', async ({app, guide, seedAccount}) => {
  await app.signIn(await seedAccount('empty', {billingEnabled: false}));

  await guide.open();
  await guide.openForm();
  await guide.saveIncome('1000');
  await guide.openBreakdown();
  await guide.openTerm();
  await guide.expectPosition(5, 5);
  await guide.returnToStep();
  await guide.openDeadline();

  await expect(guide.getPanel()).toContainText('You’re all set');
});

test('follows the billing switch during the set-aside step', async ({
  page,
  app,
  guide,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty', {billingEnabled: true}));
  await guide.open();
  await guide.skipSteps(4);
  await app.openTab('Account');

  await page.getByRole('switch', {name: 'Billing'}).click();
  await expect(guide.getPanel()).toContainText(/Step 5 of 5.*Check what is due/);

  await page.getByRole('switch', {name: 'Billing'}).click();
  await expect(guide.getPanel()).toContainText(/Step 5 of 6.*Set some money aside/);
});

test('completes the set-aside step with a confirmed automatic transfer', async ({
  app,
  guide,
  seedAccount,
}) => {
  const account = await seedAccount('empty', BILLING_ON);
  await seedIncome(account, 500_000);
  await seedTransferSettings(account);
  await app.signIn(account);
  await guide.open();
  await guide.skipSteps(4);
  await guide.openTaxesTab();
  await app.pressButton('Automatic');
  await app.pressButton('Transfer now');
  await app.pressButton('Prepare transfer');

  await app.pressButton('I have sent it');
  await app.pressButton('Yes, it is sent');

  await guide.expectPosition(6, 6);
});

test('keeps progress made offline across a restart', async ({page, app, guide, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.goOffline();
  await guide.open();
  await guide.skipSteps(2);
  await expect(app.getButton('Guide, resume at step 3 of 5')).toBeVisible();

  await page.reload();
  await guide.open();

  await guide.expectPosition(3, 5);
});

test('asks before the way back discards typing', async ({app, t, guide, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await guide.open();
  await guide.openForm();
  await app.fillField('Amount', '480');
  await guide.skipSteps(1);

  await guide.returnToStep();
  await app.pressButton(t('common.discard.cancel'));

  await expect(app.getField('Amount')).toHaveValue('480');
});
