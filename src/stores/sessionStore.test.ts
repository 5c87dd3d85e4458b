import {buildIncomeInput} from '../../test/factories/repository';
import {createFakeServices, FAKE_USER} from '../../test/fakes/services';
import {createSessionStore} from './sessionStore';

beforeEach(() => jest.useFakeTimers());

async function signInWithRecord() {
  const services = createFakeServices();
  const subscribeToSessionEnd = jest.spyOn(services.auth, 'subscribeToSessionEnd');
  const store = createSessionStore(services);
  await store.getState().startSession(FAKE_USER);
  await store.getState().session?.repository.saveRecord('transactions', buildIncomeInput('a'));
  return {services, store, endSessionOnServer: subscribeToSessionEnd.mock.calls[0]![0]};
}

test('restores a held session from storage', async () => {
  const {services} = await signInWithRecord();
  const store = createSessionStore(services);

  await store.getState().restoreSession();

  expect(store.getState().session).toMatchObject(FAKE_USER);
});

test('clears secure storage on the first run', async () => {
  const services = createFakeServices();
  await services.secureStorage.setItem('token', 'from an earlier installation');

  await createSessionStore(services).getState().restoreSession();

  expect(await services.secureStorage.getItem('token')).toBeNull();
});

test('reports unreadable storage as a failed start', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('database is locked'));
  const store = createSessionStore(services);

  await store.getState().restoreSession();

  expect(store.getState().status).toBe('failed');
});

test('removes the stored data of a user who signs out', async () => {
  const {services, store} = await signInWithRecord();

  await store.getState().signOut();

  expect(await services.storage.getAllKeys()).toEqual(['v1/preferences/user']);
});

test('cancels the reminders of a user who signs out', async () => {
  const {services, store} = await signInWithRecord();
  const cancelAllReminders = jest.spyOn(services.notifications, 'cancelAllReminders');

  await store.getState().signOut();

  expect(cancelAllReminders).toHaveBeenCalled();
});

test('closes a session that the server ended', async () => {
  const {store, endSessionOnServer} = await signInWithRecord();

  endSessionOnServer();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toMatchObject({session: null, hasExpired: true});
});

test('keeps the records of an expired session for the next sign-in', async () => {
  const {store, endSessionOnServer} = await signInWithRecord();
  endSessionOnServer();

  await store.getState().startSession(FAKE_USER);

  expect(store.getState().session?.repository.store.getState().tables.transactions.has('a')).toBe(
    true,
  );
});

test('keeps a record that is saved after signing in during a slow sign-out', async () => {
  const {services, store} = await signInWithRecord();
  const {getAllKeys} = services.storage;
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockImplementationOnce(() =>
      new Promise<void>(resolve => setTimeout(resolve, 5000)).then(getAllKeys),
    );
  void store.getState().signOut();
  await jest.advanceTimersByTimeAsync(0);

  void store
    .getState()
    .startSession(FAKE_USER)
    .then(() =>
      store.getState().session?.repository.saveRecord('transactions', buildIncomeInput('b')),
    );
  await jest.advanceTimersByTimeAsync(5000);

  expect(await getAllKeys()).toContain('v1/users/user-1/records/transactions/b');
});
