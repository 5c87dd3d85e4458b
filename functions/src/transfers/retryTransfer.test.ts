import {FAKE_TRANSFER_IBANS} from '../../../dev/functions/fakeTransferGateway';
import type {SetAside} from '../../../domain/setAside/setAside';
import {setUpTransfers, type TransferAccountOverrides} from '../../../test/server/setUpTransfers';
import {retryTransfer} from './retryTransfer';

const {dependencies, createTransferAccount} = setUpTransfers();

async function retryStoredTransfer(
  transfer: Partial<SetAside>,
  overrides?: TransferAccountOverrides,
) {
  const {userId, setAsides, addIncome, addTransfer} = await createTransferAccount(overrides);
  await addIncome();
  const setAsideId = await addTransfer({status: 'failed', ...transfer});
  await retryTransfer(dependencies, userId, {setAsideId});
  return setAsides.getRecord(setAsideId);
}

test('sends a failed transfer to the current savings account', async () => {
  const transfer = {destinationIban: FAKE_TRANSFER_IBANS.failed, failureCode: 'transferDeclined'};

  expect(await retryStoredTransfer(transfer)).toMatchObject({
    status: 'done',
    amountCents: 50_000,
    destinationIban: 'IT60X0542811101000000123456',
    failureCode: null,
  });
});

test('does not send a settled transfer again', async () => {
  await retryStoredTransfer({status: 'done'});

  expect(dependencies.transferGateway.submitTransfer).not.toHaveBeenCalled();
});

test('refuses a cancelled transfer', async () => {
  await expect(retryStoredTransfer({deletedAt: '2026-10-02T10:00:00.000Z'})).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('refuses a transfer that now exceeds the target', async () => {
  await expect(retryStoredTransfer({amountCents: 300_000})).rejects.toMatchObject({
    code: 'transferAboveTarget',
  });
});

test('refuses a Free user', async () => {
  await expect(retryStoredTransfer({}, {user: {plan: 'free'}})).rejects.toMatchObject({
    code: 'premiumRequired',
  });
});
