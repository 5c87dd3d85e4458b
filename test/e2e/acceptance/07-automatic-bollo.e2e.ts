import {expect, test} from '../support/fixtures';
import {expectInvoiceStatus, fillNewInvoice, sendFirstInvoice} from '../support/invoiceSteps';

test('acceptance 7: a forfettario invoice of €100 gets the €2 bollo automatically', async ({
  app,
  t,
  seedAccount,
}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  await app.signIn(account);

  await fillNewInvoice(app, t, {price: '100'});

  await expect(app.getText(/^Bollo€2\.00$/)).toBeVisible();
  await expect(app.getText(/^Total€102\.00$/)).toBeVisible();

  await sendFirstInvoice(app, t);

  await expectInvoiceStatus(app, t, 'delivered');
  expect(await account.getCollection('invoices').listRecords()).toMatchObject([
    {totals: {hasBollo: true, rechargedBolloCents: 200, totalCents: 10_200}},
  ]);
});
