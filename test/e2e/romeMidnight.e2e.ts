import {saveIncome} from './support/calendarSteps';
import {expect, test} from './support/fixtures';

test.use({timezoneId: 'America/Los_Angeles'});

test('starts the new year at midnight in Rome without a restart', async ({
  page,
  app,
  seedAccount,
}) => {
  const account = await seedAccount('empty', {today: '2025-12-31'});
  await saveIncome(account, '2025-05-10', 40_000_00);
  await account.saveRecords('deadlines', [
    {id: 'insurance', kind: 'custom', title: 'Insurance', date: '2025-12-31', amountCents: 100_00},
  ]);
  // 23:50 in Rome, and 14:50 on the device.
  await page.clock.install({time: '2025-12-31T22:50:00Z'});
  await app.signIn(account);
  await app.openTab('Taxes', 'setAside');
  await expect(app.getText('€9,794.00').first()).toBeVisible();
  await app.openTab('Taxes', 'calendar');
  await expect(app.getButton(/Insurance Today/)).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(app.getButton(/Insurance 1 day late/)).toBeVisible();
  // The two acconti of 2026, €4,033.54 each, join the target on 1 January.
  await app.openTab('Taxes', 'setAside');
  await expect(app.getText('€17,861.08').first()).toBeVisible();
  await expect(app.getText('€9,794.00')).toHaveCount(0);
});
