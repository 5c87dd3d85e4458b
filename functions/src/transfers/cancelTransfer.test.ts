import {setUpTransfers} from '../../../test/server/setUpTransfers';
import {cancelTransfer} from './cancelTransfer';

const {dependencies, createTransferAccount} = setUpTransfers();

test.each(['pending', 'failed'] as const)('deletes a %s transfer', async status => {
  const {userId, setAsides, addTransfer} = await createTransferAccount();

  await cancelTransfer(dependencies, userId, {setAsideId: await addTransfer({status})});

  expect(await setAsides.listRecords()).toEqual([]);
});

test('accepts a repeated call', async () => {
  const {userId, addTransfer} = await createTransferAccount();
  const setAsideId = await addTransfer({status: 'pending'});
  await cancelTransfer(dependencies, userId, {setAsideId});

  expect(await cancelTransfer(dependencies, userId, {setAsideId})).toBeNull();
});

test('refuses a settled transfer', async () => {
  const {userId, addTransfer} = await createTransferAccount();
  const setAsideId = await addTransfer({status: 'done'});

  await expect(cancelTransfer(dependencies, userId, {setAsideId})).rejects.toMatchObject({
    code: 'transferStatusChanged',
  });
});
