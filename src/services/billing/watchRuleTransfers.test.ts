import {MINUTE_MS} from '../../../domain/dates/romeTime';
import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {SetAside} from '../../../domain/setAside/setAside';
import {buildIncomeInput, openTestRepository, USER_ID} from '../../../test/factories/repository';
import {watchRuleTransfers} from './watchRuleTransfers';

async function setUpWatcher({isRuleEnabled = true} = {}) {
  const repository = await openTestRepository();
  function writeOnServer<Name extends CollectionName>(collection: Name, input: RecordInput<Name>) {
    const {remoteStore} = repository.services;
    return remoteStore.writeFields(
      USER_ID,
      {collection, id: input.id},
      {...input, userId: USER_ID},
    );
  }
  await writeOnServer('account', {
    id: SINGLETON_ID,
    email: 'owner@example.com',
    locale: 'en',
    createdAt: '2026-01-01T10:00:00.000Z',
    plan: 'premium',
    billingEnabled: true,
  });
  await writeOnServer('transferSettings', {
    id: SINGLETON_ID,
    savingsIban: 'IT60X0542811101000000123456',
    accountHolder: 'Mario Rossi',
    isRuleEnabled,
  });
  await repository.pullChanges();

  const listener = jest.fn();
  const pullChanges = jest.fn(repository.pullChanges);
  return {
    repository,
    pullChanges,
    listener,
    stopWatching: watchRuleTransfers({store: repository.store, pullChanges}, listener),
    listReportedStatuses: () => listener.mock.calls.map(([transfer]) => transfer.status),
    saveIncome: () => repository.saveRecord('transactions', buildIncomeInput('income')),
    writeTransfer: (status: SetAside['status'], overrides: Partial<SetAside> = {}) =>
      writeOnServer('setAsides', {
        id: 'transfer',
        kind: 'transfer',
        date: '2026-03-01',
        amountCents: 2420,
        source: 'auto',
        transactionId: 'income',
        status,
        ...overrides,
      }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('reports a transfer that the server creates 20 seconds after the income', async () => {
  const {saveIncome, writeTransfer, listReportedStatuses} = await setUpWatcher();
  await saveIncome();
  await jest.advanceTimersByTimeAsync(20_000);

  await writeTransfer('pending');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listReportedStatuses()).toEqual(['pending']);
});

test('reports a pending transfer again when it settles', async () => {
  const {saveIncome, writeTransfer, listReportedStatuses} = await setUpWatcher();
  await saveIncome();
  await writeTransfer('pending');
  await jest.advanceTimersByTimeAsync(5000);

  await writeTransfer('done');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listReportedStatuses()).toEqual(['pending', 'done']);
});

describe('after an edit of an income whose transfer is pending', () => {
  async function editIncome() {
    const watcher = await setUpWatcher({isRuleEnabled: false});
    await watcher.writeTransfer('pending');
    await watcher.repository.pullChanges();
    await watcher.saveIncome();
    return watcher;
  }

  test('reports the revised amount', async () => {
    const {writeTransfer, listener} = await editIncome();

    await writeTransfer('pending', {amountCents: 4840});
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listener.mock.calls).toMatchObject([[{amountCents: 4840}]]);
  });

  test('does not report its deletion', async () => {
    const {writeTransfer, listener} = await editIncome();

    await writeTransfer('pending', {amountCents: 0, deletedAt: '2026-03-01T10:00:00.000Z'});
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('does not pull before the income has reached the server', async () => {
  const {repository, saveIncome, pullChanges} = await setUpWatcher();
  jest.spyOn(repository.services.remoteStore, 'writeFields').mockReturnValue(new Promise(() => {}));

  await saveIncome();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(pullChanges).not.toHaveBeenCalled();
});

test('does not pull while the rule is off', async () => {
  const {saveIncome, pullChanges} = await setUpWatcher({isRuleEnabled: false});

  await saveIncome();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(pullChanges).not.toHaveBeenCalled();
});

test('stops pulling when the rule creates no transfer', async () => {
  const {saveIncome} = await setUpWatcher();

  await saveIncome();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(jest.getTimerCount()).toBe(0);
});

test('reports nothing after it is stopped', async () => {
  const {saveIncome, writeTransfer, stopWatching, listReportedStatuses} = await setUpWatcher();
  await saveIncome();
  await jest.advanceTimersByTimeAsync(500);

  stopWatching();
  await writeTransfer('pending');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listReportedStatuses()).toEqual([]);
});
