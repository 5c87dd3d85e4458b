import {deleteApp, getApp, setLogLevel} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {connectAdmin} from '../../dev/backend/connectAdmin';
import {EMULATOR_SETUP} from '../../dev/emulatorSetup';
import {createEmailAddress, TEST_PASSWORD} from '../../dev/seed/createAccount';
import {openCollection} from '../../functions/src/core/records';
import {createFirebaseServices} from '../../src/services/backend/createFirebaseServices';
import {openRepository} from '../../src/services/sync/repository';
import {buildIncomeInput} from '../factories/repository';
import {createFakeSyncServices} from '../fakes/syncServices';

const firebaseServices = createFirebaseServices(EMULATOR_SETUP, inMemoryPersistence);
const {auth, functions, remoteStore} = firebaseServices;
const admin = connectAdmin();

beforeAll(() => setLogLevel('error'));
afterAll(() => Promise.all([deleteApp(getApp()), admin.disconnect()]));

function signUpNewUser() {
  return auth.signUp(createEmailAddress(), TEST_PASSWORD);
}

function openDevice(userId: string) {
  return openRepository(userId, {...createFakeSyncServices(), ...firebaseServices});
}

async function signUpWithIncomes(ids: string[]) {
  const {userId} = await signUpNewUser();
  const device = await openDevice(userId);
  for (const id of ids) {
    await device.saveRecord('transactions', buildIncomeInput(id));
  }
  await device.synchronize();
  return userId;
}

test('a record saved on one device reaches another', async () => {
  const secondDevice = await openDevice(await signUpWithIncomes(['a']));

  await secondDevice.synchronize();

  expect(secondDevice.store.getState().tables.transactions.get('a')).toMatchObject({
    amountCents: 10_000,
  });
});

test('lists the changes after a position', async () => {
  const userId = await signUpWithIncomes(['c', 'b', 'a']);
  const [firstChange] = await remoteStore.listChanges(userId, 'transactions', {
    after: null,
    size: 1,
  });

  const changes = await remoteStore.listChanges(userId, 'transactions', {
    after: firstChange!.position,
    size: 5,
  });

  expect(changes.map(({position}) => position.id)).toEqual(['b', 'a']);
});

test('continues a page that ends among changes with one timestamp', async () => {
  const {userId} = await signUpNewUser();
  const {reference, buildDocument} = openCollection(admin.firestore, userId, 'transactions');
  const updatedAt = new Date('2026-03-01T10:00:00.123Z');
  for (const id of ['c', 'a', 'b']) {
    await reference.doc(id).set({...buildDocument(buildIncomeInput(id)), updatedAt});
  }

  const changes = await remoteStore.listChanges(userId, 'transactions', {
    after: {updatedAtMicros: updatedAt.getTime() * 1000, id: 'a'},
    size: 5,
  });

  expect(changes.map(({position}) => position.id)).toEqual(['b', 'c']);
});

test('a session that began with a password reset can call functions', async () => {
  const {userId} = await signUpNewUser();

  await auth.resetPassword(await admin.auth.createCustomToken(userId), 'another-password');

  expect(
    await functions.callFunction({name: 'refreshInvoices', input: {}, timeoutSeconds: 30}),
  ).toEqual({pendingCount: 0});
});

test('reports a write that the rules deny as permissionDenied', async () => {
  const {userId} = await signUpNewUser();

  await expect(
    remoteStore.writeFields(userId, {collection: 'account', id: 'main'}, {plan: 'premium'}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});

test('reports a write after sign-out as unauthenticated', async () => {
  const {userId} = await signUpNewUser();
  await auth.signOut();

  await expect(
    remoteStore.writeFields(userId, {collection: 'transactions', id: 'a'}, {}),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});

test('reads the error code of a function that refuses a call', async () => {
  await expect(
    functions.callFunction({name: 'issueCode', input: {}, timeoutSeconds: 30}),
  ).rejects.toMatchObject({code: 'invalidInput'});
});

test('reports a registered address as emailInUse', async () => {
  const {email} = await signUpNewUser();

  await expect(auth.signUp(email, TEST_PASSWORD)).rejects.toMatchObject({code: 'emailInUse'});
});
