import {expect, test} from './support/fixtures';
import {
  chooseFile,
  buildReceiptFile,
  getRow,
  RECOGNITION_TIMEOUT,
  setCameraPermission,
} from './support/transactionSteps';

test('a receipt captured offline survives a restart and is then recognized', async ({
  page,
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  await app.signIn(account);
  await app.goOffline();
  await app.openTab('Transactions');
  await app.pressButton('Capture receipt');
  await chooseFile(app, 'Choose from gallery', await buildReceiptFile(account.today));
  await expect(app.getButton('Enlarge photo')).toBeVisible();

  await page.reload();
  await app.openTab('Transactions');
  await expect(getRow(app, 'Receipt')).toContainText('Waiting for connection');
  await app.goOnline();

  await expect(getRow(app, 'Trattoria del Ponte')).toContainText(
    'Ready to review',
    RECOGNITION_TIMEOUT,
  );
});

test('the camera opens when the user returns from granting access in the settings', async ({
  page,
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await setCameraPermission(app, 'denied');
  await app.openTab('Transactions');
  await app.pressButton('Capture receipt');
  await app.pressButton('Open settings');

  await setCameraPermission(app, 'granted');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(app.getButton('Take photo')).toBeVisible();
});
