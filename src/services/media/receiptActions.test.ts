import {
  buildExpenseInput,
  CORRUPT_KEY,
  openMediaOwner,
  waitForOutbox,
} from '../../../test/factories/mediaOwner';
import {buildReceipt} from '../../../test/factories/receipts';
import {selectSyncStates} from '../../stores/recordSelectors';
import {saveTransaction} from './attachments';
import {attachReceipt, createReceipt, discardReceipt, fileReceipt} from './receiptActions';

async function captureReceipt(imageKey = 'photo-jpg') {
  const owner = await openMediaOwner();
  const id = await createReceipt(owner, imageKey);
  await waitForOutbox();
  return {owner, receipt: buildReceipt({id, imageKey})};
}

test('attaching links the receipt and the expense to each other', async () => {
  const {owner, receipt} = await captureReceipt();
  await attachReceipt(owner, receipt, buildExpenseInput(null));
  expect(owner.repository.listTransactions()).toMatchObject([{attachmentKey: 'photo-jpg'}]);
  expect(owner.listReceipts()).toMatchObject([{transactionId: 'expense-1'}]);
});

test('a filed expense takes the id of its receipt', async () => {
  const {owner, receipt} = await captureReceipt();
  await fileReceipt(owner, receipt, buildExpenseInput(null));
  expect(owner.repository.listTransactions()).toMatchObject([{id: receipt.id}]);
});

test('filing a receipt that is already attached to an expense creates no second one', async () => {
  const {owner, receipt} = await captureReceipt();
  await attachReceipt(owner, receipt, buildExpenseInput(null));
  await fileReceipt(owner, receipt, buildExpenseInput(null));
  expect(owner.repository.listTransactions()).toMatchObject([{id: 'expense-1'}]);
});

test('removing the photo from a filed expense deletes its receipt', async () => {
  const {owner, receipt} = await captureReceipt();
  await attachReceipt(owner, receipt, buildExpenseInput(null));
  await saveTransaction(owner, buildExpenseInput(null));
  expect(owner.listReceipts()).toEqual([]);
});

test('discarding a receipt removes its image from the server', async () => {
  const {owner, receipt} = await captureReceipt();
  await discardReceipt(owner, receipt);
  await waitForOutbox();
  expect(owner.listServerKeys()).toEqual([]);
});

test('discarding a receipt whose upload was refused leaves nothing in the outbox', async () => {
  const {owner, receipt} = await captureReceipt(CORRUPT_KEY);
  await discardReceipt(owner, receipt);
  await waitForOutbox();
  expect(owner.repository.store.getState().outbox).toEqual([]);
});

test('attaching a receipt keeps the refusal of its upload', async () => {
  const {owner, receipt} = await captureReceipt(CORRUPT_KEY);
  await attachReceipt(owner, receipt, buildExpenseInput(null));
  await waitForOutbox();
  const syncStates = selectSyncStates(owner.repository.store.getState(), 'receipts');
  expect(syncStates.get(receipt.id)?.status).toBe('refused');
});

test('discarding a filed receipt keeps its expense, without the image', async () => {
  const {owner, receipt} = await captureReceipt(CORRUPT_KEY);
  await attachReceipt(owner, receipt, buildExpenseInput(null));
  await discardReceipt(owner, receipt);
  await waitForOutbox();
  expect(await owner.repository.readFromServer('expense-1')).toMatchObject({attachmentKey: null});
});
