import {test} from '../../test/e2e/support/fixtures';
import {seedIncome, seedTaxProfile} from '../../test/e2e/support/taxRecords';
import {captureScreen} from './captureScreen';

const today = '2026-10-15';

test.beforeEach(({app}) => app.setDeviceDate(today));

test('forfettario', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('forfettario', {today}));
  await app.openTab('Taxes');
  await captureScreen(page, 'setAside');
  await captureScreen(page, 'setAside-full', {isFullHeight: true});

  await page.getByRole('button', {name: `${t('breakdown.labels.monthlySaving')}: `}).click();
  await captureScreen(page, 'breakdown-monthly-saving');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('setAside.limits.explain'));
  await captureScreen(page, 'setAside-limits');
  await app.pressButton(t('common.close'));

  await page.getByRole('button', {name: t('setAside.whatIf.subtitle', {year: 2026})}).click();
  await captureScreen(page, 'setAside-what-if', {isFullHeight: true});
  await app.fillField(t('setAside.whatIf.amount', {year: 2026}), '1234567,89');
  await captureScreen(page, 'setAside-what-if-large', {isFullHeight: true});
  await app.fillField(t('setAside.whatIf.amount', {year: 2026}), '1,2,3');
  await captureScreen(page, 'setAside-what-if-error');
});

test('transfers', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today});
  await seedTaxProfile(account, {startDate: '2026-06-01'});
  await seedIncome(account, 18_000_00);
  await account.saveRecords('transactions', [
    {
      id: 'software',
      type: 'expense',
      category: 'software',
      date: today,
      amountCents: 600_00,
      isForeignService: true,
    },
  ]);
  const automatic = {kind: 'transfer', source: 'auto', date: '2026-10-12'} as const;
  await account.saveRecords('setAsides', [
    {id: 'opening', kind: 'opening', date: '2026-06-01', amountCents: 1500_00},
    {
      id: 'withdrawal',
      kind: 'withdrawal',
      date: '2026-09-03',
      amountCents: 200_00,
      note: 'Anticipo per la riparazione del portatile, da rimettere entro fine mese',
    },
    {...automatic, id: 'pending', status: 'pending', amountCents: 436_00},
    {...automatic, id: 'failed', status: 'failed', amountCents: 120_00},
  ]);
  await app.signIn(account);
  await app.openTab('Taxes');
  await app.pressButton(t('setAside.logTransfer'));
  await captureScreen(page, 'setAside-form');
  await page.getByRole('tab', {name: t('setAside.form.kinds.withdrawal')}).click();
  await app.fillField(t('setAside.form.amount'), '5000');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'setAside-form-error');

  await app.goOffline();
  await page.getByRole('tab', {name: t('setAside.form.kinds.transfer')}).click();
  await app.fillField(t('setAside.form.amount'), '300');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'setAside-offline', {isFullHeight: true});
  await app.pressButton(t('setAside.history.showAll'));
  await captureScreen(page, 'setAside-history');
  await page.getByRole('button', {name: t('setAside.history.kinds.withdrawal')}).click();
  await captureScreen(page, 'setAside-form-edit');
});

test('ordinario', async ({page, app, seedAccount}) => {
  await app.signIn(await seedAccount('ordinario', {today}));
  await app.openTab('Taxes');
  await captureScreen(page, 'setAside-ordinario', {isFullHeight: true});
});

test('a VAT credit from before setup', async ({page, app, seedAccount}) => {
  const account = await seedAccount('empty', {today});
  const currentYear = {revenueCents: 30_000_00, unpaidVatCents: 2_000_00, vatCreditCents: 500_00};
  await seedTaxProfile(account, {
    regime: 'ordinario',
    openingFigures: {cutoffDate: today, currentYear},
  });
  await app.signIn(account);
  await app.openTab('Taxes');
  await app.pressButton(/1[.,]515/);
  await app.pressButton(/1[.,]500/);
  await captureScreen(page, 'breakdown-vat-credit');
});

test('artigiano', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('artigiano', {today}));
  await app.openTab('Taxes');
  await captureScreen(page, 'setAside-artigiano', {isFullHeight: true});
  await page.getByRole('button', {name: t('setAside.whatIf.subtitle', {year: 2026})}).click();
  await captureScreen(page, 'setAside-what-if-artigiano', {isFullHeight: true});
});
