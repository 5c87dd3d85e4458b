import {setUpBackend} from '../../../test/server/setUpBackend';
import {openCollection} from './records';

const {dependencies} = setUpBackend();
const transactions = openCollection(dependencies.firestore, 'user-1', 'transactions');
const income = {
  type: 'income',
  date: '2026-03-01',
  amountCents: 100,
  category: 'services',
} as const;

test('stores the owner with a record', async () => {
  await transactions.setRecord({...income, id: 'owned'});

  expect(await transactions.getRecord('owned')).toMatchObject({userId: 'user-1'});
});

test('treats a tombstone as a missing record', async () => {
  await transactions.setRecord({...income, id: 'deleted', deletedAt: '2026-03-02T00:00:00.000Z'});

  await expect(transactions.getRecord('deleted')).rejects.toMatchObject({code: 'notFound'});
});
