import type {Page} from '@playwright/test';
import {expect, test} from '../../test/e2e/support/fixtures';
import {buildCsv, openImport, pickFiles} from '../../test/e2e/support/importSteps';
import {seedTaxProfile} from '../../test/e2e/support/taxRecords';
import {buildFatturaPaXml, buildZip} from '../../test/factories/importFiles';
import {buildCustomDeadline} from '../../test/factories/tax';
import {captureScreen} from './captureScreen';

const TODAY = '2026-10-15';

const STATEMENT = buildCsv(
  '14/10/2026;Trenitalia;-63,80',
  '13/10/2026;Bonifico da Officine Esempio;4.500,00',
  '09/10/2026;Giroconto;-1.000,00',
  '06/10/2026;Rimborso Amazon;39,90',
  '02/10/2026;Esselunga;-84,12',
  '28/09/2026;Adobe;-61,99',
  '21/09/2026;Nordlicht GmbH;1.200,00',
  '16/09/2026;Delega F24;-320,00',
  '12/09/2026;Esselunga;-41,30',
  '30/06/2026;Delega F24;-1.480,00',
  '15/06/2026;Hotel Boston;-210,00 USD',
  '31/06/2026;Coworking Navigli;-250,00',
  ';Saldo finale;2.188,69',
);

function buildInvoice(number: number, date: string, customerName: string, taxable: string) {
  return buildFatturaPaXml({number: `${number}/2026`, date, customerName, taxable, vat: '0.00'});
}

const INVOICES = buildZip({
  '1.xml': buildInvoice(1, '2026-07-01', 'Studio Aurora S.r.l.', '12000.00'),
  '2.xml': buildInvoice(2, '2026-08-03', 'Officine Esempio S.r.l.', '3000.00'),
  '3.xml': buildInvoice(3, '2026-09-01', 'Officine Esempio S.r.l.', '1500.00'),
  '4.xml': buildInvoice(4, '2026-09-10', 'Nordlicht GmbH', '2400.00'),
  '5.xml': buildInvoice(5, '2026-10-05', 'Libreria del Corso', '800.00'),
  '6.xml': '<FatturaElettronica><FatturaElettronicaHeader>',
});

function pressRow(page: Page, name: string) {
  return page.getByRole('button', {name}).last().click();
}

/** Delays the calls of a function until the returned function runs. */
async function delayCalls(page: Page, functionName: string) {
  let releaseCalls = () => {};
  const released = new Promise<void>(resolve => (releaseCalls = resolve));
  await page.route(`**/${functionName}`, route => released.then(() => route.fallback()));
  return releaseCalls;
}

test('start and history', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today: TODAY});
  await openImport(app, t, account);
  await captureScreen(page, 'imports-start');
  await pressRow(page, t('imports.sources.invoices.title'));
  await captureScreen(page, 'imports-source');
  await app.pressButton(t('common.close'));

  await app.goOffline();
  await captureScreen(page, 'imports-offline');
  const longName = 'Lista_movimenti_conto_corrente_business_gennaio_settembre_2026.xlsx';
  await account.saveRecords('imports', [
    {
      id: 'a',
      status: 'committed',
      createdAt: '2026-10-01T09:00:00.000Z',
      fileNames: [longName],
      fileCount: 3,
      transactionCount: 412,
      invoiceCount: 14,
    },
    {
      id: 'b',
      status: 'committing',
      createdAt: '2026-09-01T09:00:00.000Z',
      fileNames: ['fatture.zip'],
      fileCount: 1,
    },
    {
      id: 'c',
      status: 'reverted',
      createdAt: '2026-08-01T09:00:00.000Z',
      fileNames: ['revolut.csv'],
      fileCount: 1,
      transactionCount: 38,
    },
  ]);
  await app.goOnline();
  await expect(app.getText('revolut.csv')).toBeAttached();
  await captureScreen(page, 'imports-history', {isFullHeight: true});
  await app.pressButton(t('imports.history.undoLabel', {name: 'fatture.zip'}));
  await captureScreen(page, 'imports-undo');
  await account.getCollection('imports').reference.doc('b').delete();
  await app.pressButton(t('imports.history.undoAction'));
  await expect(page.getByRole('alert')).toBeVisible();
  await pickFiles(app, t, {'large.csv': Buffer.alloc(11 * 1024 * 1024)});
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'imports-refusals');
});

