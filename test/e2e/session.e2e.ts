import {expect, test} from './support/fixtures';
import {waitForCode} from './support/waitForMail';

test('shows the intro only once', async ({page, app}) => {
  await app.openSignIn();
  await app.getField('E-mail').click();

  await page.reload();

  await expect(app.getField('E-mail')).toBeVisible();
});

test('signs in with an e-mailed code', async ({app, seedAccount}) => {
  const {email} = await seedAccount('empty');
  await app.openSignIn();
  await app.fillField('E-mail', email);
  await app.pressButton('E-mail me a code');
  await app.pressButton('Send code');

  await app.fillField('Six-digit code', await waitForCode(email));
  await app.pressButton('Sign in');

  await expect(app.getTabBar()).toBeVisible();
});

test('signs in with a password that was reset by code', async ({app, seedAccount}) => {
  const {email} = await seedAccount('empty');
  await app.openSignIn();
  await app.fillField('E-mail', email);
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send code');
  await app.fillField('Six-digit code', await waitForCode(email));
  await app.pressButton('Continue');
  await app.fillField('Password', 'another-password');
  await app.pressButton('Save and sign in');
  await app.openTab('Account', 'settings');
  await app.pressButton('Sign out');

  await app.submitPassword({email}, 'another-password');

  await expect(app.getTabBar()).toBeVisible();
});

test('refuses a wrong password in Italian', async ({page, app, seedAccount}) => {
  await app.openSignIn();

  await app.submitPassword(await seedAccount('empty'), 'incorrect');

  await expect(page.getByRole('alert')).toHaveText(/^E-mail o password/);
});

test('opens a held session offline', async ({page, app, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.goOffline();

  await page.reload();

  await expect(app.getTabBar()).toBeVisible();
});

test('keeps the chosen language after a restart', async ({page, app, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'settings');
  await app.pressButton(/^Language/);
  await page.getByRole('radio', {name: 'Italiano'}).click();
  await page.getByRole('tab', {name: 'Impostazioni'}).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Movimenti'})).toBeVisible();
});

test('shows the next user nothing of the last', async ({page, app, seedAccount}) => {
  const firstAccount = await seedAccount('empty');
  await firstAccount.saveRecords('transactions', [
    {
      id: 'income',
      type: 'income',
      date: firstAccount.today,
      amountCents: 777_700,
      category: 'services',
    },
  ]);
  await app.signIn(firstAccount);
  await app.getText('€7,777.00').first().waitFor();
  await app.openTab('Account', 'settings');
  await app.pressButton('Sign out');

  await app.submitPassword(await seedAccount('empty'));

  await expect(app.getTabBar()).toBeVisible();
  await expect(page.getByText('7,777')).toHaveCount(0);
});

test('restores the language when its refused change is discarded', async ({app, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'settings');
  await app.refuseWrites();
  await app.pressButton(/^Language/);
  await app.page.getByRole('radio', {name: 'Italiano'}).click();

  await app.pressButton('Scarta la modifica');

  await expect(app.getButton(/^Language/)).toBeVisible();
});
