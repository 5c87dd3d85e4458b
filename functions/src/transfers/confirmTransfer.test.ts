import type {SetAside} from '../../../domain/setAside/setAside';
import {setUpTransfers, type TransferAccountOverrides} from '../../../test/server/setUpTransfers';
import {confirmTransfer} from './confirmTransfer';

const {dependencies, createTransferAccount, createUser} = setUpTransfers();

const amountCents = 50_000;

async function confirmStoredTransfer(
  status: SetAside['status'],
  overrides?: TransferAccountOverrides,
) {
  const {userId, setAsides, addTransfer} = await createTransferAccount(overrides);
  const setAsideId = await addTransfer({status, amountCents, date: '2026-10-01'});
  await confirmTransfer(dependencies, userId, {setAsideId, amountCents});
  return setAsides.getRecord(setAsideId);
}

test('settles a pending transfer on the day of confirmation', async () => {
  expect(await confirmStoredTransfer('pending')).toMatchObject({
    status: 'done',
    date: '2026-10-15',
  });
});

test('leaves a settled transfer unchanged', async () => {
  expect(await confirmStoredTransfer('done')).toMatchObject({date: '2026-10-01'});
});

test('works after Premium has ended', async () => {
  expect(await confirmStoredTransfer('pending', {user: {plan: 'free'}})).toMatchObject({
    status: 'done',
  });
});

test('refuses a failed transfer', async () => {
  await expect(confirmStoredTransfer('failed')).rejects.toMatchObject({
    code: 'transferStatusChanged',
  });
});

test('refuses an amount that differs from the stored one', async () => {
  const {userId, addTransfer} = await createTransferAccount();
  const setAsideId = await addTransfer({status: 'pending', amountCents: 242_300});

  await expect(
    confirmTransfer(dependencies, userId, {setAsideId, amountCents: 24_200}),
  ).rejects.toMatchObject({code: 'transferAmountChanged'});
});

test('refuses the transfer of another user', async () => {
  const setAsideId = await (await createTransferAccount()).addTransfer({status: 'pending'});

  await expect(
    confirmTransfer(dependencies, await createUser(), {setAsideId, amountCents}),
  ).rejects.toMatchObject({code: 'notFound'});
});
