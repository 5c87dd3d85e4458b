import {expect, test} from '../../test/e2e/support/fixtures';
import {GuideDriver} from '../../test/e2e/support/GuideDriver';
import {seedIncome} from '../../test/e2e/support/taxRecords';
import {captureScreen} from './captureScreen';

const today = '2026-10-15';

/** A numeric keypad and the status bar, which the preview does not have. */
const KEYBOARD_HEIGHT = 280;

test.beforeEach(({app}) => app.setDeviceDate(today));

test('every step', async ({page, app, t, seedAccount}) => {
  const guide = new GuideDriver(app, t, targetId => captureScreen(page, `guide-${targetId}`));
  await app.signIn(await seedAccount('forfettario', {today}));
  await guide.open();
  await guide.openForm();
  await guide.saveIncome('1200');
  await guide.openBreakdown();
  await guide.openTerm();
  await captureScreen(page, 'guide-term');
  await guide.returnToStep();
  await guide.saveTransfer('300');
  await guide.openSection('calendar');
  await guide.openDeadline();
  await captureScreen(page, 'guide-completion');
  await app.pressButton(t('guide.completion.restart'));
  await expect(guide.getPanel()).toContainText(t('guide.instructions.addButton'));
});

for (const scenario of ['empty', 'ordinario', 'artigiano'] as const) {
  test(`${scenario}, skipping the income`, async ({page, app, t, seedAccount}) => {
    const guide = new GuideDriver(app, t, targetId =>
      captureScreen(page, `guide-${scenario}-${targetId}`),
    );
    await app.signIn(await seedAccount(scenario, {today, billingEnabled: false}));
    await guide.open();
    await guide.skipSteps(2);
    await guide.openBreakdown();
    await guide.openTerm();
    await guide.returnToStep();
    await guide.openDeadline();
    await expect(guide.getPanel()).toContainText(t('guide.completion.title'));
  });
}

test('off the path', async ({page, app, t, seedAccount}) => {
  const guide = new GuideDriver(app, t, targetId => captureScreen(page, `guide-${targetId}`));
  await app.signIn(await seedAccount('forfettario', {today}));
  await guide.open();
  await guide.expectSpotlight('addButton', app.getButton(t('home.add.action')));
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, 400);
  await expect(app.getButton(t('guide.returnToStepLabel'))).toBeVisible();
  await captureScreen(page, 'guide-scrolled-away');
  await guide.returnToStep();
  await guide.skipSteps(2);
  await app.openTab('Transactions');
  await captureScreen(page, 'guide-other-tab');
  await guide.returnToStep();
  await guide.exit();
  await captureScreen(page, 'guide-resume');
  await guide.open();
  await guide.skipSteps(2);
  await guide.openTaxesTab();
  await app.openTab('Taxes', 'accountant');
  await guide.openSection('setAside');
  await app.pressButton(t('setAside.logTransfer'));
  await page.getByRole('tab', {name: t('setAside.form.kinds.withdrawal')}).click();
  await guide.pressTarget(
    'transferType',
    page.getByRole('tab', {name: t('setAside.form.kinds.transfer')}),
  );
  await guide.skipSteps(1);
  await guide.returnToStep();
  await guide.exit();
  while (await page.getByRole('heading', {name: t('calendar.groups.later')}).isVisible()) {
    await app.pressButton(t('calendar.nextMonth'));
  }
  await app.pressButton(t('calendar.nextMonth'));
  await app.openTab('Home');
  await guide.open();
  await app.openTab('Taxes');
  await guide.pressTarget('deadlineListButton', app.getButton(t('calendar.showList')));
  await expect(guide.getPanel()).toContainText(t('guide.instructions.deadlineRow'));
});

test('a year without an estimate', async ({page, app, t, seedAccount}) => {
  const guide = new GuideDriver(app, t, targetId => captureScreen(page, `guide-${targetId}`));
  const account = await seedAccount('empty', {today});
  await seedIncome(account, 100_000, {date: '2023-05-02'});
  await app.signIn(account);
  await app.pressButton(`2026, ${t('home.chooseYear')}`);
  await page.getByRole('radio', {name: '2023'}).click();
  await guide.open();
  await guide.skipSteps(2);
  await guide.expectSpotlight('yearButton', app.getButton(`2023, ${t('home.chooseYear')}`));
});

test('the form above a keyboard', async ({page, app, t, seedAccount}) => {
  const guide = new GuideDriver(app, t);
  await app.signIn(await seedAccount('empty', {today}));
  await guide.open();
  await guide.openForm();
  const {width, height} = page.viewportSize()!;
  await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
  await page.getByRole('tab', {name: t('transactions.types.expense')}).click();
  await captureScreen(page, 'guide-keyboard-incomeType');
  await page.getByRole('tab', {name: t('transactions.types.income')}).click();
  await captureScreen(page, 'guide-keyboard-incomeAmount');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'guide-keyboard-error');
});
