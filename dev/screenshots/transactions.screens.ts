import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {buildInvoice} from '../../test/factories/invoices';
import {expect, test} from '../../test/e2e/support/fixtures';
import {chooseFile, getRow, PDF_FILE, swipeRow} from '../../test/e2e/support/transactionSteps';
import {seedReceipts} from '../seed/receipts';
import {captureScreen} from './captureScreen';

const TODAY = '2026-09-28';
const LONG_NAME =
  'Consorzio Nazionale Cooperative di Produzione e Lavoro dell’Alto Adriatico S.c.p.a.';
const FULL_HEIGHT = {isFullHeight: true};

test.beforeEach(({app}) => app.setDeviceDate(TODAY));

test('list', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('forfettario', {today: TODAY});
  await seedReceipts(account);
  await app.signIn(account);
  await app.openTab('Transactions');
  await captureScreen(page, 'transactions-list');

  await swipeRow(getRow(app, 'Trattoria del Ponte').first());
  await captureScreen(page, 'transactions-swipe');

  await page.getByRole('button', {name: t('transactions.list.chooseMonth')}).click();
  await captureScreen(page, 'transactions-months');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('transactions.list.search'));
  await captureScreen(page, 'transactions-search-blank');
  await page.getByRole('searchbox').fill('nord');
  await captureScreen(page, 'transactions-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'transactions-search-empty');
});

test('empty, offline and refused', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('empty', {today: TODAY}));
  await app.openTab('Transactions');
  await captureScreen(page, 'transactions-empty');

  await app.goOffline();
  await app.pressButton(t('transactions.add'));
  await app.fillField(t('transactions.form.amount'), '1.234.567,89');
  await app.fillField(t('transactions.form.incoming.counterparty'), LONG_NAME);
  await captureScreen(page, 'transactions-form-large', FULL_HEIGHT);
  await app.pressButton(t('common.save'));
  await expect(app.getText(t('common.waitingForConnection'))).toBeVisible();
  await captureScreen(page, 'transactions-waiting');

  await app.refuseWrites();
  await app.goOnline();
  await expect(app.getButton(t('common.discardChange'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'transactions-refused');

  await page.getByRole('tab', {name: t('transactions.list.filters.expense')}).click();
  await captureScreen(page, 'transactions-empty-month');
});

test('forfettario form', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today: TODAY});
  const profile = await account.getCollection('taxProfile').getRecord(SINGLETON_ID);
  const openingFigures = {cutoffDate: '2026-09-01', currentYear: {revenueCents: 18_000_00}};
  await account.saveRecords('taxProfile', [{...profile, openingFigures}]);
  await app.signIn(account);
  await app.openTab('Transactions');
  await app.pressButton(t('transactions.add'));
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'transactions-form-error');
  await app.fillField(t('transactions.form.amount'), '1500');
  await app.fillField(t('transactions.form.incoming.counterparty'), 'Nordlicht GmbH');
  await captureScreen(page, 'transactions-form-income');
  await app.pickDate(t('transactions.form.incoming.date'), '2026-08-10');
  await captureScreen(page, 'transactions-form-before-setup', FULL_HEIGHT);

  await page.getByRole('tab', {name: t('transactions.types.expense'), exact: true}).click();
  await captureScreen(page, 'transactions-form-expense');
  await app.pressButton(t('transactions.form.moreOptions'));
  await page.getByRole('switch', {name: t('transactions.form.foreignService')}).click();
  await app.pressButton(t('transactions.form.addNote'));
  await app.pressButton(t('receipts.attachment.attach'));
  await captureScreen(page, 'transactions-form-attach');
  await chooseFile(app, t('receipts.attachment.choosePdf'), PDF_FILE);
  await captureScreen(page, 'transactions-form-expanded', FULL_HEIGHT);
});

test('ordinario form', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('ordinario', {today: TODAY});
  await account.saveRecords('invoices', [buildInvoice({id: 'paid-invoice', number: '14/2026'})]);
  await account
    .getCollection('transactions')
    .updateRecord('income-2026-09', {invoiceId: 'paid-invoice'});
  await app.signIn(account);
  await app.openTab('Transactions');
  await page.getByRole('tab', {name: t('transactions.list.filters.income')}).click();
  await app.getText(t('transactions.invoiceNumber', {number: '14/2026'})).click();
  await captureScreen(page, 'transactions-form-invoice', FULL_HEIGHT);
  await app.pressButton(t('common.close'));

  await app.pressButton(t('transactions.add'));
  await page.getByRole('tab', {name: t('transactions.types.expense'), exact: true}).click();
  await app.fillField(t('transactions.form.amount'), '1830');
  await page.getByRole('button', {name: `${t('transactions.form.category')}: `}).click();
  await captureScreen(page, 'transactions-form-categories');
  await page.getByRole('radio', {name: t('transactions.categories.equipment')}).click();
  await captureScreen(page, 'transactions-form-asset', FULL_HEIGHT);
});
