import type {Page} from '@playwright/test';
import {NOTIFICATION_TAP_EVENT, STORAGE_KEYS} from '../../../dev/preview/device/storageKeys';
import type {SeededAccount} from '../../../dev/seed/createAccount';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {Reminder, ReminderData} from '../../../src/services/device/Notifications';
import type {AppDriver} from './AppDriver';

export function saveIncome(account: SeededAccount, date: IsoDate, amountCents: number) {
  return account.saveRecords('transactions', [
    {id: `income-${date}`, type: 'income', category: 'services', date, amountCents},
  ]);
}

export async function openCalendar(app: AppDriver, account: SeededAccount, deviceDate: IsoDate) {
  await app.setDeviceDate(deviceDate);
  await app.signIn(account);
  await app.openTab('Taxes', 'calendar');
}

export async function enableReminders(app: AppDriver) {
  await app.pressButton(/^Reminders/);
  await app.pressButton('Turn on reminders');
  await app.pressButton('Close');
}

export async function readNextReminder(page: Page): Promise<Reminder | undefined> {
  const json = await page.evaluate(key => localStorage.getItem(key), STORAGE_KEYS.reminders);
  return JSON.parse(json ?? '[]')[0];
}

export async function tapReminder(page: Page, data: ReminderData) {
  await page.evaluate(({type, detail}) => window.dispatchEvent(new CustomEvent(type, {detail})), {
    type: NOTIFICATION_TAP_EVENT,
    detail: data,
  });
}
