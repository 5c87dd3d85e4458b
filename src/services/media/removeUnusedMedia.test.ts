import {
  buildExpenseInput,
  CORRUPT_KEY,
  openMediaOwner,
  waitForOutbox,
} from '../../../test/factories/mediaOwner';
import {saveTransaction} from './attachments';
import {removeUnusedMedia} from './removeUnusedMedia';

const DELETED_AT = '2026-03-01T10:00:00.000Z';
const SAME_DAY_MS = Date.parse('2026-03-01T22:00:00.000Z');
const TWO_DAYS_LATER_MS = Date.parse('2026-03-03T10:00:00.000Z');

async function setUpDeletedExpense() {
  const owner = await openMediaOwner();
  const files = {removeDirectory: jest.fn()};
  await saveTransaction(owner, {...buildExpenseInput('photo-jpg'), deletedAt: DELETED_AT});
  await waitForOutbox();

  async function runCleanup(nowMs: number) {
    await removeUnusedMedia(owner, files, nowMs);
    await waitForOutbox();
  }

  return {...owner, files, runCleanup};
}

test('keeps the attachment of a transaction that was deleted today', async () => {
  const {runCleanup, listServerKeys} = await setUpDeletedExpense();
  await runCleanup(SAME_DAY_MS);
  expect(listServerKeys()).toEqual(['photo-jpg']);
});

test('removes the attachment of a transaction that was deleted two days ago', async () => {
  const {runCleanup, listServerKeys} = await setUpDeletedExpense();
  await runCleanup(TWO_DAYS_LATER_MS);
  expect(listServerKeys()).toEqual([]);
});

test('keeps the attachment when another device has undone the deletion', async () => {
  const {runCleanup, listServerKeys, repository} = await setUpDeletedExpense();
  await repository.writeOnServer({...buildExpenseInput('photo-jpg'), deletedAt: null});
  await runCleanup(TWO_DAYS_LATER_MS);
  expect(listServerKeys()).toEqual(['photo-jpg']);
});

test('removes the local files once every upload has succeeded', async () => {
  const {runCleanup, files} = await setUpDeletedExpense();
  await runCleanup(SAME_DAY_MS);
  expect(files.removeDirectory).toHaveBeenCalledWith('user-1/media');
});

test('keeps the local files while an upload is in the outbox', async () => {
  const {runCleanup, files, ...owner} = await setUpDeletedExpense();
  await saveTransaction(owner, {...buildExpenseInput(CORRUPT_KEY), id: 'expense-2'});
  await runCleanup(SAME_DAY_MS);
  expect(files.removeDirectory).not.toHaveBeenCalled();
});
