import {requestDeletionContract} from '../../../domain/account/contracts';
import {AppError} from '../../../domain/errors/AppError';
import {refreshInvoicesContract} from '../../../domain/invoices/contracts';
import {buildIncomeInput, openTestRepository} from '../../../test/factories/repository';

const OFFLINE = new AppError('networkUnavailable', 'offline');

beforeEach(() => jest.useFakeTimers());

async function setUpRepository() {
  const repository = await openTestRepository();
  const {functions, remoteStore} = repository.services;
  return {
    repository,
    callFunction: jest.spyOn(functions, 'callFunction').mockResolvedValue({pendingCount: 0}),
    listChanges: jest.spyOn(remoteStore, 'listChanges'),
    writeFields: jest.spyOn(remoteStore, 'writeFields'),
  };
}

test('pulls only the collections that a function changes', async () => {
  const {repository, listChanges} = await setUpRepository();

  await repository.callFunction(refreshInvoicesContract, {});

  expect(listChanges.mock.calls.map(([, collection]) => collection)).toEqual(['invoices']);
});

test('pulls the account after a refusal', async () => {
  const {repository, callFunction, listChanges} = await setUpRepository();
  callFunction.mockRejectedValue(new AppError('premiumRequired', 'plan is free'));

  await repository.callFunction(refreshInvoicesContract, {}).catch(() => {});

  expect(listChanges.mock.calls.map(([, collection]) => collection)).toContain('account');
});

test('makes up for a failed pull in the next one', async () => {
  const {repository, listChanges} = await setUpRepository();
  await repository.writeOnServer(buildIncomeInput('a'));
  listChanges.mockRejectedValueOnce(OFFLINE);
  await repository.pullChanges(['transactions']);

  await repository.pullChanges(['invoices']);

  expect(repository.listTransactions()).toHaveLength(1);
});

test('does not call a function ahead of a write that could not be sent', async () => {
  const {repository, writeFields} = await setUpRepository();
  writeFields.mockRejectedValue(OFFLINE);
  await repository.saveRecord('transactions', buildIncomeInput('a'));

  await expect(repository.callFunction(refreshInvoicesContract, {})).rejects.toMatchObject({
    code: 'networkUnavailable',
  });
});

test('does not call a function once the user has signed out', async () => {
  const {repository, callFunction} = await setUpRepository();
  await repository.close();

  await repository.callFunction(requestDeletionContract, {}).catch(() => {});

  expect(callFunction).not.toHaveBeenCalled();
});

test('does not send a write that was waiting for a pull when the session ended', async () => {
  const {repository, listChanges, writeFields} = await setUpRepository();
  listChanges.mockReturnValue(new Promise(resolve => setTimeout(() => resolve([]), 5000)));
  void repository.pullChanges();
  await repository.saveRecord('transactions', buildIncomeInput('a'));

  await repository.close();
  await jest.advanceTimersByTimeAsync(5000);

  expect(writeFields).not.toHaveBeenCalled();
});
