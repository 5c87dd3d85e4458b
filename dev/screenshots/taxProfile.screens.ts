import type {TFunction} from 'i18next';
import type {AppDriver} from '../../test/e2e/support/AppDriver';
import {test} from '../../test/e2e/support/fixtures';
import {chooseOption} from '../../test/e2e/support/taxProfileSteps';
import {captureScreen} from './captureScreen';

const TODAY = '2026-10-15';

async function captureAndContinue(app: AppDriver, t: TFunction, name: string) {
  await captureScreen(app.page, name, {isFullHeight: true});
  await app.pressButton(t('common.continue'));
}

async function enterOrdinarioBusiness(app: AppDriver, t: TFunction) {
  await app.fillField(t('taxProfile.business.partitaIva'), '12345678903');
  await app.pickDate(t('taxProfile.business.startDate'), '2025-07-01');
  await chooseOption(app, t('taxProfile.regime.ordinario.name'));
  await app.pressButton(t('common.continue'));
  await app.page.getByRole('button', {name: t('taxProfile.activity.unlisted')}).click();
}

test.beforeEach(({app}) => app.setDeviceDate(TODAY));

test('setup of a forfettario', async ({page, app, t, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await app.pressButton(t('common.tabs.Account'));
  await captureScreen(page, 'setup-account');
  await app.pressButton(t('common.close'));
  await app.fillField(t('taxProfile.business.partitaIva'), '12345');
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'setup-business-errors');
  await app.fillField(t('taxProfile.business.partitaIva'), '12345678903');
  await app.pickDate(t('taxProfile.business.startDate'), '2023-04-03');
  await captureAndContinue(app, t, 'setup-business');

  await captureAndContinue(app, t, 'setup-activity-search');
  await captureScreen(page, 'setup-activity-error');
  await page.getByRole('searchbox').fill('avvocato');
  await captureScreen(page, 'setup-activity-no-match');
  await page.getByRole('searchbox').fill('621000');
  await captureScreen(page, 'setup-activity-code');
  await page.getByRole('searchbox').fill('86.99.09');
  await app.pressButton(t('taxProfile.activity.useCode', {code: '86.99.09'}));
  await captureScreen(page, 'setup-activity-ambiguous', {isFullHeight: true});
  await app.pressButton(t('taxProfile.activity.change'));
  await app.pressButton(/70\.20\.09/);
  await page.getByRole('button', {name: t('taxProfile.coefficient.label')}).click();
  await captureScreen(page, 'setup-coefficients');
  await chooseOption(app, '78%');
  await captureAndContinue(app, t, 'setup-activity');

  await chooseOption(app, t('taxProfile.startupRate.yes'));
  await captureAndContinue(app, t, 'setup-startup-rate');
  await captureAndContinue(app, t, 'setup-pension');
  await app.fillField(t('taxProfile.figures.revenue', {year: 2025}), '30000');
  await captureAndContinue(app, t, 'setup-prior-year');
  await captureScreen(page, 'setup-prior-payments', {isFullHeight: true});
  await app.pressButton(t('taxProfile.payments.confirm'));
  await captureAndContinue(app, t, 'setup-prior-payments-confirmed');
  await app.fillField(t('taxProfile.figures.revenue', {year: 2026}), '36000');
  await app.fillField(t('taxProfile.figures.balance'), '4200');
  await captureAndContinue(app, t, 'setup-current-year');
  await captureAndContinue(app, t, 'setup-past-deadline');
  await captureScreen(page, 'setup-result', {isFullHeight: true});
});

test('setup of an artigiano under ordinario', async ({page, app, t, seedAccount}) => {
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterOrdinarioBusiness(app, t);
  await captureAndContinue(app, t, 'setup-activity-unlisted');
  await captureAndContinue(app, t, 'setup-addizionali');
  await chooseOption(app, t('taxProfile.pension.funds.artigiano.label'));
  await captureAndContinue(app, t, 'setup-pension-artigiano');
  await app.fillField(t('taxProfile.figures.revenue', {year: 2025}), '1234567,89');
  await captureAndContinue(app, t, 'setup-prior-year-ordinario');
  await captureAndContinue(app, t, 'setup-current-year-ordinario');
  await page.getByRole('checkbox').nth(-2).click();
  await captureAndContinue(app, t, 'setup-past-deadlines');
  await captureScreen(page, 'setup-result-incomplete', {isFullHeight: true});
});

test('setup before last year’s VAT is due', async ({app, t, seedAccount}) => {
  await app.setDeviceDate('2026-01-15');
  await app.openSignIn();
  await app.submitPassword(await seedAccount('withoutProfile'));
  await enterOrdinarioBusiness(app, t);
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.continue'));
  await chooseOption(app, t('taxProfile.pension.funds.separata.label'));
  await app.pressButton(t('common.continue'));
  await captureAndContinue(app, t, 'setup-prior-year-january');
  await captureAndContinue(app, t, 'setup-current-year-january');
});

test('editing the tax profile', async ({page, app, t, seedAccount}) => {
  const pressRow = (name: string) => page.getByRole('button', {name}).click();
  await app.signIn(await seedAccount('artigiano', {today: TODAY}));
  await app.openTab('Account', 'settings');
  await pressRow(t('settings.links.TaxProfile.title'));
  await captureScreen(page, 'profile', {isFullHeight: true});

  await pressRow(t('taxProfile.summary.openingFigures'));
  await app.fillField(t('taxProfile.figures.tax', {year: 2025}), '12,345,6');
  await app.pressButton(t('common.continue'));
  await captureScreen(page, 'profile-opening-figures-error');
  await app.pressButton(t('common.close'));
  await captureScreen(page, 'profile-discard');
  await app.pressButton(t('common.discard.confirm'));

  await app.goOffline();
  await pressRow(t('taxProfile.regime.label'));
  await chooseOption(app, t('taxProfile.regime.ordinario.name'));
  await captureAndContinue(app, t, 'profile-regime');
  await captureAndContinue(app, t, 'profile-activity');
  await captureAndContinue(app, t, 'profile-addizionali');
  await captureScreen(page, 'profile-result', {isFullHeight: true});
  await app.pressButton(t('taxProfile.result.edit.save'));
  await captureScreen(page, 'profile-periods-waiting', {isFullHeight: true});
});
