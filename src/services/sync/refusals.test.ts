import {AppError} from '../../../domain/errors/AppError';
import {removeMediaContract, uploadMediaContract} from '../../../domain/receipts/contracts';
import {buildIncomeInput, openTestRepository} from '../../../test/factories/repository';
import type {OutboxRequest} from './outbox';
import {buildCall, buildUpload, buildWrite} from './outboxRequests';

const DENIED = new AppError('permissionDenied', 'denied');
const RECORD = {collection: 'transactions', id: 'a'} as const;
const OTHER_RECORD = {collection: 'transactions', id: 'b'} as const;

const WRITE = buildWrite('transactions', buildIncomeInput('a', 100));
const EDIT = buildWrite('transactions', buildIncomeInput('a', 200));
const DELETION = buildWrite('transactions', {
  ...buildIncomeInput('a', 100),
  deletedAt: '2026-03-02T10:00:00.000Z',
});
const CALL = buildCall(removeMediaContract, {key: 'a-jpg'}, {record: RECORD});
const DEPENDENT_CALL = {...CALL, record: OTHER_RECORD, dependencies: [RECORD]};
const UPLOAD = buildUpload(
  uploadMediaContract,
  {key: 'a-jpg', contentType: 'image/jpeg'},
  {record: RECORD, filePath: 'a.jpg'},
);

beforeEach(() => jest.useFakeTimers());

async function setUpRepository() {
  const repository = await openTestRepository();
  return {
    repository,
    writeFields: jest.spyOn(repository.services.remoteStore, 'writeFields'),
    callFunction: jest.spyOn(repository.services.functions, 'callFunction'),
    async sendRequests(...requests: OutboxRequest[]) {
      await repository.commitRequests(requests);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('a refused write', () => {
  test('gives way to an edit that was queued behind it', async () => {
    const {repository, writeFields, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValueOnce(DENIED);

    await sendRequests(WRITE, EDIT);

    expect(await repository.readFromServer('a')).toMatchObject({amountCents: 200});
  });

  test('holds a call that is queued afterwards', async () => {
    const {writeFields, callFunction, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValue(DENIED);
    await sendRequests(WRITE);

    await sendRequests(CALL);

    expect(callFunction).not.toHaveBeenCalled();
  });

  test('is corrected on the server before its dependent call runs', async () => {
    const {repository, writeFields, callFunction, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValueOnce(DENIED);
    callFunction.mockImplementation(() => repository.readFromServer('a'));
    await sendRequests(WRITE, DEPENDENT_CALL);

    await sendRequests(EDIT);

    expect(await callFunction.mock.results[0]?.value).toMatchObject({amountCents: 200});
  });

  test('is shown beside the record that depends on it', async () => {
    const {repository, writeFields, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValue(DENIED);

    await sendRequests(WRITE, DEPENDENT_CALL);

    expect(repository.getSyncState('b')?.status).toBe('refused');
  });

  test('is retried from the record that depends on it', async () => {
    const {repository, writeFields, callFunction, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValueOnce(DENIED);
    await sendRequests(WRITE, DEPENDENT_CALL);

    await repository.retryRefused(OTHER_RECORD);
    await jest.advanceTimersByTimeAsync(0);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  test('is not discarded with an edit that is saved meanwhile', async () => {
    const {repository, writeFields, sendRequests} = await setUpRepository();
    writeFields.mockRejectedValueOnce(DENIED);
    await sendRequests(WRITE);

    await Promise.all([repository.discardChanges(RECORD), sendRequests(EDIT)]);

    expect(repository.listTransactions()).toMatchObject([{amountCents: 200}]);
  });
});

test('a refused deletion brings the record back', async () => {
  const {repository, writeFields, sendRequests} = await setUpRepository();
  await sendRequests(WRITE);
  writeFields.mockRejectedValue(DENIED);

  await sendRequests(EDIT, DELETION);

  expect(repository.listTransactions()).toMatchObject([{amountCents: 100}]);
});

describe('a refused call', () => {
  test('does not hold an edit that was queued behind it', async () => {
    const {repository, callFunction, sendRequests} = await setUpRepository();
    callFunction.mockRejectedValue(DENIED);

    await sendRequests(WRITE, CALL, EDIT);

    expect(await repository.readFromServer('a')).toMatchObject({amountCents: 200});
  });

  test('leaves the outbox if its record is deleted', async () => {
    const {repository, callFunction, sendRequests} = await setUpRepository();
    callFunction.mockRejectedValue(DENIED);

    await sendRequests(DELETION, CALL);

    expect(repository.store.getState().outbox).toEqual([]);
  });
});

describe('a refused upload', () => {
  test('stays when its record is edited', async () => {
    const {repository, callFunction, sendRequests} = await setUpRepository();
    callFunction.mockRejectedValue(DENIED);
    await sendRequests(UPLOAD, WRITE);

    await sendRequests(EDIT);

    expect(repository.getSyncState('a')?.status).toBe('refused');
  });

  test('gives way to a new upload', async () => {
    const {repository, callFunction, sendRequests} = await setUpRepository();
    callFunction.mockRejectedValueOnce(DENIED);
    await sendRequests(UPLOAD, WRITE);

    await sendRequests(UPLOAD, EDIT);

    expect(repository.store.getState().outbox).toEqual([]);
  });
});