test('questions', async ({page, app, t, seedAccount}) => {
  await openImport(app, t, await seedAccount('empty', {today: TODAY}));
  await page.route('**/parseImport', route => route.abort('internetdisconnected'), {times: 1});
  await pickFiles(app, t, {
    'export.csv':
      'Giorno;Cosa;Euro;Canale\n03/04/2026;Studio Aurora;1.250;Bonifico istantaneo\n05/06/2026;Affitto;-1.100;Addebito diretto',
    'empty.csv': '',
  });
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen(page, 'imports-error');
  const releaseCalls = await delayCalls(page, 'parseImport');
  await app.pressButton(t('common.retry'));
  await captureScreen(page, 'imports-reading');
  releaseCalls();

  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'imports-columns', {isFullHeight: true});
  await pressRow(page, `${t('imports.columns.roles.date')}: `);
  await captureScreen(page, 'imports-column-choice');
  await page.getByRole('radio', {name: 'Giorno'}).click();
  await pressRow(page, t('imports.columns.roles.amount'));
  await page.getByRole('radio', {name: 'Euro'}).click();
  await app.pressButton(t('common.continue'));

  for (const topic of ['dateOrder', 'decimalSeparator'] as const) {
    const group = page.getByRole('radiogroup', {name: t(`imports.question.${topic}.title`)});
    await group.getByRole('radio').first().click();
    await captureScreen(page, `imports-${topic}`);
    await app.pressButton(t('common.continue'));
  }
  await expect(app.getButton(t('imports.review.action', {count: 2}))).toBeVisible();
  await app.pressButton(t('common.close'));
  await captureScreen(page, 'imports-discard');
  await app.pressButton(t('common.discard.confirm'));

  await pickFiles(app, t, {'wise.csv': buildCsv('15/06/2026;Hotel Boston;-210,00 USD')});
  await expect(app.getButton(t('imports.otherFiles'))).toBeVisible();
  await captureScreen(page, 'imports-empty');
});

test('review', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today: TODAY});
  await openImport(app, t, account);
  await account.saveRecords('deadlines', [buildCustomDeadline('2026-09-16', 320_00)]);
  await pickFiles(app, t, {'movimenti.csv': STATEMENT, 'fatture.zip': INVOICES});
  await pressRow(page, 'Libreria del Corso');
  await captureScreen(page, 'imports-paid-date');
  await app.pressButton(t('imports.paidDate.options.unpaid'));
  await pressRow(page, 'Studio Aurora');
  await app.pressButton(t('imports.paidDate.options.otherDate'));
  await page.getByLabel('Date picker').fill('2026-08-10');
  await app.pressButton(t('common.done'));
  await captureScreen(page, 'imports-paid-dates', {isFullHeight: true});
  await app.pressButton(t('imports.paidDate.action'));
  await captureScreen(page, 'imports-review');

  await pressRow(page, t('imports.review.failedFiles', {count: 1}));
  await captureScreen(page, 'imports-omissions', {isFullHeight: true});
  await app.pressButton(t('common.back'));
  await page.getByRole('tab', {name: t('imports.review.filters.suggested')}).click();
  await captureScreen(page, 'imports-suggestions', {isFullHeight: true});
  await pressRow(page, 'Bonifico da Officine');
  await captureScreen(page, 'imports-item');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('imports.review.search'));
  await page.getByRole('searchbox').fill('esselunga');
  await captureScreen(page, 'imports-no-results');
  await page.getByRole('tab', {name: t('imports.review.filters.all')}).click();
  await pressRow(page, 'Esselunga');
  await app.pressButton(t('imports.item.selectSimilar'));
  await captureScreen(page, 'imports-selection');
  await app.pressButton(t('imports.item.category'));
  await captureScreen(page, 'imports-category');
  await app.pressButton(t('transactions.categories.nonDeductible'));
  await expect(app.getText(t('transactions.categories.nonDeductible'))).toHaveCount(2);
  await app.pressButton(t('common.back'));

  const confirmLabel = t('imports.review.action', {count: 13});
  await app.goOffline();
  await app.pressButton(confirmLabel);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'imports-save-failed');
  await app.goOnline();
  const releaseCalls = await delayCalls(page, 'commitImport');
  await app.pressButton(confirmLabel);
  await captureScreen(page, 'imports-saving');
  releaseCalls();
  await expect(app.getText(t('imports.success.title'))).toBeVisible();
  await captureScreen(page, 'imports-success', {isFullHeight: true});
});

test('ordinario', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today: TODAY});
  await openImport(app, t, account);
  const openingFigures = {cutoffDate: '2026-10-01', currentYear: {revenueCents: 30_000_00}};
  await seedTaxProfile(account, {regime: 'ordinario', openingFigures});
  await pickFiles(app, t, {
    'movimenti.csv': buildCsv(
      '13/10/2026;Bonifico da Consorzio Interprovinciale per la Valorizzazione del Territorio;1.234.567,89',
      '21/09/2026;Studio Aurora;1.020,00',
    ),
  });
  await expect(app.getButton(t('imports.rates.action'))).toBeVisible();
  await captureScreen(page, 'imports-rates-missing', {isFullHeight: true});
  await app.pressButton(t('imports.rates.action'));
  await captureScreen(page, 'imports-rates');
  await app.pressButton(t('imports.rates.apply', {count: 2}));
  await pressRow(page, 'Consorzio');
  await captureScreen(page, 'imports-item-rates', {isFullHeight: true});
  await app.pressButton(t('common.close'));
  await app.pressButton(t('imports.review.select'));
  await app.pressButton(t('imports.review.selectAll'));
  await app.pressButton(t('common.edit'));
  await captureScreen(page, 'imports-bulk-edit');
});
