import {buildIncomeInput, openTestRepository} from '../../../test/factories/repository';

beforeEach(() => jest.useFakeTimers());

async function openWithServerRecords(recordCount: number) {
  const repository = await openTestRepository();
  for (let index = 0; index < recordCount; index++) {
    await repository.writeOnServer(buildIncomeInput(`income-${index}`));
  }
  return repository;
}

test('downloads every page', async () => {
  const repository = await openWithServerRecords(1200);

  await repository.pullChanges();

  expect(repository.listTransactions()).toHaveLength(1200);
});

test('rereads five seconds before a recent cursor', async () => {
  const repository = await openWithServerRecords(1);
  await repository.pullChanges();
  const listChanges = jest.spyOn(repository.services.remoteStore, 'listChanges');

  await repository.pullChanges(['transactions']);

  expect(listChanges.mock.calls[0]?.[2].after).toEqual({
    updatedAtMicros: 1000 - 5_000_000,
    id: null,
  });
});

test('reads no document when nothing has changed since the overlap ended', async () => {
  const repository = await openWithServerRecords(1200);
  await repository.pullChanges();
  jest.advanceTimersByTime(5000);
  await repository.pullChanges();
  const listChanges = jest.spyOn(repository.services.remoteStore, 'listChanges');

  await repository.pullChanges();

  const pages = await Promise.all(listChanges.mock.results.map(result => result.value));
  expect(pages.flat()).toEqual([]);
});

test('stops rereading after the device clock is set back', async () => {
  const repository = await openWithServerRecords(1);
  await repository.pullChanges();
  jest.setSystemTime(Date.now() - 86_400_000);

  await repository.pullChanges();

  expect(repository.store.getState().cursors.transactions?.isSettled).toBe(true);
});

test('keeps the identity of a collection that a pull does not change', async () => {
  const repository = await openWithServerRecords(3);
  await repository.pullChanges();
  const transactions = repository.listTransactions();

  await repository.pullChanges();

  expect(repository.listTransactions()).toBe(transactions);
});

test('does not move the cursor past a document that fails its schema', async () => {
  const repository = await openWithServerRecords(0);
  await repository.writeOnServer(buildIncomeInput('fractional', 12.5));

  await repository.pullChanges();

  expect(repository.store.getState().cursors.transactions).toBeUndefined();
});
