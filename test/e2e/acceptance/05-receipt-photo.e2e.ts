import {expect, test} from '../support/fixtures';
import {
  chooseFile,
  buildReceiptFile,
  getRow,
  listMediaKeys,
  RECOGNITION_TIMEOUT,
} from '../support/transactionSteps';

test('acceptance 5: a photographed receipt becomes an expense with its image', async ({
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty');
  await app.signIn(account);
  await app.openTab('Transactions');

  await app.pressButton('Capture receipt');
  await chooseFile(app, 'Take photo', await buildReceiptFile(account.today));
  await app.pressButton('Use photo');
  await expect(app.getField('Amount')).toHaveValue('28.50', RECOGNITION_TIMEOUT);
  await app.pressButton('File expense');

  await expect(getRow(app, 'Trattoria del Ponte')).toHaveAccessibleName(
    /Meals and hotels With attachment/,
  );
  const [attachmentKey] = await listMediaKeys(account);
  await expect
    .poll(account.getCollection('transactions').listRecords)
    .toMatchObject([{type: 'expense', date: account.today, amountCents: 28_50, attachmentKey}]);
});
