import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {buildInvoice} from '../../../../test/factories/invoices';
import {setUpSharing} from '../../../../test/server/setUpSharing';
import {INVOICE_XML} from '../../../../test/server/storeDocuments';
import {getPurchaseDocument} from '../../billing/purchases';
import {confirmExport, createExport} from '../export/exportHandlers';
import {requestDeletion} from './deletionHandlers';
import {processDeletions} from './processDeletions';
import {purgeExpiredDocuments} from './purgeExpiredDocuments';

const CLOSING_TIME = '2026-10-29T10:00:00.000Z';
const ERASURE_TIME = '2026-10-29T12:00:00.000Z';

const {core, setClock, createSender} = setUpSharing();
const {auth, firestore} = core;

/** Walks every collection, and returns the documents whose path or data contains `userId`. */
async function listUserPaths(userId: string, parent: Firestore | DocumentReference = firestore) {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      const data = (await document.get()).data();
      if (data && JSON.stringify([document.path, data]).includes(userId)) {
        paths.push(document.path);
      }
      paths.push(...(await listUserPaths(userId, document)));
    }
  }
  return paths;
}

/** The user has records, media, an issued and a draft invoice, a share, an export and a purchase. */
async function createPendingUser(): Promise<string> {
  const {userId, dependencies, getCollection, sendShare} = await createSender();
  await getCollection('invoices').setRecord(buildInvoice({id: 'draft-1'}));
  await getPurchaseDocument(firestore, `purchase-of-${userId}`).set({userId});
  await sendShare();
  await createExport({...dependencies, exportBaseUrl: ''}, userId);
  await confirmExport(core, userId);
  await requestDeletion(core, userId);
  return userId;
}

async function runJobAt(...timestamps: string[]): Promise<void> {
  for (const timestamp of timestamps) {
    setClock(timestamp);
    await processDeletions(core);
  }
}

afterEach(() => jest.restoreAllMocks());

test('leaves nothing of the user in any collection but the issued invoices', async () => {
  const userId = await createPendingUser();

  await runJobAt(CLOSING_TIME, ERASURE_TIME);

  expect(await listUserPaths(userId)).toEqual([`retainedInvoices/${userId}-invoice-1`]);
});

test('finishes an interrupted deletion in the next run', async () => {
  const userId = await createPendingUser();
  jest.spyOn(logger, 'error').mockImplementation();
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

  await runJobAt(CLOSING_TIME, ERASURE_TIME, '2026-10-29T13:00:00.000Z');

  await expect(auth.getUser(userId)).rejects.toMatchObject({code: 'auth/user-not-found'});
});

test('keeps access revoked while an ID token can still be valid', async () => {
  const userId = await createPendingUser();

  await runJobAt(CLOSING_TIME, '2026-10-29T11:00:00.000Z');

  expect((await firestore.doc(`revocations/${userId}`).get()).exists).toBe(true);
});

test('retains the XML of an issued invoice', async () => {
  const userId = await createPendingUser();

  await runJobAt(CLOSING_TIME, ERASURE_TIME);

  const retainedInvoice = await firestore.doc(`retainedInvoices/${userId}-invoice-1`).get();
  expect(String(retainedInvoice.get('file.content'))).toBe(INVOICE_XML);
});

test('leaves another user’s share open', async () => {
  await createPendingUser();
  setClock('2026-10-20T10:00:00.000Z');
  const {sendShare, openLink} = await createSender();
  const token = await sendShare();

  await runJobAt(CLOSING_TIME, ERASURE_TIME);

  expect((await openLink(token)).status).toBe(200);
});

test.each([
  {timestamp: '2036-12-31T22:59:00.000Z', isRetained: true},
  {timestamp: '2036-12-31T23:00:00.000Z', isRetained: false},
])('an invoice of 2026 is retained at $timestamp: $isRetained', async ({timestamp, isRetained}) => {
  const userId = await createPendingUser();
  await runJobAt(CLOSING_TIME, ERASURE_TIME);

  setClock(timestamp);
  await purgeExpiredDocuments(core);

  expect((await firestore.doc(`retainedInvoices/${userId}-invoice-1`).get()).exists).toBe(
    isRetained,
  );
});
