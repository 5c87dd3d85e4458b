import {createEmailAddress, type SeededAccount} from '../../dev/seed/createAccount';
import {buildRequest} from '../factories/accountant';
import {INVOICE_XML, RECEIPT_CONTENT, storeDocuments} from '../server/storeDocuments';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {readDownloadedZip} from './support/readDownloadedZip';
import {listMail, waitForMail} from './support/waitForMail';
import {waitForShareUrl} from './support/waitForShareUrl';

async function openAccountantTab(app: AppDriver, account: SeededAccount) {
  await storeDocuments(account.dependencies, account.userId);
  await app.setDeviceDate('2026-10-15');
  await app.signIn(account);
  await app.openTab('Taxes', 'accountant');
}

async function enablePractice(app: AppDriver, practiceEmail: string) {
  await app.pressButton(/^My tax practice handles it/);
  await app.fillField('Name of the practice', 'Studio Esempio');
  await app.fillField('E-mail of the practice', practiceEmail);
  await app.pressButton('Switch on');
}

test('an accountant opens the mailed link without a session and downloads the ZIP', async ({
  app,
  browser,
  seedAccount,
}) => {
  const recipientEmail = createEmailAddress();
  await openAccountantTab(app, await seedAccount('empty', {plan: 'premium'}));

  await app.pressButton('New request');
  await app.fillField('Title', 'Terzo trimestre');
  await app.fillField('Accountant’s e-mail', recipientEmail);
  await app.pressButton('Continue');
  await app.pressButton('Send link');
  await expect(app.getText('Not opened yet')).toBeVisible();

  const accountantPage = await browser.newPage();
  await accountantPage.goto(await waitForShareUrl(recipientEmail));
  const entries = await readDownloadedZip(accountantPage, () =>
    accountantPage.getByRole('link', {name: 'Scarica tutto'}).click(),
  );
  await accountantPage.close();

  expect(entries).toEqual({
    'riepilogo.pdf': expect.stringMatching(/^%PDF/),
    'fatture.csv': expect.stringContaining(
      '10/09/2026;Fattura;n. 1/2026;Officina Blu S.r.l.;IT76543210017;1002,00;',
    ),
    'fatture/pdf/2026-09-10-n-1-2026-Officina-Blu-S-r-l.pdf': expect.stringMatching(/^%PDF/),
    'fatture/xml/IT12345670017_00001.xml': INVOICE_XML,
    'ricevute/2026-08-28-Caffe-Centrale.jpg': RECEIPT_CONTENT,
    'movimenti.csv': expect.stringContaining(
      '28/08/2026;Uscita;Caffè Centrale;Spese generali;42,50;',
    ),
    'versamenti-f24.csv': expect.stringContaining(';1790;2026;585,00;'),
  });
});

test('a revoked link shows the expired page', async ({app, page, seedAccount}) => {
  const recipientEmail = createEmailAddress();
  const account = await seedAccount('empty', {plan: 'premium'});
  await account.saveRecords('accountantRequests', [buildRequest({recipientEmail})]);
  await openAccountantTab(app, account);
  await app.pressButton(/^Terzo trimestre/);
  await app.pressButton('Send link');

  await app.pressButton('Revoke link');
  await page.getByRole('dialog').getByRole('button', {name: 'Revoke link'}).click();
  await expect(app.getText('Link revoked')).toBeVisible();
  await page.goto(await waitForShareUrl(recipientEmail));

  await expect(page.getByRole('heading')).toHaveText('Questo link è scaduto');
});

test('a send that is cancelled offline mails nothing', async ({app, seedAccount}) => {
  const recipientEmail = createEmailAddress();
  const account = await seedAccount('empty', {plan: 'premium'});
  await account.saveRecords('accountantRequests', [buildRequest({recipientEmail})]);
  await openAccountantTab(app, account);
  await app.pressButton(/^Terzo trimestre/);
  await app.goOffline();
  await app.pressButton('Send link');

  await app.pressButton('Cancel send');
  await app.getButton('Send link').waitFor();
  await app.goOnline();

  // Calls go out in order, so a mail from the cancelled send would precede this one.
  await app.pressButton('Send link');
  await app.getText('Not opened yet').waitFor();
  expect(await listMail(recipientEmail)).toHaveLength(1);
});

test('a quarter’s package that is sent offline reaches the practice after reconnecting', async ({
  app,
  seedAccount,
}) => {
  const practiceEmail = createEmailAddress();
  await openAccountantTab(app, await seedAccount('empty', {plan: 'premium'}));
  await app.goOffline();
  await enablePractice(app, practiceEmail);

  await app.pressButton('Send');
  await expect(app.getText('Waiting for connection')).toBeVisible();
  expect(await listMail(practiceEmail)).toEqual([]);
  await app.goOnline();

  expect((await waitForMail(practiceEmail)).subject).toBe('Documenti di Mario Rossi: Q3 2026');
});

test('a refused change to the tax practice can be discarded', async ({app, seedAccount}) => {
  await openAccountantTab(app, await seedAccount('empty', {plan: 'premium'}));
  await app.refuseWrites();
  await enablePractice(app, createEmailAddress());

  await app.pressButton('Discard change');

  await expect(app.getButton(/^My tax practice handles it/)).toBeVisible();
});
