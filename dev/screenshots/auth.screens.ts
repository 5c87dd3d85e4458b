import {expect, test} from '../../test/e2e/support/fixtures';
import {waitForCode} from '../../test/e2e/support/waitForMail';
import {createEmailAddress} from '../seed/createAccount';
import {captureScreen} from './captureScreen';

test('intro', async ({page, app, t}) => {
  await app.open();
  for (const slideId of ['overview', 'setAside', 'invoicing'] as const) {
    await expect(page.getByRole('heading', {name: t(`intro.${slideId}.title`)})).toBeVisible();
    await captureScreen(page, `intro-${slideId}`);
    await app.pressButton(t('common.continue'));
  }
});

test('sign-in', async ({page, app, t}) => {
  await app.openSignIn();
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('tab', {name: t('auth.signUp.tab')}).click();
  await app.fillField(t('auth.email'), 'name@');
  await app.pressButton(t('auth.signUp.action'));
  await captureScreen(page, 'auth-sign-up-errors');

  await app.fillField(t('auth.email'), createEmailAddress());
  await app.pressButton(t('auth.useCode'));
  await captureScreen(page, 'auth-request-code');

  await app.pressButton(t('auth.code.send'));
  await app.fillField(t('auth.code.label'), '12');
  await app.pressButton(t('auth.signIn.action'));
  await captureScreen(page, 'auth-enter-code');
});

test('password reset', async ({page, app, t, admin}) => {
  const email = createEmailAddress();
  await admin.auth.createUser({email, emailVerified: false});
  await app.openSignIn();
  await app.pressButton(t('auth.forgotPassword'));
  await app.fillField(t('auth.email'), email);
  await captureScreen(page, 'auth-reset');

  await app.pressButton(t('auth.code.send'));
  await app.fillField(t('auth.code.label'), await waitForCode(email));
  await app.pressButton(t('auth.code.passwordReset.action'));
  await expect(app.getText(t('auth.newPassword.claimedTitle'))).toBeVisible();
  await captureScreen(page, 'auth-new-password');
});
