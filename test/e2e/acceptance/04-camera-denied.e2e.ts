import {expect, test} from '../support/fixtures';
import {setCameraPermission} from '../support/transactionSteps';

test('acceptance 4: a denied camera shows an explanation and a gallery option', async ({
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await setCameraPermission(app, 'denied');

  await app.openTab('Transactions');
  await app.pressButton('Capture receipt');

  await expect(app.getText('Daparte uses the camera only to photograph receipts.')).toBeVisible();
  await expect(app.getButton('Choose from gallery')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});
