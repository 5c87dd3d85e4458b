import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {BILLING_ON, openAutomaticSetAside} from '../../test/e2e/support/billingSteps';
import {expect, test} from '../../test/e2e/support/fixtures';
import {seedIncome} from '../../test/e2e/support/taxRecords';
import {FAKE_TRANSFER_IBANS} from '../functions/fakeTransferGateway';
import {seedTransferSettings} from '../seed/billing';
import {captureScreen} from './captureScreen';

const FULL_HEIGHT = {isFullHeight: true};
const LONG_NAME = 'Studio Associato di Architettura e Ingegneria del Lago Maggiore';

test('first transfer', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  await seedIncome(account, 500_000);
  await app.signIn(account);
  await openAutomaticSetAside(app, t);
  await captureScreen(page, 'automatic-billing-off');

  await app.pressButton(t('billing.automatic.billingOff.action'));
  await expect(app.getButton(t('billing.automatic.setup.action'))).toBeVisible();
  await captureScreen(page, 'automatic-setup');

  await app.pressButton(t('billing.automatic.setup.action'));
  await app.fillField(t('billing.savingsAccount.iban'), 'IT60 X054 2811 1010 0000 0123 457');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'automatic-account-errors');

  await app.fillField(t('billing.savingsAccount.iban'), FAKE_TRANSFER_IBANS.pending);
  await app.fillField(t('billing.savingsAccount.holder'), 'Mario Rossi');
  await app.pressButton(t('common.save'));
  await captureScreen(page, 'automatic-ready');

  await app.pressButton(t('billing.automatic.transferNow'));
  await captureScreen(page, 'automatic-start');

  await app.fillField(t('billing.start.amount'), '1234567.89');
  await app.pressButton(t('billing.start.action'));
  await captureScreen(page, 'automatic-start-above-target');

  await page.getByRole('radio', {name: t('billing.start.suggestions.limit')}).click();
  await app.pressButton(t('billing.start.action'));
  await expect(app.getButton(t('billing.transfer.confirm.action'))).toBeVisible();
  await captureScreen(page, 'automatic-transfer-pending', FULL_HEIGHT);

  await app.pressButton(t('billing.transfer.confirm.action'));
  await captureScreen(page, 'automatic-transfer-confirm');

  await app.pressButton(t('billing.transfer.confirm.accept'));
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen(page, 'automatic-transfer-done', FULL_HEIGHT);

  await app.pressButton(t('common.done'));
  await captureScreen(page, 'automatic-covered');
});

test('open transfers', async ({page, app, t, seedAccount}) => {
  const account = await seedAccount('empty', BILLING_ON);
  await seedIncome(account, 900_000_000, {counterparty: LONG_NAME});
  await seedTransferSettings(account, {accountHolder: LONG_NAME});
  const transfer = {
    kind: 'transfer',
    source: 'auto',
    date: account.today,
    paymentReference: 'Accantonamento tasse 4F2A9C01B7E3',
  } as const;
  await account.saveRecords('setAsides', [
    {
      ...transfer,
      id: 'pending',
      status: 'pending',
      amountCents: 123_456_789,
      destinationIban: FAKE_TRANSFER_IBANS.pending,
      transactionId: 'income',
    },
    {
      ...transfer,
      id: 'failed',
      status: 'failed',
      amountCents: 24_200,
      destinationIban: FAKE_TRANSFER_IBANS.failed,
      failureCode: 'transferDeclined',
    },
  ]);
  await app.signIn(account);
  await openAutomaticSetAside(app, t);
  await app.goOffline();
  await page.getByRole('switch', {name: t('billing.automatic.rule')}).click();
  await captureScreen(page, 'automatic-offline', FULL_HEIGHT);

  await page.getByRole('button', {name: t('billing.transfer.statuses.pending')}).click();
  await captureScreen(page, 'automatic-transfer-offline', FULL_HEIGHT);
  await seedIncome(account, 100_000, {counterparty: LONG_NAME});
  await app.goOnline();
  await expect(app.getText(t('billing.transfer.warnings.aboveTarget.title'))).toBeVisible();
  await captureScreen(page, 'automatic-transfer-above-target');

  await seedTransferSettings(account, {savingsIban: FAKE_TRANSFER_IBANS.failed});
  await app.goOnline();
  await expect(app.getText(t('billing.transfer.warnings.previousAccount.title'))).toBeVisible();
  await captureScreen(page, 'automatic-transfer-previous-account');
  await app.pressButton(t('common.back'));

  await page.getByRole('button', {name: t('billing.transfer.statuses.failed')}).click();
  await captureScreen(page, 'automatic-transfer-failed', FULL_HEIGHT);

  await app.pressButton(t('billing.transfer.cancel.action'));
  await captureScreen(page, 'automatic-transfer-cancel');
  await app.pressButton(t('billing.transfer.cancel.action'));
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen(page, 'automatic-transfer-cancelled');

  await app.pressButton(t('common.done'));
  await account.getCollection('account').updateRecord(SINGLETON_ID, {plan: 'free'});
  await app.goOnline();
  await expect(app.getButton(t('common.premium.action'))).toBeVisible();
  await captureScreen(page, 'automatic-locked');
});
