import {FirebaseError} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {sendRequest} from './sendRequest';

function createAuth() {
  return {currentUser: {getIdToken: jest.fn().mockResolvedValue('token')}} as unknown as Auth;
}

function sendFailingRequest(firebaseCode: string, auth = createAuth()) {
  return sendRequest(auth, () => Promise.reject(new FirebaseError(firebaseCode, 'failed'))).catch(
    error => error,
  );
}

test('ends a stalled request after its timeout', async () => {
  jest.useFakeTimers();
  const result = sendRequest(createAuth(), () => new Promise(() => {})).catch(error => error);

  jest.advanceTimersByTime(20_000);

  expect(await result).toMatchObject({code: 'networkUnavailable'});
});

test.each(['unknown', 'auth/network-request-failed', 'functions/internal'])(
  'reads %s as a network failure',
  async firebaseCode => {
    expect(await sendFailingRequest(firebaseCode)).toMatchObject({code: 'networkUnavailable'});
  },
);

test('refreshes the token after a denied request', async () => {
  const auth = createAuth();

  await sendFailingRequest('permission-denied', auth);

  expect(auth.currentUser?.getIdToken).toHaveBeenCalledWith(true);
});
