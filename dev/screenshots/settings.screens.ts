import {expect, test} from '../../test/e2e/support/fixtures';
import {getLocalUrl} from '../config';
import {seedIssuer} from '../seed/invoiceRecords';
import {captureScreen} from './captureScreen';

test('settings', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'settings');
  await captureScreen(page, 'settings', {isFullHeight: true});

  await page.getByRole('button', {name: t('settings.language')}).click();
  await captureScreen(page, 'settings-language');
  await app.pressButton(t('common.close'));

  await page.getByRole('button', {name: t('settings.links.Glossary.title')}).click();
  await captureScreen(page, 'settings-glossary');
  await page.getByRole('button', {name: /^Acconto/}).click();
  await captureScreen(page, 'settings-gloss');
});

test('refused setting', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty');
  await seedIssuer(account);
  await app.signIn(account);
  await app.openTab('Account', 'settings');
  await app.refuseWrites();
  await page.getByRole('button', {name: t('settings.links.Issuer.title')}).click();
  await app.pressButton(t('common.save'));
  await expect(app.getButton(t('common.discardChange'))).toBeVisible();
  await captureScreen(page, 'settings-refused');
});

test('refused language', async ({page, app, t, appLocale, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Account', 'settings');
  await app.refuseWrites();
  await page.getByRole('button', {name: t('settings.language')}).click();
  await page.getByRole('radio', {name: appLocale === 'en' ? 'Italiano' : 'English'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-language-refused', {isFullHeight: true});
});

test('first load', async ({page, app, t, seedAccount}) => {
  await page.route(`${getLocalUrl('firestore')}/**`, () => {});
  await app.openSignIn();
  await app.submitPassword(await seedAccount('empty'));
  await expect(page.getByRole('progressbar', {name: t('common.loading')})).toBeVisible();
  await captureScreen(page, 'startup-loading');

  await app.goOffline();
  await captureScreen(page, 'startup-offline');
});
