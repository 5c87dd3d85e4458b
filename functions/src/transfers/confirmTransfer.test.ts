import type {SetAside} from '../../../domain/setAside/setAside';
import {setUpTransfers, type SaverOverrides} from '../../../test/server/setUpTransfers';
import {confirmTransfer} from './confirmTransfer';

const {dependencies, createSaver, createUser} = setUpTransfers();

async function confirmStoredTransfer(status: SetAside['status'], overrides?: SaverOverrides) {
  const {userId, setAsides, addTransfer} = await createSaver(overrides);
  const setAsideId = await addTransfer({status, date: '2026-10-01'});
  await confirmTransfer(dependencies, userId, {setAsideId});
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

test('refuses the transfer of another user', async () => {
  const setAsideId = await (await createSaver()).addTransfer({status: 'pending'});

  await expect(
    confirmTransfer(dependencies, await createUser(), {setAsideId}),
  ).rejects.toMatchObject({code: 'notFound'});
});
