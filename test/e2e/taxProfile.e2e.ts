import {createEmailAddress, TEST_PASSWORD} from '../../dev/seed/createAccount';
import {expect, test} from './support/fixtures';
import {chooseOption, enterTranslatorProfile} from './support/taxProfileSteps';

const TODAY = '2026-10-15';

test.beforeEach(({app}) => app.setDeviceDate(TODAY));

test('leads a new user from first open to a correct target', async ({page, app}) => {
  await app.openSignIn();
  await page.getByRole('tab', {name: 'Sign up'}).click();
  await app.fillField('E-mail', createEmailAddress());
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Create account');

  await enterTranslatorProfile(app, '2026-03-02');
  await app.fillField('Income collected in 2026', '10.000');
  await app.pressButton('Continue');
  await app.pressButton('Go to Home');

  // 78% of €10,000 is €7,800: €390 of tax at 5%, and €2,033 of INPS at 26.07%.
  await expect(app.getText(/^€2,423(\.00)? to go$/)).toBeVisible();
});

test('gives a setup in October a correct target and nothing overdue', async ({
  app,
  seedAccount,
}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterTranslatorProfile(app, '2025-01-01');

  await app.fillField('Income collected in 2025', '30000');
  await app.pressButton('Continue');
  await app.fillField('Income collected in 2026', '36000');
  await app.fillField('Already set aside', '4200');
  await app.pressButton('Continue');
  await app.page.getByRole('checkbox', {name: '€10,295.15', checked: true}).waitFor();
  await app.pressButton('Continue');
  await app.pressButton('Go to Home');

  // November's €3,025.15, plus a saldo of €2,440 INPS less €193 tax, less €4,200 set aside.
  await expect(app.getText(/^€1,072(\.15)? to go$/)).toBeVisible();
  await expect(app.getText(/overdue/i)).toHaveCount(0);
});

test('keeps the answers of an unfinished setup across a restart', async ({app, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterTranslatorProfile(app, '2025-01-01');

  await app.open();

  await expect(app.getField('Partita IVA')).toHaveValue('12345678903');
});

test('advances one step on a double tap', async ({app, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterTranslatorProfile(app, '2025-01-01');

  await app.getButton('Continue').dblclick();

  await expect(app.getText('2026 so far')).toBeVisible();
});

test('opens the import from the last step, above Home', async ({app, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterTranslatorProfile(app, TODAY);
  await app.fillField('Already set aside', '0');
  await app.pressButton('Continue');

  await app.pressButton('Import statements or invoices');
  await app.page
    .getByRole('heading', {name: /^Import/})
    .first()
    .waitFor();
  await app.pressButton(/^(Back|Close)$/);

  await expect(app.getTabBar()).toBeVisible();
});

test('shows both periods after a change of fund from next year', async ({app, seedAccount}) => {
  await app.signIn(await seedAccount('empty', {today: TODAY}));
  await app.openTab('Account', 'settings');
  await app.pressButton(/^Tax profile/);
  await app.pressButton(/^Pension fund/);

  await chooseOption(app, '2027');
  await chooseOption(app, 'Artigiani');
  await app.pressButton('Continue');
  await app.pressButton('Save changes');

  await expect(app.getButton(/^Pension fund/)).toContainText(
    '2026: Gestione separataFrom 2027: Artigiani',
  );
});

test('signs out from the first step of setup', async ({app, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));

  await app.pressButton('Account');
  await app.pressButton(/^Sign out/);

  await expect(app.getField('E-mail')).toBeVisible();
});

test('removes the answers of an unfinished setup on sign-out', async ({app, seedAccount}) => {
  const account = await seedAccount('withoutProfile');
  await app.openSignIn();
  await app.submitPassword(account);
  await app.fillField('Partita IVA', '12345678903');

  await app.pressButton('Account');
  await app.pressButton(/^Sign out/);
  await app.submitPassword(account);

  await expect(app.getField('Partita IVA')).toHaveValue('');
});
