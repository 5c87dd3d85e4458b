import type {Locator, Page} from '@playwright/test';
import {test} from '../../test/e2e/support/fixtures';
import {seedIncome, seedTaxProfile} from '../../test/e2e/support/taxRecords';
import {captureScreen} from './captureScreen';

const today = '2026-10-15';

test.beforeEach(({app}) => app.setDeviceDate(today));

function pressFigure(parent: Page | Locator, label: string) {
  return parent.getByRole('button', {name: new RegExp(`^${label}: `)}).click();
}

test('home and breakdown', async ({page, app, t, seedAccount}) => {
  await app.signIn(await seedAccount('forfettario', {today}));
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-full', {isFullHeight: true});

  await pressFigure(page, t('home.summary.taxAndInps'));
  await captureScreen(page, 'breakdown-forfettario', {isFullHeight: true});
  await pressFigure(page.getByRole('dialog'), t('breakdown.labels.coefficient'));
  await captureScreen(page, 'breakdown-rule');
  await app.pressButton(t('common.back'));
  await pressFigure(page.getByRole('dialog'), t('breakdown.labels.revenue'));
  await pressFigure(page.getByRole('dialog'), t('breakdown.labels.recordedRevenue'));
  await captureScreen(page, 'breakdown-transactions');
  await app.pressButton(t('common.back'));
  await captureScreen(page, 'breakdown-revenue');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('home.add.action'));
  await captureScreen(page, 'home-add');
  await app.pressButton(t('common.close'));
  await app.pressButton(`2026, ${t('home.chooseYear')}`);
  await page.getByRole('radio', {name: '2025'}).click();
  await captureScreen(page, 'home-past-year');
});

test('empty home', async ({page, app, seedAccount}) => {
  await app.signIn(await seedAccount('empty', {today}));
  await captureScreen(page, 'home-empty');
  await app.openTab('Taxes');
  await captureScreen(page, 'setAside-empty', {isFullHeight: true});
});

test('artigiano with prior-year tax only', async ({page, app, seedAccount}) => {
  const account = await seedAccount('empty', {today});
  await seedTaxProfile(account, {
    startDate: '2019-01-01',
    inpsFund: 'artcom',
    openingFigures: {cutoffDate: today, priorYear: {taxCents: 2400_00}, reviewedRowIds: []},
  });
  await app.signIn(account);
  await captureScreen(page, 'home-incomplete', {isFullHeight: true});
});

test('ordinario with blank VAT figures', async ({page, app, seedAccount}) => {
  const account = await seedAccount('empty', {today});
  await seedTaxProfile(account, {
    startDate: '2026-01-01',
    regime: 'ordinario',
    openingFigures: {cutoffDate: today, currentYear: {revenueCents: 30_000_00}},
  });
  await app.signIn(account);
  await captureScreen(page, 'home-missing-vat', {isFullHeight: true});
});

test('assumptions', async ({page, app, t, seedAccount}) => {
  const cutoffDate = '2027-01-08';
  const account = await seedAccount('empty', {today: cutoffDate});
  await seedTaxProfile(account, {
    startDate: '2019-01-01',
    openingFigures: {cutoffDate, priorYear: {revenueCents: 40_000_00}},
  });
  await app.setDeviceDate(cutoffDate);
  await app.signIn(account);
  await captureScreen(page, 'home-opening-figures', {isFullHeight: true});
  await page.getByRole('button', {name: t('home.notices.assumptions.title', {year: 2026})}).click();
  await captureScreen(page, 'home-assumptions');
});

test('large amounts above the exit limit', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today});
  await seedIncome(account, 1_234_567_89, {
    counterparty: 'Consorzio Nazionale per la Valorizzazione delle Eccellenze Artigiane S.c.a.r.l.',
  });
  await account.saveRecords('setAsides', [
    {id: 'opening', kind: 'opening', date: today, amountCents: 234_567_89},
  ]);
  await app.signIn(account);
  await captureScreen(page, 'home-large', {isFullHeight: true});
  await app.openTab('Taxes');
  await captureScreen(page, 'setAside-large', {isFullHeight: true});
  await pressFigure(page, t('breakdown.labels.taxAndInps'));
  await captureScreen(page, 'breakdown-irpef', {isFullHeight: true});
  await pressFigure(page.getByRole('dialog'), t('breakdown.labels.revenue'));
  await pressFigure(page.getByRole('dialog'), t('breakdown.labels.recordedRevenue'));
  await captureScreen(page, 'breakdown-large');
});
