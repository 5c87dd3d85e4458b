import {FAKE_TRANSFER_IBANS} from '../../../dev/functions/fakeTransferGateway';
import type {Transaction} from '../../../domain/transactions/transaction';
import {setUpTransfers, type TransferAccountOverrides} from '../../../test/server/setUpTransfers';
import {cancelTransfer} from './cancelTransfer';
import {handleTransactionCreated} from './handleTransactionCreated';

jest.mock('firebase-functions/logger');

const {dependencies, createTransferAccount} = setUpTransfers();
const {submitTransfer} = dependencies.transferGateway;

function listSubmittedAmounts(): number[] {
  return submitTransfer.mock.calls.map(([transfer]) => transfer.amountCents);
}

describe('the amount', () => {
  test('is the tax and INPS of the income', async () => {
    const {setAsides, addIncome} = await createTransferAccount();
    const income = await addIncome({amountCents: 1_000_000});

    await handleTransactionCreated(dependencies, income);

    expect(await setAsides.listRecords()).toMatchObject([
      {source: 'auto', status: 'done', amountCents: 242_300, transactionId: income.id},
    ]);
  });

  test('leaves out the tax on earlier income', async () => {
    const {addIncome} = await createTransferAccount();
    await addIncome({amountCents: 1_000_000});

    await handleTransactionCreated(dependencies, await addIncome({amountCents: 100_000}));

    // On €11,000 the tax is €429 and INPS is €2,237: €243 more than on €10,000.
    expect(listSubmittedAmounts()).toEqual([24_300]);
  });

  test.each([
    ['done', 42_300],
    ['pending', 42_300],
    ['failed', 242_300],
  ] as const)('after a %s transfer of €2,000 is %d cents', async (status, expected) => {
    const {addIncome, addTransfer} = await createTransferAccount();
    await addTransfer({status, amountCents: 200_000});

    await handleTransactionCreated(dependencies, await addIncome({amountCents: 1_000_000}));

    expect(listSubmittedAmounts()).toEqual([expected]);
  });

  test('follows an edit that preceded the event', async () => {
    const {transactions, addIncome} = await createTransferAccount();
    const income = await addIncome({amountCents: 100_000});
    await transactions.updateRecord(income.id, {amountCents: 1_000_000});

    await handleTransactionCreated(dependencies, income);

    expect(listSubmittedAmounts()).toEqual([242_300]);
  });

  test('follows an edit made while the transfer is reserved', async () => {
    const {transactions, addIncome} = await createTransferAccount();
    const income = await addIncome({amountCents: 1_000_000});
    const {firestore} = dependencies;
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
      await transactions.updateRecord(income.id, {amountCents: 100_000});
      return firestore.runTransaction(updateFunction);
    });

    await handleTransactionCreated(dependencies, income);

    expect(listSubmittedAmounts()).toEqual([24_200]);
  });
});

describe('no transfer starts', () => {
  test('when the target is met', async () => {
    const {addIncome, addTransfer} = await createTransferAccount();
    await addTransfer({status: 'done', amountCents: 300_000});

    await handleTransactionCreated(dependencies, await addIncome());

    expect(submitTransfer).not.toHaveBeenCalled();
  });

  test('for an income that was deleted before the event', async () => {
    const {transactions, addIncome} = await createTransferAccount();
    await addIncome();
    const income = await addIncome();
    await transactions.updateRecord(income.id, {deletedAt: '2026-10-15T10:00:00.000Z'});

    await handleTransactionCreated(dependencies, income);

    expect(submitTransfer).not.toHaveBeenCalled();
  });

  test.each<[string, Partial<Transaction>]>([
    ['an expense', {type: 'expense', category: 'general'}],
    ['a refund', {amountCents: -100_000}],
    ['an imported income', {importId: 'import-1'}],
  ])('for %s', async (_, overrides) => {
    const {addIncome} = await createTransferAccount();
    await addIncome();

    await handleTransactionCreated(dependencies, await addIncome(overrides));

    expect(submitTransfer).not.toHaveBeenCalled();
  });

  test.each<[string, TransferAccountOverrides]>([
    ['on the Free plan', {user: {plan: 'free'}}],
    ['with billing off', {user: {billingEnabled: false}}],
    ['with the rule off', {settings: {isRuleEnabled: false}}],
    ['after a deletion request', {user: {deletionRequestedAt: '2026-10-15T09:00:00.000Z'}}],
  ])('%s', async (_, overrides) => {
    const {addIncome} = await createTransferAccount(overrides);

    await handleTransactionCreated(dependencies, await addIncome());

    expect(submitTransfer).not.toHaveBeenCalled();
  });
});

describe('a replayed event', () => {
  /** The earlier income keeps the target high enough for a second transfer. */
  async function createSecondIncome(overrides?: TransferAccountOverrides) {
    const account = await createTransferAccount(overrides);
    await account.addIncome();
    return {...account, income: await account.addIncome({amountCents: 100_000})};
  }

  test('moves no more money', async () => {
    const {income} = await createSecondIncome();
    await handleTransactionCreated(dependencies, income);

    await handleTransactionCreated(dependencies, income);

    expect(submitTransfer).toHaveBeenCalledTimes(1);
  });

  test('creates one transfer when it is concurrent', async () => {
    const {income, setAsides} = await createSecondIncome();

    await Promise.all([
      handleTransactionCreated(dependencies, income),
      handleTransactionCreated(dependencies, income),
    ]);

    expect(await setAsides.listRecords()).toHaveLength(1);
  });

  test('does not restore a cancelled transfer', async () => {
    const settings = {savingsIban: FAKE_TRANSFER_IBANS.pending};
    const {userId, income, setAsides} = await createSecondIncome({settings});
    await handleTransactionCreated(dependencies, income);
    const [transfer] = await setAsides.listRecords();
    await cancelTransfer(dependencies, userId, {setAsideId: transfer?.id ?? ''});

    await handleTransactionCreated(dependencies, income);

    expect(await setAsides.listRecords()).toEqual([]);
  });

  test('completes a transfer that a gateway outage interrupted', async () => {
    const {income, setAsides} = await createSecondIncome();
    submitTransfer.mockRejectedValueOnce(new Error('timeout'));
    await expect(handleTransactionCreated(dependencies, income)).rejects.toThrow('timeout');

    await handleTransactionCreated(dependencies, income);

    expect(await setAsides.listRecords()).toMatchObject([{status: 'done'}]);
  });
});

test('does not ask for a retry of a malformed record', async () => {
  await expect(handleTransactionCreated(dependencies, {type: 'income'})).resolves.toBeUndefined();
});
