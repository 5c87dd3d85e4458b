import {Timestamp} from 'firebase-admin/firestore';
import {createSignInFlow} from '../../../test/factories/auth';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {issueCode} from './issueCode';

jest.mock('firebase-functions/logger');

const {dependencies: core, createUser, setClock} = setUpBackend();

test('mails the code to the address', async () => {
  const {email, mailer, requestCode} = createSignInFlow(core);

  const code = await requestCode();

  expect(mailer.sentMessages).toMatchObject([
    {to: email, subject: `${code} is your Daparte code`, html: expect.stringContaining(code)},
  ]);
});

test('writes the mail in the chosen language', async () => {
  const {mailer, requestCode} = createSignInFlow(core);

  const code = await requestCode({locale: 'it'});

  expect(mailer.sentMessages[0]?.subject).toBe(`${code} è il tuo codice Daparte`);
});

test('stores only a hash, an attempt count and a 10-minute expiry', async () => {
  const codes = core.firestore.collection('signInCodes');
  await core.firestore.recursiveDelete(codes);

  await createSignInFlow(core).requestCode();

  expect((await codes.get()).docs.map(snapshot => snapshot.data())).toEqual([
    {
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(Date.parse('2026-10-15T10:10:00.000Z')),
    },
  ]);
});

test('gives the same answer for a known and an unknown address', async () => {
  const {dependencies, email} = createSignInFlow(core);
  await createUser({email});

  const results = [
    await issueCode(dependencies, '203.0.113.1', {email, locale: 'en'}),
    await issueCode(dependencies, '203.0.113.1', {email: 'unknown@example.com', locale: 'en'}),
  ];

  expect(results).toEqual([null, null]);
});

test('creates no user before the code is verified', async () => {
  const {email, requestCode} = createSignInFlow(core);

  await requestCode();

  await expect(core.auth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('reports a mail that could not be sent', async () => {
  const {mailer, requestCode} = createSignInFlow(core);
  jest.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('connection refused'));

  await expect(requestCode()).rejects.toMatchObject({code: 'signInCodeNotSent'});
});

describe('rate limits', () => {
  test('limits the codes for one address across callers', async () => {
    const {dependencies, email, requestCode} = createSignInFlow(core, {codesPerEmail: 1});
    await requestCode();

    await expect(issueCode(dependencies, '192.0.2.9', {email, locale: 'en'})).rejects.toMatchObject(
      {
        code: 'rateLimited',
      },
    );
  });

  test('limits the codes for one caller across addresses', async () => {
    const {requestCode} = createSignInFlow(core, {codesPerCaller: 1});
    await requestCode();

    await expect(requestCode({email: 'other@example.com'})).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  test('counts each caller separately', async () => {
    const {dependencies, email, mailer, requestCode} = createSignInFlow(core, {codesPerCaller: 1});
    await requestCode();

    await issueCode(dependencies, '192.0.2.9', {email, locale: 'en'});

    expect(mailer.sentMessages).toHaveLength(2);
  });

  test('counts concurrent requests', async () => {
    const {mailer, requestCode} = createSignInFlow(core, {codesPerCaller: 2});

    await Promise.allSettled([requestCode(), requestCode(), requestCode()]);

    expect(mailer.sentMessages).toHaveLength(2);
  });

  test('accepts requests again after one hour', async () => {
    const {mailer, requestCode} = createSignInFlow(core, {codesPerEmail: 1});
    await requestCode();
    setClock('2026-10-15T11:00:00.000Z');

    await requestCode();

    expect(mailer.sentMessages).toHaveLength(2);
  });
});
