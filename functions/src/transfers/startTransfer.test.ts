import {FAKE_TRANSFER_IBANS} from '../../../dev/functions/fakeTransferGateway';
import {setUpTransfers, type TransferAccountOverrides} from '../../../test/server/setUpTransfers';
import {createSepaTransferGateway} from './sepaTransferGateway';
import {startTransfer} from './startTransfer';

const {dependencies, createTransferAccount} = setUpTransfers();
const input = {setAsideId: 'transfer-1', amountCents: 50_000};

async function createAccountWithIncome(overrides?: TransferAccountOverrides) {
  const account = await createTransferAccount(overrides);
  await account.addIncome();
  return account;
}

test('stores a settled transfer as done', async () => {
  const {userId, setAsides} = await createAccountWithIncome();

  await startTransfer(dependencies, userId, input);

  expect(await setAsides.listRecords()).toMatchObject([
    {kind: 'transfer', source: 'auto', status: 'done', date: '2026-10-15', amountCents: 50_000},
  ]);
});

test('leaves a SEPA transfer pending, with the details to copy', async () => {
  const {userId, setAsides} = await createAccountWithIncome();
  const transferGateway = createSepaTransferGateway();

  await startTransfer({...dependencies, transferGateway}, userId, input);

  expect(await setAsides.getRecord('transfer-1')).toMatchObject({
    status: 'pending',
    destinationIban: 'IT60X0542811101000000123456',
    paymentReference: expect.stringMatching(/^Accantonamento tasse [0-9A-F]{12}$/),
  });
});

test('stores the reason for a failure', async () => {
  const settings = {savingsIban: FAKE_TRANSFER_IBANS.failed};
  const {userId, setAsides} = await createAccountWithIncome({settings});

  await startTransfer(dependencies, userId, input);

  expect(await setAsides.getRecord('transfer-1')).toMatchObject({
    status: 'failed',
    failureCode: 'transferDeclined',
  });
});

test('leaves the transfer pending when the outcome is unknown', async () => {
  const {userId, setAsides} = await createAccountWithIncome();
  dependencies.transferGateway.submitTransfer.mockRejectedValueOnce(new Error('timeout'));

  await expect(startTransfer(dependencies, userId, input)).rejects.toThrow('timeout');

  expect(await setAsides.getRecord('transfer-1')).toMatchObject({status: 'pending'});
});

test('moves money once when the call is repeated', async () => {
  const {userId} = await createAccountWithIncome();
  const wholeTarget = {...input, amountCents: 242_300};
  await startTransfer(dependencies, userId, wholeTarget);

  await startTransfer(dependencies, userId, wholeTarget);

  expect(dependencies.transferGateway.submitTransfer).toHaveBeenCalledTimes(1);
});

test('refuses an amount above the target', async () => {
  const {userId} = await createAccountWithIncome();

  await expect(
    startTransfer(dependencies, userId, {...input, amountCents: 242_301}),
  ).rejects.toMatchObject({code: 'transferAboveTarget'});
});

test('accepts one of two concurrent transfers that exceed the target together', async () => {
  const {userId, setAsides} = await createAccountWithIncome();

  await Promise.allSettled([
    startTransfer(dependencies, userId, {setAsideId: 'first', amountCents: 200_000}),
    startTransfer(dependencies, userId, {setAsideId: 'second', amountCents: 200_000}),
  ]);

  expect(await setAsides.listRecords()).toHaveLength(1);
});

test.each<[string, TransferAccountOverrides]>([
  ['premiumRequired', {user: {plan: 'free'}}],
  ['billingDisabled', {user: {billingEnabled: false}}],
  ['savingsAccountRequired', {settings: {deletedAt: '2026-10-01T10:00:00.000Z'}}],
])('refuses with %s for %j', async (code, overrides) => {
  const {userId} = await createAccountWithIncome(overrides);

  await expect(startTransfer(dependencies, userId, input)).rejects.toMatchObject({code});
});
