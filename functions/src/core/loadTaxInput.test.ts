import {setUpTransfers} from '../../../test/server/setUpTransfers';
import {loadTaxInput} from './loadTaxInput';

const {dependencies, setClock, createUser, createTransferAccount} = setUpTransfers();

test('reads the records of one user only', async () => {
  const {userId, addIncome} = await createTransferAccount();
  const income = await addIncome();
  await (await createTransferAccount()).addIncome();

  expect((await loadTaxInput(dependencies, userId)).transactions).toEqual([income]);
});

test('uses the date in Rome', async () => {
  const {userId} = await createTransferAccount();
  setClock('2026-12-31T23:30:00.000Z');

  expect((await loadTaxInput(dependencies, userId)).today).toBe('2027-01-01');
});

test('refuses a user without a tax profile', async () => {
  await expect(loadTaxInput(dependencies, await createUser())).rejects.toMatchObject({
    code: 'notFound',
  });
});
