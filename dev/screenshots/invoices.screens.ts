import type {Page} from '@playwright/test';
import {addDays} from '../../domain/dates/isoDate';
import {expect, test} from '../../test/e2e/support/fixtures';
import {
  chooseInvoiceAction,
  expectInvoiceStatus,
  fillIssuer,
  fillNewInvoice,
  pressRow,
} from '../../test/e2e/support/invoiceSteps';
import {seedIncome} from '../../test/e2e/support/taxRecords';
import {SAMPLE_CLIENTS} from '../seed/invoiceParties';
import {buildFeeLine, seedDraft, seedIssuer, seedSentInvoice} from '../seed/invoiceRecords';
import {seedInvoices} from '../seed/invoices';
import {captureScreen} from './captureScreen';

const FULL_HEIGHT = {isFullHeight: true};
const LONG_NAME = 'Consorzio Nazionale Cooperative di Produzione e Lavoro dell’Alto Adriatico';

async function capturePreview(page: Page, name: string) {
  await page.frameLocator('iframe').getByRole('table').waitFor();
  await captureScreen(page, name);
}

test('free plan', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('empty'));
  await app.openTab('Invoices', 'clients');
  await captureScreen(page, 'clients-empty');
  await app.openTab('Invoices', 'invoices');
  await captureScreen(page, 'invoices-locked');

  await fillNewInvoice(app, t);
  await app.pressButton(t('invoices.editor.send'));
  await capturePreview(page, 'invoices-preview-locked');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.close'));
  await captureScreen(page, 'invoices-list-free');
});

test('first invoice', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('empty', {plan: 'premium'}));
  await app.openTab('Invoices');
  await captureScreen(page, 'invoices-empty');

  await app.pressButton(t('invoices.list.add'));
  await app.pressButton(t('invoices.editor.send'));
  await captureScreen(page, 'invoices-editor-errors', FULL_HEIGHT);
  await app.pressButton(t('common.close'));

  await fillNewInvoice(app, t, {sdiCode: 'DELAYED', price: '2500'});
  await app.pressButton(t('invoices.editor.send'));
  await fillIssuer(app, t);
  await captureScreen(page, 'invoices-issuer', FULL_HEIGHT);
  await app.pressButton(t('common.continue'));
  await expect(app.getButton(t('invoices.preview.send'))).toBeEnabled();
  await capturePreview(page, 'invoices-preview');
  await app.pressButton(t('invoices.preview.send'));
  await expectInvoiceStatus(app, t, 'submitted');
  await captureScreen(page, 'invoices-submitted');
  await expectInvoiceStatus(app, t, 'delivered');
  await captureScreen(page, 'invoices-delivered');
});

test('list, editor and clients', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('ordinario');
  await seedInvoices(account);
  await app.signIn(account);
  await app.openTab('Invoices');
  await captureScreen(page, 'invoices-list');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'invoices-no-match');

  await app.pressButton(t('invoices.list.add'));
  await app.pressButton(t('invoices.editor.pickClient'));
  await captureScreen(page, 'invoices-client-picker');
  await pressRow(app, 'Cantine del Sole');
  await app.fillField(t('invoices.editor.description'), 'Piano industriale');
  await app.fillField(t('invoices.editor.price'), '12500,50');
  await app.pressButton(t('invoices.editor.addDiscount'));
  await app.getField(t('invoices.editor.price')).last().fill('-500');
  await page.getByRole('switch', {name: /Ritenuta/}).check();
  await pressRow(app, `${t('invoices.editor.withholdingType')}: `);
  await captureScreen(page, 'invoices-withholding-types');
  await page
    .getByRole('dialog')
    .getByText(t('invoices.editor.withholdingTypes.commission.hint'))
    .click();
  await page.getByRole('radio', {name: /^30/}).click();
  await captureScreen(page, 'invoices-editor', FULL_HEIGHT);
  await app.pressButton(t('invoices.editor.saveDraft'));

  await app.openTab('Invoices', 'clients');
  await captureScreen(page, 'clients-list');
  await pressRow(app, 'Officina Blu');
  await app.pressButton(t('invoices.clients.delete'));
  await captureScreen(page, 'clients-blocked-delete', FULL_HEIGHT);
  await pressRow(app, `${t('invoices.fields.country')}: `);
  await page.getByRole('searchbox').fill('ger');
  await captureScreen(page, 'clients-country');
  await pressRow(app, 'German');
  await page.getByRole('tab', {name: t('invoices.clients.types.person')}).click();
  await captureScreen(page, 'clients-foreign-person');
});

