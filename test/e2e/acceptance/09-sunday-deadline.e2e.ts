import {openCalendar, saveIncome} from '../support/calendarSteps';
import {expect, test} from '../support/fixtures';

test('acceptance 9: a deadline that falls on a Sunday shows on Monday', async ({
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty', {today: '2024-05-10'});
  await saveIncome(account, '2024-05-10', 40_000_00);
  await openCalendar(app, account, '2025-11-10');

  await expect(app.getButton(/^Monday 1 December, Second acconto/)).toBeVisible();

  await app.pressButton('Previous month');
  await app.pressButton('Sunday 30 November');
  await expect(app.getText('Nothing due')).toBeVisible();
});
