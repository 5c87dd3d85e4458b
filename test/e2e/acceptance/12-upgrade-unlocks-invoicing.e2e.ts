import {expect, test} from '../support/fixtures';
import {expectInvoiceStatus, fillNewInvoice, sendFirstInvoice} from '../support/invoiceSteps';

test('acceptance 12: a Free user upgrades, and e-invoicing becomes available', async ({
  app,
  t,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Invoices');
  await app.pressButton('See Premium');
  await expect(app.getText('You are on the Free plan')).toBeVisible();

  await app.pressButton('Upgrade to Premium');
  await expect(app.getText(/^Renews on/)).toBeVisible();

  await fillNewInvoice(app, t);
  await sendFirstInvoice(app, t);
  await expectInvoiceStatus(app, t, 'delivered');
});
