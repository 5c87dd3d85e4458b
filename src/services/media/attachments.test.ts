import {
  buildExpenseInput,
  CORRUPT_KEY,
  openMediaOwner,
  waitForOutbox,
} from '../../../test/factories/mediaOwner';
import {saveTransaction} from './attachments';

async function saveWithKeys(...attachmentKeys: (string | null)[]) {
  const owner = await openMediaOwner();
  const callFunction = jest.spyOn(owner.repository.services.functions, 'callFunction');
  for (const attachmentKey of attachmentKeys) {
    await saveTransaction(owner, buildExpenseInput(attachmentKey));
    await waitForOutbox();
  }
  return {...owner, callFunction};
}

test('uploads an attachment once, however often its transaction is saved', async () => {
  const {callFunction} = await saveWithKeys('first-jpg', 'first-jpg');
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('replacing an attachment leaves only the new file on the server', async () => {
  const {listServerKeys} = await saveWithKeys('first-jpg', 'second-pdf');
  expect(listServerKeys()).toEqual(['second-pdf']);
});

test('removing an attachment removes its file from the server', async () => {
  const {listServerKeys} = await saveWithKeys('first-jpg', null);
  expect(listServerKeys()).toEqual([]);
});

test('saving again does not hide a refused upload', async () => {
  const {repository} = await saveWithKeys(CORRUPT_KEY, CORRUPT_KEY);
  expect(repository.getSyncState('expense-1')?.status).toBe('refused');
});

test('a refused upload holds back its transaction', async () => {
  const {repository} = await saveWithKeys(CORRUPT_KEY);
  expect(await repository.readFromServer('expense-1')).toBeNull();
});

test('replacing a refused attachment lets the transaction reach the server', async () => {
  const {repository} = await saveWithKeys(CORRUPT_KEY, 'second-jpg');
  expect(await repository.readFromServer('expense-1')).toMatchObject({attachmentKey: 'second-jpg'});
});
