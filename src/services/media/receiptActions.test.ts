import {
  buildExpenseInput,
  CORRUPT_KEY,
  openMediaOwner,
  waitForOutbox,
} from '../../../test/factories/mediaOwner';
import {buildReceipt} from '../../../test/factories/receipts';
import {saveTransaction} from './attachments';
import {createReceipt, discardReceipt, fileReceipt} from './receiptActions';

async function captureReceipt(imageKey = 'photo-jpg') {
  const owner = await openMediaOwner();
  const id = await createReceipt(owner, imageKey);
  await waitForOutbox();
  return {owner, receipt: buildReceipt({id, imageKey})};
}

test('filing links the receipt and the expense to each other', async () => {
  const {owner, receipt} = await captureReceipt();
  await fileReceipt(owner, receipt, buildExpenseInput(null));
  expect(owner.repository.listTransactions()).toMatchObject([{attachmentKey: 'photo-jpg'}]);
  expect(owner.listReceipts()).toMatchObject([{transactionId: 'expense-1'}]);
});

test('removing the photo from a filed expense deletes its receipt', async () => {
  const {owner, receipt} = await captureReceipt();
  await fileReceipt(owner, receipt, buildExpenseInput(null));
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

test('filing a receipt whose upload was refused moves the upload to the expense', async () => {
  const {owner, receipt} = await captureReceipt(CORRUPT_KEY);
  await fileReceipt(owner, receipt, buildExpenseInput(null));
  await waitForOutbox();
  expect(owner.repository.getSyncState('expense-1')?.functionNames).toEqual(['uploadMedia']);
});