test('outcomes', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  const {officina, nordlicht, aurora} = SAMPLE_CLIENTS;
  const outcomes = {
    rejected: {client: {...officina, sdiCode: 'REJECT1'}, hasRivalsa: true},
    undelivered: {client: {...officina, name: 'Vivai Lario', sdiCode: 'UNDELIV'}},
    failed: {client: {...officina, name: 'Forno Antico', sdiCode: 'FAILURE'}},
    abroad: {client: {...nordlicht, name: 'Südwind AG'}},
    'notice-overdue': {
      client: {...officina, name: 'Hotel Miramonti', sdiCode: 'PENDING'},
      date: addDays(account.today, -6),
    },
  };
  await seedIssuer(account);
  for (const content of Object.values(outcomes)) {
    await seedSentInvoice(account, content);
  }
  const imported = await seedSentInvoice(account, {client: nordlicht});
  await account.saveRecords('invoices', [{...imported, importId: 'import-1'}]);
  await seedDraft(account, {client: aurora, date: addDays(account.today, -10)});
  await app.signIn(account);
  await app.openTab('Invoices');

  for (const [state, {client}] of Object.entries({...outcomes, imported})) {
    await pressRow(app, client.name);
    await captureScreen(page, `invoices-${state}`, FULL_HEIGHT);
    await app.pressButton(t('common.back'));
  }

  await app.goOffline();
  await pressRow(app, 'Studio Aurora');
  await app.pressButton(t('invoices.preview.title'));
  await capturePreview(page, 'invoices-preview-offline');
  await app.pressButton(t('invoices.preview.send'));
  await captureScreen(page, 'invoices-waiting');
  await account.getCollection('account').updateRecord('main', {plan: 'free'});
  await app.goOnline();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'invoices-refused');
});

test('payments and credit notes', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  await seedIssuer(account);
  await seedSentInvoice(account, {
    client: {...SAMPLE_CLIENTS.officina, name: LONG_NAME},
    lines: [buildFeeLine('Progettazione e direzione dei lavori del nuovo polo', 123_456_589)],
    dueDate: addDays(account.today, 30),
  });
  await app.signIn(account);
  await app.openTab('Invoices');
  await captureScreen(page, 'invoices-list-large');
  await pressRow(app, 'Consorzio');

  await app.pressButton(t('invoices.payment.title'));
  await captureScreen(page, 'invoices-payment');
  await app.fillField(t('invoices.payment.amount'), '120000');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'invoices-part-paid', FULL_HEIGHT);

  await app.pressButton(t('invoices.detail.actions'));
  await captureScreen(page, 'invoices-menu');
  await app.pressButton(t('common.close'));
  await chooseInvoiceAction(app, t, t('invoices.credit.title'));
  await page.getByRole('radio', {name: t('invoices.credit.partial')}).click();
  await app.fillField(t('invoices.credit.amount'), '500');
  await captureScreen(page, 'invoices-credit');
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'invoices-credit-editor', FULL_HEIGHT);

  await app.pressButton(t('common.close'));
  await chooseInvoiceAction(app, t, t('invoices.detail.duplicate'));
  await captureScreen(page, 'invoices-editor-above-limit');
});

test('income that matches an unpaid invoice', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  await seedIssuer(account);
  await seedSentInvoice(account);
  await seedIncome(account, 2_502_00, {counterparty: 'Officina Blu'});
  await app.signIn(account);
  await app.pressButton(t('home.add.action'));
  await pressRow(app, t('home.add.incomeHint'));
  await app.fillField(t('transactions.form.amount'), '2502');
  await captureScreen(page, 'invoices-match-by-amount');
  await app.fillField(t('transactions.form.amount'), '2480');
  await app.fillField(t('transactions.form.incoming.counterparty'), 'Officina Blu');
  await captureScreen(page, 'invoices-match-by-client', FULL_HEIGHT);
  await app.pressButton(t('transactions.form.invoiceMatch.action'));
  await app.getButton(t('invoices.payment.incomeMatch.action')).waitFor();
  await captureScreen(page, 'invoices-payment-already-recorded', FULL_HEIGHT);
});
