import {expect, test} from '../../test/e2e/support/fixtures';
import {chooseFile, buildReceiptFile, getRow} from '../../test/e2e/support/transactionSteps';
import {STORAGE_KEYS} from '../preview/device/storageKeys';
import {RESTAURANT_RECEIPT} from '../receipts/sampleReceipts';
import {seedReceipt, seedReceipts} from '../seed/receipts';
import {captureScreen} from './captureScreen';

test('capture', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty');
  const photo = await buildReceiptFile(account.today);
  await app.signIn(account);
  await app.openTab('Transactions');
  await app.goOffline();
  await app.pressButton(t('receipts.capture.action'));
  await app.pressButton(t('receipts.capture.torchOn'));
  await captureScreen(page, 'receipts-camera');
  await chooseFile(app, t('receipts.capture.gallery'), {...photo, buffer: Buffer.from('text')});
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'receipts-camera-error');
  await chooseFile(app, t('receipts.capture.takePhoto'), photo);
  await captureScreen(page, 'receipts-check');
  await app.pressButton(t('receipts.capture.usePhoto'));
  await expect(app.getText(t('receipts.review.canLeave'))).toBeVisible();
  await captureScreen(page, 'receipts-review-waiting');

  await page.route(/parseReceipt/, () => {});
  await app.goOnline();
  await expect(app.getText(t('receipts.progress.parsing'))).toBeVisible();
  await captureScreen(page, 'receipts-review-parsing');
  await app.pressButton(t('common.close'));
  await captureScreen(page, 'receipts-list-parsing');

  for (const [key, value] of [
    [STORAGE_KEYS.cameraDevice, 'missing'],
    [STORAGE_KEYS.cameraPermission, 'denied'],
  ] as const) {
    await page.evaluate(item => localStorage.setItem(item.key, item.value), {key, value});
    await app.pressButton(t('receipts.capture.action'));
    await captureScreen(page, `receipts-camera-${value}`);
    await app.pressButton(t('common.close'));
  }
});

test('review', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty');
  const content = {...RESTAURANT_RECEIPT, date: account.today};
  await seedReceipts(account);
  await seedReceipt(account, 'duplicate', content);
  const {id, imageKey, capturedAt} = await seedReceipt(account, 'unreadable', content);
  await account.saveRecords('receipts', [{id, imageKey, capturedAt, status: 'failed'}]);
  await app.signIn(account);
  await app.openTab('Transactions');
  await captureScreen(page, 'receipts-list');
  const restaurantRows = getRow(app, 'Trattoria del Ponte');
  const photo = app.getButton(t('receipts.attachment.enlarge'));

  await getRow(app, 'Cartoleria Manzoni').click();
  await expect(photo).toBeVisible();
  await captureScreen(page, 'receipts-review');
  await photo.click();
  await captureScreen(page, 'receipts-photo');
  await app.pressButton(t('receipts.attachment.zoomIn'));
  await captureScreen(page, 'receipts-photo-zoomed');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('receipts.discard.action'));
  await captureScreen(page, 'receipts-discard');
  await app.pressButton(t('receipts.discard.confirm'));

  await restaurantRows.first().click();
  await expect(photo).toBeVisible();
  await captureScreen(page, 'receipts-review-duplicate');
  await app.pressButton(t('common.close'));

  await getRow(app, t('receipts.title')).click();
  await expect(photo).toBeVisible();
  await captureScreen(page, 'receipts-review-failed');
  await app.pressButton(t('common.close'));

  await app.goOffline();
  await restaurantRows.last().click();
  await captureScreen(page, 'receipts-attachment-offline', {isFullHeight: true});
  await app.goOnline();
  await app.pressButton(t('common.retry'));
  await expect(photo).toBeVisible();
  await captureScreen(page, 'receipts-attachment', {isFullHeight: true});
});

test('incomplete and refused', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty');
  const receipt = await seedReceipt(account, 'undated', {
    ...RESTAURANT_RECEIPT,
    date: account.today,
  });
  await account.saveRecords('receipts', [{...receipt, parsedDate: null}]);
  await app.signIn(account);
  await app.openTab('Transactions');
  await getRow(app, receipt.parsedSupplier).click();
  await expect(app.getButton(t('receipts.attachment.enlarge'))).toBeVisible();
  await captureScreen(page, 'receipts-review-missing-date');
  await app.pressButton(t('common.close'));

  await app.refuseWrites();
  await app.pressButton(t('receipts.capture.action'));
  await chooseFile(app, t('receipts.capture.gallery'), await buildReceiptFile(account.today));
  await expect(page.getByRole('alert')).toBeVisible();
  await app.pressButton(t('common.close'));
  await captureScreen(page, 'receipts-list-refused');
});
