import type {Page} from '@playwright/test';
import {revokeAccess} from '../../functions/src/auth/revocation';
import {requestDeletion} from '../../functions/src/account/deletion/deletionHandlers';
import {INVOICE_XML, storeDocuments} from '../server/storeDocuments';
import {expect, test} from './support/fixtures';
import {readDownloadedZip} from './support/readDownloadedZip';

async function hasStoredText(page: Page, text: string): Promise<boolean> {
  return JSON.stringify(await page.context().storageState({indexedDB: true})).includes(text);
}

test('deletion after the required export removes the data from the phone', async ({
  app,
  page,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  await storeDocuments(account.dependencies, account.userId);
  await app.signIn(account);
  await app.openTab('Account', 'settings');
  await app.pressButton(/^Delete account/);

  await app.pressButton('Export your data first');
  const entries = await readDownloadedZip(page, () => app.pressButton('Create export'));
  expect(entries['fatture/xml/IT12345670017_00001.xml']).toBe(INVOICE_XML);
  await app.pressButton('Done');
  await app.pressButton('Delete my account');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete my account'}).click();

  await expect(app.getField('Password')).toBeVisible();
  await expect.poll(() => hasStoredText(page, account.userId)).toBe(false);
});

test('a user signs in and cancels a pending deletion', async ({app, seedAccount}) => {
  const account = await seedAccount('empty');
  await requestDeletion(account.dependencies, account.userId);
  await app.openSignIn();
  await app.submitPassword(account);

  await app.pressButton('Keep my account');

  await expect(app.getTabBar()).toBeVisible();
});

test('a second phone removes its data after the account is deleted', async ({
  app,
  page,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  const {dependencies, userId} = account;
  await app.signIn(account);
  expect(await hasStoredText(page, userId)).toBe(true);

  await revokeAccess(dependencies, userId);
  await dependencies.auth.deleteUser(userId);
  await page.reload();

  await expect.poll(() => hasStoredText(page, userId)).toBe(false);
});
