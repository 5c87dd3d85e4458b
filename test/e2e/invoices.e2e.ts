import {seedDraft, seedIssuer, seedSentInvoice} from '../../dev/seed/invoiceRecords';
import type {SeededAccount} from '../../dev/seed/createAccount';
import {addDays} from '../../domain/dates/isoDate';
import {expect, test as base} from './support/fixtures';
import {
  chooseInvoiceAction,
  expectInvoiceStatus,
  fillClient,
  fillNewInvoice,
  pressRow,
  sendInvoice,
} from './support/invoiceSteps';

const test = base.extend<{account: SeededAccount}>({
  account: async ({seedAccount}, provide) => {
    const account = await seedAccount('empty', {plan: 'premium'});
    await seedIssuer(account);
    await provide(account);
  },
});

test('an invoice sent offline waits with a warning, and goes out on reconnection', async ({
  app,
  t,
  account,
}) => {
  await seedDraft(account, {date: addDays(account.today, -10)});
  await app.signIn(account);
  await app.openTab('Invoices');
  await app.goOffline();

  await pressRow(app, 'Officina Blu');
  await app.pressButton('Preview');
  await app.pressButton('Send to SdI');

  await expectInvoiceStatus(app, t, 'waiting');
  await expect(app.getText('12 days after its date')).toBeVisible();

  await app.goOnline();

  await expectInvoiceStatus(app, t, 'delivered');
});

test('a send that is cancelled offline leaves a draft on the server', async ({app, t, account}) => {
  await app.signIn(account);
  await fillNewInvoice(app, t);
  await app.goOffline();
  await sendInvoice(app, t);

  await app.pressButton('Cancel send');
  await expectInvoiceStatus(app, t, 'draft');
  await app.goOnline();

  await expect
    .poll(() => account.getCollection('invoices').listRecords())
    .toMatchObject([{status: 'draft', number: null}]);
});

test('two part payments settle an invoice as linked income', async ({app, t, account}) => {
  const invoice = await seedSentInvoice(account);
  await app.signIn(account);
  await app.openTab('Invoices');
  await pressRow(app, 'Officina Blu');

  await app.pressButton('Record payment');
  await app.fillField('Amount received', '1251');
  await app.pressButton('Save');
  await expectInvoiceStatus(app, t, 'partlyPaid');
  await app.pressButton('Record payment');
  await app.pressButton('Save');

  await expectInvoiceStatus(app, t, 'paid');
  const payment = {type: 'income', invoiceId: invoice.id, amountCents: 125_100};
  await expect
    .poll(() => account.getCollection('transactions').listRecords())
    .toMatchObject([payment, payment]);
});

test('income added from Home is recorded on the invoice that it pays', async ({app, account}) => {
  const invoice = await seedSentInvoice(account);
  await app.signIn(account);
  await app.pressButton('Add');
  await app.pressButton(/^Income A payment/);
  await app.fillField('Amount', '2502');

  await app.pressButton('Record it on the invoice');
  await expect(app.getField('Amount received')).toBeVisible();
  await app.pressButton('Save');

  await expect
    .poll(() => account.getCollection('transactions').listRecords())
    .toMatchObject([{invoiceId: invoice.id, amountCents: 250_200}]);
});

test('a partial credit note reduces the amount outstanding', async ({app, t, account}) => {
  await seedSentInvoice(account);
  await app.signIn(account);
  await app.openTab('Invoices');
  await pressRow(app, 'Officina Blu');

  await chooseInvoiceAction(app, t, 'Issue a credit note');
  await app.page.getByRole('radio', {name: 'Part of it'}).click();
  await app.fillField('Amount to credit', '500');
  await app.pressButton('Continue');
  await sendInvoice(app, t);
  await expectInvoiceStatus(app, t, 'delivered');
  await app.pressButton('Back');

  await expect(app.getText(/^€2,002\.00$/)).toBeVisible();
});

test('an issued invoice is shared as the XML file that SdI received', async ({
  page,
  app,
  t,
  account,
}) => {
  const invoice = await seedSentInvoice(account);
  await app.signIn(account);
  await app.openTab('Invoices');
  await pressRow(app, 'Officina Blu');
  const download = page.waitForEvent('download');

  await chooseInvoiceAction(app, t, 'Share XML');

  expect((await download).suggestedFilename()).toBe(invoice.fileName);
});

test('a client typed in an invoice cannot be deleted while the invoice exists', async ({
  page,
  app,
  t,
  account,
}) => {
  await app.signIn(account);
  await fillNewInvoice(app, t);
  await app.pressButton('Save draft');
  await app.openTab('Invoices', 'clients');
  await pressRow(app, 'Officina Blu');

  await app.pressButton('Delete client');

  await expect(page.getByRole('status')).toContainText(
    'Non puoi eliminare questo cliente perché ha fatture collegate (1).',
  );
});

test('a new client is stored with a normalized partita IVA', async ({app, t, account}) => {
  await app.signIn(account);
  await app.openTab('Invoices', 'clients');
  await app.pressButton('New client');
  await fillClient(app, t, {vatOrCf: 'it 765 4321 0017'});

  await app.pressButton('Save');

  await expect
    .poll(() => account.getCollection('clients').listRecords())
    .toMatchObject([{vatOrCf: '76543210017'}]);
});
