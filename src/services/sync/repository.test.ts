import {AppError} from '../../../domain/errors/AppError';
import {buildIncomeInput, openTestRepository} from '../../../test/factories/repository';
import {openRepository} from './repository';

const OFFLINE = new AppError('networkUnavailable', 'offline');
const DENIED = new AppError('permissionDenied', 'denied');

beforeEach(() => jest.useFakeTimers());

/** Returns a repository with one saved income, whose writes the server answers with `error`. */
async function openWithFailedWrite(error: AppError) {
  const repository = await openTestRepository();
  const writeFields = jest
    .spyOn(repository.services.remoteStore, 'writeFields')
    .mockRejectedValue(error);
  await repository.saveRecord('transactions', buildIncomeInput('a'));
  await jest.advanceTimersByTimeAsync(0);
  return {repository, writeFields};
}

test('shows a record saved offline as waiting', async () => {
  const {repository} = await openWithFailedWrite(OFFLINE);

  expect(repository.getSyncState('a')?.status).toBe('waiting');
});

test('doubles the delay between retries', async () => {
  const {writeFields} = await openWithFailedWrite(OFFLINE);

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(writeFields).toHaveBeenCalledTimes(4);
});

test('sends a pending write after a restart', async () => {
  const {repository, writeFields} = await openWithFailedWrite(OFFLINE);
  await repository.close();
  writeFields.mockRestore();

  await (await openTestRepository(repository.services)).synchronize();

  expect(await repository.readFromServer('a')).toMatchObject({amountCents: 10_000});
});

test('keeps a refusal beside its record', async () => {
  const {repository} = await openWithFailedWrite(DENIED);

  expect(repository.getSyncState('a')).toMatchObject({
    status: 'refused',
    error: {code: 'permissionDenied'},
  });
});

test('sends other records after a refusal', async () => {
  const {repository, writeFields} = await openWithFailedWrite(DENIED);
  writeFields.mockRestore();

  await repository.saveRecord('transactions', buildIncomeInput('b'));
  await repository.synchronize();

  expect(await repository.readFromServer('b')).not.toBeNull();
});

test('replaces a refused write when the record is saved again', async () => {
  const {repository, writeFields} = await openWithFailedWrite(DENIED);
  writeFields.mockRestore();

  await repository.saveRecord('transactions', buildIncomeInput('a', 500));
  await repository.synchronize();

  expect(await repository.readFromServer('a')).toMatchObject({amountCents: 500});
});

test('resends a refused write on request', async () => {
  const {repository, writeFields} = await openWithFailedWrite(DENIED);
  writeFields.mockRestore();

  await repository.retryRefused({collection: 'transactions', id: 'a'});
  await jest.advanceTimersByTimeAsync(0);

  expect(await repository.readFromServer('a')).not.toBeNull();
});

test('removes a discarded record that the server never had', async () => {
  const {repository} = await openWithFailedWrite(DENIED);

  await repository.discardChanges({collection: 'transactions', id: 'a'});

  expect(repository.listTransactions()).toEqual([]);
});

test('restores the server version of a discarded record', async () => {
  const {repository, writeFields} = await openWithFailedWrite(DENIED);
  writeFields.mockRestore();
  await repository.writeOnServer(buildIncomeInput('a', 700));

  await repository.discardChanges({collection: 'transactions', id: 'a'});

  expect(repository.listTransactions()).toMatchObject([{amountCents: 700}]);
});

test('applies only server-owned fields to a record with a pending write', async () => {
  const {repository, writeFields} = await openWithFailedWrite(OFFLINE);
  writeFields.mockRestore();
  await repository.writeOnServer({...buildIncomeInput('a', 700), importId: 'import-1'});

  await repository.pullChanges();

  expect(repository.listTransactions()).toMatchObject([
    {amountCents: 10_000, importId: 'import-1'},
  ]);
});

test('turns a repeated unexplained failure into a refusal', async () => {
  const {repository} = await openWithFailedWrite(new AppError('unknown', 'server error'));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(repository.getSyncState('a')?.status).toBe('refused');
});

test('sends no server-owned field', async () => {
  const repository = await openTestRepository();

  await repository.saveRecord('transactions', {...buildIncomeInput('a'), importId: 'import-1'});
  await repository.synchronize();

  expect(await repository.readFromServer('a')).not.toHaveProperty('importId');
});

test('rejects a save that storage fails, without showing the record', async () => {
  const repository = await openTestRepository();
  jest.spyOn(repository.services.storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await expect(repository.saveRecord('transactions', buildIncomeInput('a'))).rejects.toMatchObject({
    code: 'storageFailed',
  });
  expect(repository.listTransactions()).toEqual([]);
});

test('shows another user nothing of the stored data', async () => {
  const {repository} = await openWithFailedWrite(OFFLINE);

  const {store} = await openRepository('user-2', repository.services);

  expect(store.getState().tables.transactions.size).toBe(0);
});
