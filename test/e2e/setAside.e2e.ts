import type {SeededAccount} from '../../dev/seed/createAccount';
import {buildPaidDeadline} from '../factories/tax';
import type {AppDriver} from './support/AppDriver';
import {expect, test as base} from './support/fixtures';
import {seedIncome} from './support/taxRecords';
import {swipeRow} from './support/transactionSteps';

const today = '2026-10-15';

/** The account owes €390 of tax and €2,033 of INPS on €10,000 of income. */
const test = base.extend<{account: SeededAccount}>({
  account: async ({app, seedAccount}, provide) => {
    const account = await seedAccount('empty', {today});
    await seedIncome(account, 10_000_00);
    await app.setDeviceDate(today);
    await provide(account);
  },
});

const transfer = {id: 'transfer', kind: 'transfer', date: today, amountCents: 400_00} as const;

async function openSetAside(app: AppDriver, account: SeededAccount) {
  await app.signIn(account);
  await app.openTab('Taxes');
}

function expectTarget(app: AppDriver, amountText: string) {
  return expect(app.getButton(`Still to set aside: ${amountText}`)).toBeVisible();
}

test('the target follows a transfer as it is logged, edited, deleted and restored', async ({
  app,
  account,
}) => {
  await openSetAside(app, account);

  await app.pressButton('Log transfer');
  await app.fillField('Amount', '400');
  await app.pressButton('Save');
  await expectTarget(app, '€2,023.00');

  await app.pressButton(/^Transfer 15 Oct/);
  await app.fillField('Amount', '1.000');
  await app.pressButton('Save');
  await expectTarget(app, '€1,423.00');

  await app.pressButton(/^Transfer 15 Oct/);
  await app.pressButton('Delete');
  await expectTarget(app, '€2,423.00');

  await app.pressButton('Undo');
  await expectTarget(app, '€1,423.00');
});

test('a transfer that is already spent cannot be deleted', async ({app, account}) => {
  await account.saveRecords('setAsides', [
    transfer,
    {...transfer, id: 'withdrawal', kind: 'withdrawal'},
  ]);
  await openSetAside(app, account);

  const deleteButton = await swipeRow(app.getButton(/^Transfer 15 Oct/));
  await deleteButton.last().click();

  await expect(app.getText('Hai già usato questa somma')).toBeVisible();
});

test('a figure leads to the transaction behind it, and follows its correction', async ({
  app,
  account,
}) => {
  await openSetAside(app, account);
  await app.pressButton(/^Estimated tax and INPS: /);
  await app.pressButton('Income collected: €10,000');
  await app.pressButton(/^Recorded income: /);
  await app.pressButton(/^Studio Aurora/);

  await app.fillField('Amount', '20000');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expectTarget(app, '€4,847.00');
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('a pending automatic transfer counts once it completes', async ({app, account}) => {
  await account.saveRecords('setAsides', [{...transfer, source: 'auto', status: 'pending'}]);
  await openSetAside(app, account);
  await expectTarget(app, '€2,423.00');

  await account.saveRecords('setAsides', [{...transfer, source: 'auto', status: 'done'}]);

  await expectTarget(app, '€2,023.00');
});

test('a tax payment in the history opens its deadline', async ({app, account}) => {
  const row = {
    taxYear: 2026,
    levy: 'incomeTax',
    paymentKind: 'acconto1',
    amountCents: 100_00,
  } as const;
  const payment = {...buildPaidDeadline('2026-07-20', row), userId: account.userId};
  await account.saveRecords('deadlines', [payment]);
  await account.saveRecords('setAsides', [
    transfer,
    {
      id: payment.id,
      kind: 'taxPayment',
      date: payment.date,
      amountCents: 100_00,
      deadlineId: payment.id,
    },
  ]);
  await openSetAside(app, account);

  await app.pressButton(/^Tax payment/);

  await expect(app.page.getByRole('heading', {name: /^First acconto/})).toBeVisible();
});
