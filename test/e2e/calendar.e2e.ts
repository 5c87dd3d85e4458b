import {
  enableReminders,
  openCalendar,
  readNextReminder,
  saveIncome,
  tapReminder,
} from './support/calendarSteps';
import {expect, test} from './support/fixtures';

/** Saldi of €1,560 (tax) and €8,134 (INPS), and acconti of €780 and €3,253.54. */
const SALDO_ROW = /^21 Jul Saldo and acconto/i;

test.beforeEach(async ({app, seedAccount}) => {
  const account = await seedAccount('empty', {today: '2024-05-10'});
  await saveIncome(account, '2024-05-10', 40_000_00);
  await account.saveRecords('setAsides', [
    {id: 'transfer', kind: 'transfer', date: '2025-01-10', amountCents: 15_000_00},
  ]);
  await openCalendar(app, account, '2025-06-10');
});

test('copies an F24 amount as an Italian bank form takes it', async ({page, app}) => {
  await app.pressButton(SALDO_ROW);
  await app.pressButton('Copy A debito: 3253,54');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('3253,54');
});

test('records a partial payment and undoes it', async ({page, app}) => {
  await app.pressButton(SALDO_ROW);
  await app.pressButton('Mark as paid');
  await app.fillField('INPS, saldo 2024', '8000');
  await page.getByRole('radio', {name: 'No, I will pay the rest'}).click();
  await app.pressButton('Save payment');
  await expect(app.getText('You paid €13,593.54')).toBeVisible();
  await expect(app.getButton('F24 total: €134.00')).toBeVisible();

  await app.pressButton('Undo payment');
  await expect(app.getText('€13,593.54 returns to your set-aside')).toBeVisible();
  await app.pressButton('Undo payment');

  await expect(app.getButton('F24 total: €13,727.54')).toBeVisible();
  await expect(app.getText(/^Covered by your set-aside/)).toBeVisible();
});

test('splits an accountant’s amounts into instalments', async ({page, app}) => {
  await app.pressButton(SALDO_ROW);
  await app.pressButton(/^Use my accountant’s amounts/);
  await app.fillField('INPS, first acconto 2025', '3.526,00');
  await app.pressButton('Save');
  await expect(app.getButton('F24 total: €14,000.00')).toBeVisible();

  await app.pressButton(/^Pay in instalments/);
  await page.getByRole('radio', {name: '2'}).click();
  await app.pressButton('Pay in 2 instalments');

  await expect(page.getByRole('heading', {name: 'Instalment 1 of 2'})).toBeVisible();
  await expect(app.getButton('F24 total: €7,000.00')).toBeVisible();
});

test('adds, edits and deletes a deadline of the user’s own', async ({app}) => {
  await app.pressButton('Tuesday 15 July');
  await app.pressButton('Add');
  await app.fillField('Name', 'Insurance');
  await app.pressButton('Save');
  await app.pressButton('Edit deadline');
  await app.fillField('Amount (optional)', '240');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.pressButton(/Insurance In 35 days €240.00/);
  await app.pressButton('Delete deadline');

  await expect(app.getText('Nothing due')).toBeVisible();
});

test('reminds of a deadline until it is paid', async ({page, app}) => {
  await enableReminders(app);
  await expect
    .poll(() => readNextReminder(page))
    .toMatchObject({
      epochMs: Date.parse('2025-06-21T09:00:00+02:00'),
      title: 'Saldo and acconto: due in 30 days',
      body: '€13,727.54 to pay by Monday 21 July.',
    });

  await tapReminder(page, (await readNextReminder(page))!.data);
  await app.pressButton('Mark as paid');
  await app.pressButton('Save payment');

  await expect.poll(() => readNextReminder(page)).toMatchObject({data: {entryId: '2025-10-31'}});
});

test('rewrites the reminders when the language changes', async ({page, app}) => {
  await enableReminders(app);
  await app.openTab('Account', 'settings');
  await app.pressButton(/^Language/);
  await page.getByRole('radio', {name: 'Italiano'}).click();

  await expect
    .poll(() => readNextReminder(page))
    .toMatchObject({title: 'Saldo e acconto: scade tra 30 giorni'});
});
