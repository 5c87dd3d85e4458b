import type {Page} from '@playwright/test';
import {openCalendar, saveIncome, tapReminder} from '../../test/e2e/support/calendarSteps';
import {test} from '../../test/e2e/support/fixtures';
import {STORAGE_KEYS} from '../preview/device/storageKeys';
import {captureScreen} from './captureScreen';

const FULL_HEIGHT = {isFullHeight: true};

function pressRow(page: Page, title: string) {
  return page.getByRole('button').filter({hasText: title}).first().click();
}

test('calendar and payment', async ({page, app, t, seedAccount}) => {
  await openCalendar(app, await seedAccount('forfettario', {today: '2026-10-15'}), '2026-10-15');
  await captureScreen(page, 'calendar-month', FULL_HEIGHT);
  await app.pressButton(t('calendar.showList'));
  await captureScreen(page, 'calendar-list', FULL_HEIGHT);

  await pressRow(page, t('calendar.topics.secondAcconto'));
  await captureScreen(page, 'calendar-deadline', FULL_HEIGHT);
  await pressRow(page, t('calendar.reminders.title'));
  await captureScreen(page, 'calendar-reminders-off');
  await app.pressButton(t('calendar.reminders.turnOn'));
  await captureScreen(page, 'calendar-reminders-on');
  await app.pressButton(t('common.close'));
  await app.pressButton(/: 1791/);
  await captureScreen(page, 'calendar-copied');
  await page.getByRole('button', {name: t('calendar.f24.total')}).click();
  await captureScreen(page, 'calendar-breakdown');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('calendar.payment.title'));
  await captureScreen(page, 'calendar-payment', FULL_HEIGHT);
  await page.getByRole('textbox').first().fill('100');
  await app.pressButton(t('calendar.payment.save'));
  await captureScreen(page, 'calendar-payment-shortfall', FULL_HEIGHT);
  await page.getByRole('radio').first().click();
  await app.goOffline();
  await app.pressButton(t('calendar.payment.save'));
  await captureScreen(page, 'calendar-paid-offline');
  await app.pressButton(t('calendar.undo.action'));
  await captureScreen(page, 'calendar-undo');
});

test('overdue and previsionale', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {today: '2025-05-10'});
  await saveIncome(account, '2025-05-10', 40_000_00);
  await saveIncome(account, '2026-03-10', 15_000_00);
  await account.saveRecords('transactions', [
    {
      id: 'software',
      type: 'expense',
      category: 'software',
      date: '2026-08-03',
      amountCents: 600_00,
      isForeignService: true,
    },
  ]);
  await openCalendar(app, account, '2026-10-15');
  await app.pressButton(t('calendar.showList'));
  await captureScreen(page, 'calendar-list-overdue', FULL_HEIGHT);
  await pressRow(page, t('calendar.topics.saldoAndAcconto'));
  await captureScreen(page, 'calendar-ravvedimento', FULL_HEIGHT);
  await app.pressButton(t('calendar.payment.title'));
  await captureScreen(page, 'calendar-payment-overdue', FULL_HEIGHT);
  await app.pressButton(t('calendar.payment.save'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('calendar.showMonth'));
  await captureScreen(page, 'calendar-month-previsionale', FULL_HEIGHT);
  await app.pressButton(t('calendar.previsionale.open'));
  await captureScreen(page, 'calendar-previsionale', FULL_HEIGHT);
  await app.pressButton(t('common.back'));
  await pressRow(page, t('calendar.topics.reverseChargeVat'));
  await captureScreen(page, 'calendar-reverse-charge', FULL_HEIGHT);
});

test('credits and instalments', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('ordinario', {today: '2026-06-10'});
  await account.saveRecords('taxPractice', [
    {
      id: 'main',
      name: 'Studio Bianchi',
      email: 'studio@example.com',
      isEnabled: true,
      enabledDate: '2026-06-10',
    },
  ]);
  await openCalendar(app, account, '2026-06-10');
  await app.pressButton(t('calendar.showList'));
  await captureScreen(page, 'calendar-list-ordinario');
  await tapReminder(page, {entryId: '2026-07-20'});
  await pressRow(page, t('calendar.override.use'));
  await page.getByRole('textbox').first().fill('x');
  await page
    .getByRole('radio', {name: t('calendar.override.credit')})
    .first()
    .click();
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'calendar-override', FULL_HEIGHT);
  await page.getByRole('textbox').first().fill('1250');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'calendar-credit', FULL_HEIGHT);

  await pressRow(page, t('calendar.instalments.split'));
  await captureScreen(page, 'calendar-instalments', FULL_HEIGHT);
  await page.getByRole('radio', {name: '1'}).click();
  await captureScreen(page, 'calendar-instalments-single');
  await page.getByRole('radio', {name: '4'}).click();
  await app.pressButton(t('calendar.instalments.save', {count: 4}));
  await app.getButton(t('calendar.payment.title')).waitFor();
  await tapReminder(page, {entryId: '2026-08-20'});
  await captureScreen(page, 'calendar-instalment', FULL_HEIGHT);
});

test('empty and own deadlines', async ({page, app, t, seedAccount}) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'denied'),
    STORAGE_KEYS.notificationPermission,
  );
  await openCalendar(app, await seedAccount('empty', {today: '2026-10-15'}), '2026-10-15');
  await captureScreen(page, 'calendar-empty', FULL_HEIGHT);
  await pressRow(page, t('calendar.topics.incomeTaxReturn'));
  await captureScreen(page, 'calendar-filing');
  await pressRow(page, t('calendar.reminders.title'));
  await captureScreen(page, 'calendar-reminders-blocked');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await app.goOffline();
  await pressRow(page, t('calendar.custom.add'));
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'calendar-custom-errors');
  await app.fillField(
    t('calendar.custom.name'),
    'Assicurazione professionale e tutela legale dello studio associato',
  );
  await app.pickDate(t('calendar.custom.date'), '2026-10-28');
  await app.fillField(t('calendar.custom.amount'), '1234567,89');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'calendar-custom');
  await app.pressButton(t('common.back'));
  await app.pressButton(/ 20 /);
  await captureScreen(page, 'calendar-day-offline', FULL_HEIGHT);
  await tapReminder(page, {entryId: 'deleted'});
  await captureScreen(page, 'calendar-missing');
});
