import {deleteApp, getApp, setLogLevel} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {EMULATOR_SETUP} from '../../dev/emulatorSetup';
import {createEmailAddress, TEST_PASSWORD} from '../../dev/seed/createAccount';
import {createFirebaseServices} from '../../src/services/backend/createFirebaseServices';
import {openRepository} from '../../src/services/sync/repository';
import {buildIncomeInput} from '../factories/repository';
import {createFakeSyncServices} from '../fakes/syncServices';

const firebaseServices = createFirebaseServices(EMULATOR_SETUP, inMemoryPersistence);
const {auth, functions, remoteStore} = firebaseServices;

beforeAll(() => setLogLevel('error'));
afterAll(() => deleteApp(getApp()));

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

test('accepts a password reset for an unknown address', async () => {
  await expect(auth.sendPasswordReset(createEmailAddress(), 'en')).resolves.toBeUndefined();
});
