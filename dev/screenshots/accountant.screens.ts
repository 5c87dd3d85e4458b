import {buildRequest, buildSentRequest, buildTaxPractice} from '../../test/factories/accountant';
import {buildInvoice} from '../../test/factories/invoices';
import {buildExpense} from '../../test/factories/tax';
import {expect, test} from '../../test/e2e/support/fixtures';
import {chooseFile, PDF_FILE} from '../../test/e2e/support/transactionSteps';
import {STORED_DOCUMENT_IDS, storeDocuments} from '../../test/server/storeDocuments';
import {captureScreen} from './captureScreen';

const TODAY = '2026-10-16';
const LONG_NAME = 'Società Cooperativa Agricola Produttori Riuniti della Val di Non e Val di Sole';

test.beforeEach(({app}) => app.setDeviceDate(TODAY));

test('a first request', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium', today: TODAY});
  await storeDocuments(account.dependencies, account.userId);
  await account.saveRecords('invoices', [buildInvoice({id: 'draft', date: '2026-09-28'})]);
  await account.saveRecords('transactions', [
    buildExpense('2026-07-03', 123_456_789, {counterparty: LONG_NAME}),
    buildExpense('2026-09-01', 25_000, {counterparty: 'Coworking Navigli'}),
  ]);
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
  await captureScreen(page, 'accountant-empty');

  await app.pressButton(t('accountant.newRequest'));
  await captureScreen(page, 'accountant-form', {isFullHeight: true});
  await page.getByRole('radio', {name: t('accountant.form.custom')}).click();
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'accountant-form-errors');
  await app.fillField(t('accountant.form.title'), 'Documenti del terzo trimestre');
  await app.fillField(t('accountant.form.recipient'), 'studio@example.com');
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'accountant-request', {isFullHeight: true});

  await app.pressButton(t('accountant.missing.expenseWithoutReceipt', {count: 2}));
  await captureScreen(page, 'accountant-missing-receipts');
  await app.pressButton(t('common.back'));
  await page.getByRole('button', {name: t('accountant.kinds.transaction.name')}).click();
  await page.getByRole('checkbox', {name: 'Coworking'}).click();
  await captureScreen(page, 'accountant-documents');
  await app.pressButton(t('common.done'));

  await app.goOffline();
  await app.pressButton(t('accountant.request.send'));
  await captureScreen(page, 'accountant-request-waiting');
  await app.goOnline();
  await expect(app.getText(t('accountant.states.unopened'))).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'accountant-request-sent');
  await app.pressButton(t('accountant.link.copy'));
  await expect(app.getText(t('common.copied', {name: t('accountant.link.name')}))).toBeVisible();
  await app.pressButton(t('accountant.link.revoke'));
  await captureScreen(page, 'accountant-revoke');
  await app.goOffline();
  await app.pressButton(t('accountant.link.revoke'));
  await captureScreen(page, 'accountant-revoke-waiting');
  await app.goOnline();
  await expect(app.getText(t('accountant.states.revoked'))).toBeVisible({timeout: 60_000});
  await app.pressButton(t('accountant.request.actions'));
  await captureScreen(page, 'accountant-menu');
  await page.getByRole('button', {name: t('accountant.request.close')}).click();
  await app.pressButton(t('accountant.link.renew'));
  await captureScreen(page, 'accountant-renew');
  await app.pressButton(t('accountant.request.send'));
  await expect(app.getText(t('accountant.states.unopened'))).toBeVisible();
  await app.pressButton(t('accountant.request.actions'));
  await page.getByRole('button', {name: t('accountant.request.delete')}).click();
  await captureScreen(page, 'accountant-deleted');
});

test('requests and a tax practice', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium', today: TODAY});
  await account.saveRecords('transactions', [
    buildExpense('2026-08-03', 1200, {attachmentKey: 'never-uploaded-jpg'}),
    buildExpense('2026-08-04', 900),
  ]);
  await account.saveRecords('taxPractice', [buildTaxPractice()]);
  await account.saveRecords('accountantRequests', [
    buildRequest({id: 'open', title: LONG_NAME, periodFrom: '2025-01-01', periodTo: '2025-12-31'}),
    buildSentRequest({id: 'opened', shareOpenedAt: '2026-10-15T14:20:00.000Z'}),
    buildSentRequest({
      id: 'expired',
      title: 'Ricevute di luglio',
      documentIds: STORED_DOCUMENT_IDS,
      shareSentAt: '2026-10-01T10:00:00.000Z',
      shareExpiresAt: '2026-10-15T10:00:00.000Z',
    }),
    buildRequest({id: 'closed', title: 'Fatture estere', closedAt: '2026-10-15T10:00:00.000Z'}),
  ]);
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
  await captureScreen(page, 'accountant-list', {isFullHeight: true});

  await app.pressButton(/^Studio Esempio/);
  await captureScreen(page, 'accountant-practice', {isFullHeight: true});
  await app.pressButton(t('common.back'));
  await app.pressButton(t('accountant.practice.send'));
  await expect(app.getButton(t('common.retry'))).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'accountant-refused');

  await app.pressButton(/^Società/);
  await app.pressButton(t('accountant.request.send'));
  await captureScreen(page, 'accountant-request-empty');
  await app.pressButton(t('common.back'));
  await app.getButton(/^Società/).hover();
  await page.mouse.wheel(0, 400);
  await app.pressButton(/^Ricevute di luglio/);
  await captureScreen(page, 'accountant-request-expired');
});

test('refused tax practice', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium', today: TODAY});
  await account.saveRecords('taxPractice', [buildTaxPractice()]);
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
  await app.refuseWrites();
  await app.pressButton(/^Studio Esempio/);
  await app.pressButton(t('accountant.practice.disable'));
  await expect(app.getButton(t('common.discardChange'))).toBeVisible();
  await captureScreen(page, 'accountant-practice-refused');
});

test('locked', async ({page, app, seedAccount}) => {
  const account = await seedAccount('empty', {today: TODAY});
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
  await captureScreen(page, 'accountant-locked');

  await account.saveRecords('accountantRequests', [buildSentRequest()]);
  await account.saveRecords('taxPractice', [buildTaxPractice()]);
  await page.reload();
  await app.openTab('Taxes', 'accountant');
  await expect(app.getButton(/^Terzo trimestre/)).toBeVisible();
  await captureScreen(page, 'accountant-lapsed');
});

test('attaching the last missing receipt', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium', today: TODAY});
  await account.saveRecords('accountantRequests', [buildRequest()]);
  await account.saveRecords('transactions', [
    buildExpense('2026-09-01', 25_000, {counterparty: 'Coworking Navigli'}),
  ]);
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
  await app.pressButton(/^Terzo trimestre/);
  await app.pressButton(t('accountant.missing.expenseWithoutReceipt', {count: 1}));
  await app.pressButton(/^Coworking/);
  await app.pressButton(t('receipts.attachment.attach'));
  await chooseFile(app, t('receipts.attachment.choosePdf'), PDF_FILE);
  await app.pressButton(t('common.save'));
  await expect(app.getText(t('accountant.missingReceipts.doneTitle'))).toBeVisible();
  await captureScreen(page, 'accountant-missing-receipts-empty');
});
