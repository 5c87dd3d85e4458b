import type {SeededAccount} from '../../dev/seed/createAccount';
import {buildFatturaPaXml, buildZip} from '../factories/importFiles';
import {expect, test} from './support/fixtures';
import {buildCsv, openImport, pickFiles} from './support/importSteps';
import {seedIncome} from './support/taxRecords';

/** €10,000 of income costs €390 of imposta sostitutiva and €2,033 of INPS. */
const STATEMENT = buildCsv(
  '20/04/2026;Bonifico da Studio Aurora;10.000,00',
  '21/04/2026;Giroconto;500,00',
  '22/04/2026;Regalo della nonna;200,00',
);

let account: SeededAccount;

test.beforeEach(async ({app, t, seedAccount}) => {
  account = await seedAccount('empty', {today: '2026-10-15'});
  await openImport(app, t, account);
});

test('raises the target by the rows of a statement that the user keeps', async ({page, app, t}) => {
  await pickFiles(app, t, {'conto.csv': STATEMENT});
  await app.pressButton('Select');
  await page.getByRole('checkbox', {name: /^Regalo della nonna/}).click();
  await app.pressButton('Exclude');
  await expect(app.getText('+€2,423.00 from this import')).toBeVisible();

  await app.pressButton('Import 1 item');
  await app.pressButton('See your set-aside');

  await expect(app.getTabBar()).toBeVisible();
  await expect(app.getText('€2,423.00').first()).toBeVisible();
});

test('excludes a payment that another device has just recorded', async ({app, t}) => {
  await seedIncome(account, 10_000_00, {date: '2026-04-19'});

  await pickFiles(app, t, {'conto.csv': STATEMENT});

  await expect(app.getText('Excluded · already there')).toBeVisible();
});

test('undoes an import', async ({app, t}) => {
  await pickFiles(app, t, {'conto.csv': STATEMENT});
  await app.pressButton('Import 2 items');
  await app.pressButton('Import more');

  await app.pressButton('Undo conto.csv');
  await app.pressButton('Undo import');
  await expect(app.getText(/^Undone$/)).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getButton(t('home.empty.import'))).toBeVisible();
});

test('adds no income when a later statement pays two imported invoices at once', async ({
  app,
  t,
}) => {
  await pickFiles(app, t, {
    'fatture.zip': buildZip({
      '7.xml': buildFatturaPaXml({number: '7/2026', taxable: '6000.00', vat: '0.00'}),
      '8.xml': buildFatturaPaXml({number: '8/2026', taxable: '4000.00', vat: '0.00'}),
    }),
  });
  await app.pressButton('Confirm dates');
  await app.pressButton('Import 2 items');
  await app.pressButton('Import more');

  await pickFiles(app, t, {'conto.csv': buildCsv('20/04/2026;Da Officine Esempio;10.000,00')});
  await expect(app.getText('Pays 2 invoices')).toBeVisible();
  await app.pressButton('Import 1 item');
  await app.pressButton('See your set-aside');

  await expect(app.getTabBar()).toBeVisible();
  await expect(app.getText('€2,423.00').first()).toBeVisible();
});
