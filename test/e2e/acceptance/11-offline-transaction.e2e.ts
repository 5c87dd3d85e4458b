import {expect, test} from '../support/fixtures';
import {getRow} from '../support/transactionSteps';

test('acceptance 11: a transaction added offline survives a restart and reaches the server', async ({
  page,
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  const {listRecords} = account.getCollection('transactions');
  const row = getRow(app, 'Nordlicht GmbH');
  await app.signIn(account);
  await app.goOffline();

  await app.openTab('Transactions');
  await app.pressButton('Add transaction');
  await app.fillField('Amount', '1.234,56');
  await app.fillField('From', 'Nordlicht GmbH');
  await app.pressButton('Save');
  await expect(row).toContainText('Waiting for connection');

  await page.reload();
  await app.openTab('Transactions');
  await expect(row).toContainText('Waiting for connection');
  expect(await listRecords()).toEqual([]);

  await app.goOnline();
  await expect
    .poll(listRecords)
    .toMatchObject([{counterparty: 'Nordlicht GmbH', amountCents: 1234_56}]);
  await expect(row).not.toContainText('Waiting for connection');
});
