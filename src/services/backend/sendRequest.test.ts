import {FirebaseError} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {sendRequest} from './sendRequest';

function createAuth(getIdToken = async () => 'token') {
  return {currentUser: {getIdToken}} as unknown as Auth;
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

test.each(['unknown', 'resource-exhausted', 'auth/network-request-failed', 'functions/internal'])(
  'reads %s as a network failure',
  async firebaseCode => {
    expect(await sendFailingRequest(firebaseCode)).toMatchObject({code: 'networkUnavailable'});
  },
);

test('reads a denial of a valid session as a refusal', async () => {
  expect(await sendFailingRequest('permission-denied')).toMatchObject({code: 'permissionDenied'});
});

test('reads a denial of a revoked session as the end of the session', async () => {
  const auth = createAuth(() => Promise.reject(new FirebaseError('auth/user-token-expired', '')));

  expect(await sendFailingRequest('permission-denied', auth)).toMatchObject({
    code: 'unauthenticated',
  });
});
