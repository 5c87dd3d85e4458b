import {seedIssuer} from '../../../dev/seed/invoiceRecords';
import {expect, test} from '../support/fixtures';
import {expectInvoiceStatus, fillNewInvoice, sendInvoice} from '../support/invoiceSteps';

test('acceptance 8: a rejected invoice shows the reason and is editable as a draft', async ({
  page,
  app,
  t,
  seedAccount,
}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  await seedIssuer(account);
  await app.signIn(account);
  await fillNewInvoice(app, t, {sdiCode: 'REJECT1'});

  await sendInvoice(app, t);

  await expectInvoiceStatus(app, t, 'rejected');
  await expect(app.getText('Codice destinatario non valido (00311).')).toBeVisible();

  await app.pressButton('Edit draft');
  await app.fillField('Codice destinatario', 'ABC1234');
  await sendInvoice(app, t);

  await expectInvoiceStatus(app, t, 'delivered');
  await expect(page.getByRole('heading', {name: /^Invoice 1\//})).toBeVisible();
});
