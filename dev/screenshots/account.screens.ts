import {expect, test} from '../../test/e2e/support/fixtures';
import {buildSubscription} from '../../test/factories/billing';
import {buildExpense} from '../../test/factories/tax';
import {storeDocuments} from '../../test/server/storeDocuments';
import {captureScreen} from './captureScreen';

const FUNCTION_TIMEOUT = {timeout: 60_000};

test('privacy, export and deletion', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium', subscription: buildSubscription()});
  await storeDocuments(account.dependencies, account.userId);
  await account.saveRecords('transactions', [
    buildExpense('2026-08-03', 1200, {attachmentKey: 'never-uploaded-jpg'}),
  ]);
  await app.signIn(account);
  await app.openTab('Account', 'settings');
  await page.getByRole('button', {name: t('settings.links.Privacy.title')}).click();
  await captureScreen(page, 'account-privacy', {isFullHeight: true});

  await app.pressButton(t('account.deletion.title'));
  await captureScreen(page, 'account-delete-export-first', {isFullHeight: true});
  await app.pressButton(t('account.deletion.exportTitle'));
  await captureScreen(page, 'account-export');

  await page.route(
    '**/serveExport/**',
    async route => {
      await captureScreen(page, 'account-export-running');
      await route.abort();
    },
    {times: 1},
  );
  await app.pressButton(t('account.export.start'));
  await expect(page.getByRole('alert')).toBeVisible(FUNCTION_TIMEOUT);
  await captureScreen(page, 'account-export-failed');
  await app.pressButton(t('account.export.start'));
  await expect(app.getButton(t('common.done'))).toBeVisible(FUNCTION_TIMEOUT);
  await captureScreen(page, 'account-export-saved');

  await app.pressButton(t('common.done'));
  await captureScreen(page, 'account-delete', {isFullHeight: true});
  await app.pressButton(t('account.deletion.action'));
  await captureScreen(page, 'account-delete-confirm');
  await app.pressButton(t('account.deletion.action'));
  await expect(app.getField(t('auth.email'))).toBeVisible(FUNCTION_TIMEOUT);
  await captureScreen(page, 'account-delete-requested');

  await app.submitPassword(account);
  await expect(app.getButton(t('account.pending.cancel'))).toBeVisible();
  await captureScreen(page, 'account-pending-deletion', {isFullHeight: true});
});
