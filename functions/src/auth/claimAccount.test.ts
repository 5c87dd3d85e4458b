import {randomUUID} from 'node:crypto';
import type {CreateRequest} from 'firebase-admin/auth';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {signInAsUser, signInWithPassword} from '../../../test/server/signIn';
import {openCollection} from '../core/records';
import {claimAccount} from './claimAccount';

const {dependencies} = setUpBackend();
const {auth} = dependencies;
const PASSWORD = 'registered-password';

async function registerByPassword(overrides: CreateRequest = {}) {
  const email = `${randomUUID()}@example.com`;
  const {uid} = await auth.createUser({email, password: PASSWORD, ...overrides});
  return {email, userId: uid};
}

test('creates a verified user for a new address', async () => {
  const {userId} = await claimAccount(dependencies, 'new@example.com');

  expect(await auth.getUser(userId)).toMatchObject({email: 'new@example.com', emailVerified: true});
});

test('keeps the password of a verified account', async () => {
  const {email} = await registerByPassword({emailVerified: true});

  await claimAccount(dependencies, email);

  expect(await signInWithPassword(auth, email, PASSWORD)).toEqual(expect.any(String));
});

test('refuses a disabled account', async () => {
  const {email} = await registerByPassword({disabled: true});

  await expect(claimAccount(dependencies, email)).rejects.toMatchObject({code: 'accountDisabled'});
});

describe('an unverified account', () => {
  test('keeps its user id and reports the claim', async () => {
    const {email, userId} = await registerByPassword();

    expect(await claimAccount(dependencies, email)).toEqual({userId, wasClaimed: true});
  });

  test('loses its password', async () => {
    const {email} = await registerByPassword();

    await claimAccount(dependencies, email);

    await expect(signInWithPassword(auth, email, PASSWORD)).rejects.toThrow('INVALID_PASSWORD');
  });

  test('loses the IBAN that its invoices would show', async () => {
    const {email, userId} = await registerByPassword();
    const issuer = openCollection(dependencies.firestore, userId, 'issuer');
    await issuer.setRecord({id: 'main', iban: 'IT60X0542811101000000123456'});

    await claimAccount(dependencies, email);

    expect((await issuer.getRecord('main')).iban).toBe('');
  });

  test('loses a session that began a moment earlier', async () => {
    const {email} = await registerByPassword();
    const idToken = await signInWithPassword(auth, email, PASSWORD);

    await claimAccount(dependencies, email);

    await expect(auth.verifyIdToken(idToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  test('accepts a session that begins immediately afterwards', async () => {
    const {email, userId} = await registerByPassword();

    await claimAccount(dependencies, email);

    const idToken = await signInAsUser(auth, userId);
    expect(await auth.verifyIdToken(idToken, true)).toMatchObject({uid: userId});
  });

  test('loses its credentials only at the first claim', async () => {
    const {email} = await registerByPassword();
    await claimAccount(dependencies, email);

    expect(await claimAccount(dependencies, email)).toMatchObject({wasClaimed: false});
  });
});
