import {seedFiledReceipt} from '../../dev/seed/receipts';
import {expect, test} from './support/fixtures';
import {
  chooseFile,
  buildReceiptFile,
  getRow,
  listMediaKeys,
  swipeRow,
} from './support/transactionSteps';

test('after a save, the list shows the month and type of the transaction', async ({
  page,
  app,
  seedAccount,
}) => {
  const today = '2026-10-15';
  await app.setDeviceDate(today);
  await app.signIn(await seedAccount('empty', {today}));
  await app.openTab('Transactions');
  await page.getByRole('tab', {name: 'Income'}).click();

  await app.pressButton('Add transaction');
  await page.getByRole('tab', {name: 'Expense', exact: true}).click();
  await app.fillField('Amount', '12,50');
  await app.pickDate('Date paid', '2026-08-28');
  await app.pressButton('Save');

  await expect(app.getButton('August 2026, Choose month')).toBeVisible();
  await expect(getRow(app, 'General')).toContainText('−€12.50');
});

test('undoing a swipe deletion restores the transaction with its photo', async ({
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  const row = getRow(app, (await seedFiledReceipt(account)).counterparty);
  await app.signIn(account);
  await app.openTab('Transactions');

  await (await swipeRow(row)).click();
  await expect(row).toBeHidden();
  await app.pressButton('Undo');

  await row.click();
  await expect(app.getButton('Enlarge photo')).toBeVisible();
});

test('replacing an attachment leaves only the new file on the server', async ({
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  const expense = await seedFiledReceipt(account);
  await app.signIn(account);
  await app.openTab('Transactions');

  await getRow(app, expense.counterparty).click();
  await app.pressButton('Replace');
  await app.pressButton('Take a photo');
  await chooseFile(app, 'Choose from gallery', await buildReceiptFile(account.today));
  await app.pressButton('Save');

  await expect.poll(() => listMediaKeys(account)).not.toContain(expense.attachmentKey);
  const {attachmentKey} = await account.getCollection('transactions').getRecord(expense.id);
  expect(await listMediaKeys(account)).toEqual([attachmentKey]);
});

test('saving a transaction that another device has just deleted keeps its photo', async ({
  page,
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  const expense = await seedFiledReceipt(account);
  await app.signIn(account);
  await app.openTab('Transactions');
  await getRow(app, expense.counterparty).click();
  await account.saveRecords('transactions', [{...expense, deletedAt: new Date().toISOString()}]);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('No transactions yet')).toBeAttached();

  await app.pressButton('Save');

  await expect(getRow(app, expense.counterparty)).toHaveAccessibleName(/With attachment/);
});
