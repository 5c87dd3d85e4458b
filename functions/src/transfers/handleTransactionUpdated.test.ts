import {FAKE_TRANSFER_IBANS} from '../../../dev/functions/fakeTransferGateway';
import type {Transaction} from '../../../domain/transactions/transaction';
import {setUpTransfers, type TransferAccountOverrides} from '../../../test/server/setUpTransfers';
import {cancelTransfer} from './cancelTransfer';
import {getIncomeTransferId} from './getIncomeTransferId';
import {handleTransactionCreated} from './handleTransactionCreated';
import {handleTransactionUpdated} from './handleTransactionUpdated';

const {dependencies, createTransferAccount} = setUpTransfers();

const DELETION = {deletedAt: '2026-10-15T10:00:00.000Z'};

/** Saves an income of €10,000. By default the rule gives it a pending transfer of €2,423. */
async function createIncome(settings: TransferAccountOverrides['settings'] = {}) {
  const account = await createTransferAccount({
    settings: {savingsIban: FAKE_TRANSFER_IBANS.pending, ...settings},
  });
  const income = await account.addIncome({amountCents: 1_000_000});
  await handleTransactionCreated(dependencies, income);

  async function editIncome(fields: Partial<Transaction>) {
    const before = (await account.transactions.reference.doc(income.id).get()).data();
    await account.transactions.updateRecord(income.id, fields);
    await handleTransactionUpdated(dependencies, before, {...before, ...fields});
  }

  const setAsideId = getIncomeTransferId(income.id);
  const findTransfer = () => account.setAsides.findRecord(setAsideId);
  return {...account, income, setAsideId, editIncome, findTransfer};
}

test.each([
  [100_000, 24_200],
  // €780 of tax (15,600 × 5%) and €4,067 of INPS (15,600 × 26.07%).
  [2_000_000, 484_700],
])('an income corrected to %d cents has a transfer of %d', async (amountCents, expected) => {
  const {editIncome, findTransfer} = await createIncome();

  await editIncome({amountCents});

  expect(await findTransfer()).toMatchObject({status: 'pending', amountCents: expected});
});

test('keeps a resized transfer within the target', async () => {
  const {addTransfer, editIncome, findTransfer} = await createIncome();
  await addTransfer({status: 'done', amountCents: 100_000});

  await editIncome({amountCents: 2_000_000});

  expect(await findTransfer()).toMatchObject({amountCents: 384_700});
});

test('resizes a failed transfer without sending it', async () => {
  const {editIncome, findTransfer} = await createIncome({savingsIban: FAKE_TRANSFER_IBANS.failed});

  await editIncome({amountCents: 100_000});

  expect(await findTransfer()).toMatchObject({status: 'failed', amountCents: 24_200});
});

test.each<[string, Partial<Transaction>]>([
  ['is deleted', DELETION],
  ['becomes an expense', {type: 'expense', category: 'general'}],
])('deletes the transfer when its income %s', async (_, fields) => {
  const {addIncome, editIncome, findTransfer} = await createIncome();
  await addIncome();

  await editIncome(fields);

  expect(await findTransfer()).toBeNull();
});

test('restores the transfer when the deletion is undone', async () => {
  const {editIncome, findTransfer} = await createIncome();
  await editIncome(DELETION);

  await editIncome({deletedAt: null});

  expect(await findTransfer()).toMatchObject({status: 'pending', amountCents: 242_300});
});

test('keeps the transfer when the event of an undone deletion arrives late', async () => {
  const {income, findTransfer} = await createIncome();

  await handleTransactionUpdated(dependencies, income, {...income, ...DELETION});

  expect(await findTransfer()).toMatchObject({amountCents: 242_300});
});

test('leaves the amount unchanged when only the note changes', async () => {
  const {addTransfer, editIncome, findTransfer} = await createIncome();
  await addTransfer({status: 'done', amountCents: 100_000});

  await editIncome({note: 'Paid late'});

  expect(await findTransfer()).toMatchObject({amountCents: 242_300});
});

test('leaves a done transfer unchanged', async () => {
  const {setAsides, setAsideId, editIncome, findTransfer} = await createIncome();
  await setAsides.updateRecord(setAsideId, {status: 'done'});

  await editIncome(DELETION);

  expect(await findTransfer()).toMatchObject({amountCents: 242_300});
});

test('does not restore a transfer that the user cancelled', async () => {
  const {userId, setAsideId, editIncome, findTransfer} = await createIncome();
  await cancelTransfer(dependencies, userId, {setAsideId});

  await editIncome({amountCents: 100_000});

  expect(await findTransfer()).toBeNull();
});

test('creates no transfer for an income that had none', async () => {
  const {editIncome, findTransfer} = await createIncome({isRuleEnabled: false});

  await editIncome({amountCents: 100_000});

  expect(await findTransfer()).toBeNull();
});
