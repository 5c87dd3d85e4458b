import {assertFails} from '@firebase/rules-unit-testing';
import {setUpRules} from './setUpRules';

const {dependencies, connectAsUser, connectSignedOut} = setUpRules();

const SERVER_COLLECTION_PATHS = [
  'deletions',
  'exports',
  'invoiceGateway',
  'purchases',
  'retainedInvoices',
  'revocations',
  'shares',
  'shares/owner/contentChunks',
  'signInCodes',
  'signInRateLimits',
  'users',
  'users/owner/imports/import-1/undoLog',
  'users/owner/invoiceCounters',
  'users/owner/invoiceFiles',
  'users/owner/invoiceSubmissions',
  'users/owner/media',
  'users/owner/media/receipt-1-jpg/chunks',
];

// `minAuthTimeSeconds` keeps the owner's session valid when this is stored in `revocations`.
const storedData = {userId: 'owner', minAuthTimeSeconds: 0};

beforeAll(async () => {
  for (const path of SERVER_COLLECTION_PATHS) {
    await dependencies.firestore.doc(`${path}/owner`).set(storedData);
  }
});

describe.each([
  {caller: 'the owner', connectClient: () => connectAsUser('owner')},
  {caller: 'another user', connectClient: () => connectAsUser('other-user')},
  {caller: 'a signed-out client', connectClient: connectSignedOut},
])('$caller', ({connectClient}) => {
  test.each(SERVER_COLLECTION_PATHS)('cannot get a document of %s', async path => {
    await assertFails(connectClient().doc(`${path}/owner`).get());
  });

  test.each(SERVER_COLLECTION_PATHS)('cannot list %s', async path => {
    await assertFails(connectClient().collection(path).where('userId', '==', 'owner').get());
  });

  test.each(SERVER_COLLECTION_PATHS)('cannot create a document of %s', async path => {
    await assertFails(connectClient().doc(`${path}/new`).set(storedData));
  });

  test.each(SERVER_COLLECTION_PATHS)('cannot update a document of %s', async path => {
    await assertFails(connectClient().doc(`${path}/owner`).set(storedData));
  });

  test.each(SERVER_COLLECTION_PATHS)('cannot delete a document of %s', async path => {
    await assertFails(connectClient().doc(`${path}/owner`).delete());
  });
});
