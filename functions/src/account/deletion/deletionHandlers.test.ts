import {buildIssuedInvoice} from '../../../../test/factories/invoices';
import {setUpBackend} from '../../../../test/server/setUpBackend';
import {storeDocuments, withMediaStore} from '../../../../test/server/storeDocuments';
import {openCollection} from '../../core/records';
import {confirmExport, createExport} from '../export/exportHandlers';
import {cancelDeletion, getDeletionStatus, requestDeletion} from './deletionHandlers';
import {processDeletions} from './processDeletions';

const REQUEST_TIME = '2026-10-15T10:00:00.000Z';
const DUE_TIME = '2026-10-29T10:00:00.000Z';

const {dependencies, setClock, createUser} = setUpBackend(REQUEST_TIME);

async function createUserWithInvoice(): Promise<string> {
  const userId = await createUser();
  await storeDocuments(dependencies, userId);
  return userId;
}

async function saveExport(userId: string): Promise<void> {
  await createExport({...withMediaStore(dependencies), exportBaseUrl: ''}, userId);
  await confirmExport(dependencies, userId);
}

async function createPendingUser(): Promise<string> {
  const userId = await createUser();
  await requestDeletion(dependencies, userId);
  return userId;
}

async function runJobAt(timestamp: string): Promise<void> {
  setClock(timestamp);
  await processDeletions(dependencies);
}

test('requires an export from a user with an issued invoice', async () => {
  const userId = await createUserWithInvoice();

  await expect(requestDeletion(dependencies, userId)).rejects.toMatchObject({
    code: 'exportRequired',
  });
});

test('accepts the request after an export', async () => {
  const userId = await createUserWithInvoice();
  await saveExport(userId);

  expect(await requestDeletion(dependencies, userId)).toEqual({deletionRequestedAt: REQUEST_TIME});
});

test('requires a new export after another invoice is issued', async () => {
  const userId = await createUserWithInvoice();
  await saveExport(userId);
  await openCollection(dependencies.firestore, userId, 'invoices').setRecord(
    buildIssuedInvoice({id: 'invoice-2'}),
  );

  await expect(requestDeletion(dependencies, userId)).rejects.toMatchObject({
    code: 'exportRequired',
  });
});

test('keeps the first date when the request is repeated', async () => {
  const userId = await createPendingUser();

  setClock('2026-10-20T10:00:00.000Z');

  expect(await requestDeletion(dependencies, userId)).toEqual({deletionRequestedAt: REQUEST_TIME});
});

test('leaves the account open for 14 days', async () => {
  const userId = await createPendingUser();

  await runJobAt('2026-10-29T09:59:00.000Z');

  expect(await getDeletionStatus(dependencies, userId)).toEqual({isDeleted: false});
});

test('reports the account as deleted once the job has closed it', async () => {
  const userId = await createPendingUser();

  await runJobAt(DUE_TIME);

  expect(await getDeletionStatus(dependencies, userId)).toEqual({isDeleted: true});
});

test('reports an account without an Auth user as deleted', async () => {
  expect(await getDeletionStatus(dependencies, 'erased-user')).toEqual({isDeleted: true});
});

test('keeps the account of a user who cancelled', async () => {
  const userId = await createPendingUser();
  await cancelDeletion(dependencies, userId);

  await runJobAt(DUE_TIME);

  expect(await getDeletionStatus(dependencies, userId)).toEqual({isDeleted: false});
});

test('refuses a cancellation once the job has started', async () => {
  const userId = await createPendingUser();

  await runJobAt(DUE_TIME);

  await expect(cancelDeletion(dependencies, userId)).rejects.toMatchObject({
    code: 'deletionStarted',
  });
});
