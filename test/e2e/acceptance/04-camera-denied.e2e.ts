import {STORAGE_KEYS} from '../../../dev/preview/device/storageKeys';
import {expect, test} from '../support/fixtures';

test('acceptance 4: a denied camera shows an explanation and a gallery option', async ({
  page,
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await page.evaluate(key => localStorage.setItem(key, 'denied'), STORAGE_KEYS.cameraPermission);

  await app.openTab('Transactions');
  await app.pressButton('Capture receipt');

  await expect(app.getText('Daparte uses the camera only to photograph receipts.')).toBeVisible();
  await expect(app.getButton('Choose from gallery')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});
