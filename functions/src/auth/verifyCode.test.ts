import {getErrorDetails} from '../../../domain/errors/AppError';
import {createSignInFlow} from '../../../test/factories/auth';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {signInWithCustomToken} from '../../../test/server/signIn';

const {dependencies: core, setClock} = setUpBackend();

function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function createFlowAfterFailures(failureCount: number) {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode();
  for (let index = 0; index < failureCount; index += 1) {
    await expect(submitCode(getIncorrectCode(code))).rejects.toThrow();
  }
  return {code, requestCode, submitCode};
}

async function listErrorCodes(attempts: Promise<unknown>[]) {
  const results = await Promise.allSettled(attempts);
  return results
    .filter(result => result.status === 'rejected')
    .map(result => getErrorDetails(result.reason).code)
    .sort();
}

test('returns a token that signs in the owner of the address', async () => {
  const {email, requestCode, submitCode} = createSignInFlow(core);

  const {customToken} = await submitCode(await requestCode());

  const idToken = await signInWithCustomToken(core.auth, customToken);
  expect(await core.auth.verifyIdToken(idToken)).toMatchObject({email, email_verified: true});
});

test('refuses an incorrect code', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);

  await expect(submitCode(getIncorrectCode(await requestCode()))).rejects.toMatchObject({
    code: 'signInCodeIncorrect',
  });
});

test('refuses the code of another address', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode({email: 'other@example.com'});

  await expect(submitCode(code)).rejects.toMatchObject({code: 'signInCodeExpired'});
});

test('accepts a code just before 10 minutes', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode();
  setClock('2026-10-15T10:09:59.999Z');

  expect(await submitCode(code)).toHaveProperty('customToken');
});

test('refuses a code after 10 minutes', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode();
  setClock('2026-10-15T10:10:00.000Z');

  await expect(submitCode(code)).rejects.toMatchObject({code: 'signInCodeExpired'});
});

test('refuses a used code', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode();
  await submitCode(code);

  await expect(submitCode(code)).rejects.toMatchObject({code: 'signInCodeExpired'});
});

test('accepts one of two concurrent uses', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const code = await requestCode();

  expect(await listErrorCodes([submitCode(code), submitCode(code)])).toEqual(['signInCodeExpired']);
});

test('accepts the correct code on the fifth attempt', async () => {
  const {code, submitCode} = await createFlowAfterFailures(4);

  expect(await submitCode(code)).toHaveProperty('customToken');
});

test('refuses the correct code on the sixth attempt', async () => {
  const {code, submitCode} = await createFlowAfterFailures(5);

  await expect(submitCode(code)).rejects.toMatchObject({code: 'signInCodeLocked'});
});

test('accepts a new code after five failures', async () => {
  const {requestCode, submitCode} = await createFlowAfterFailures(5);

  expect(await submitCode(await requestCode())).toHaveProperty('customToken');
});

test('compares only five of seven concurrent attempts from different callers', async () => {
  const {requestCode, submitCode} = createSignInFlow(core);
  const incorrectCode = getIncorrectCode(await requestCode());

  const errorCodes = await listErrorCodes(
    Array.from({length: 7}, (_, index) => submitCode(incorrectCode, `192.0.2.${index}`)),
  );

  expect(errorCodes).toEqual([
    ...Array(5).fill('signInCodeIncorrect'),
    ...Array(2).fill('signInCodeLocked'),
  ]);
});

test('limits the attempts of one caller across codes', async () => {
  const {requestCode, submitCode} = createSignInFlow(core, {attemptsPerCaller: 1});
  await submitCode(await requestCode());

  await expect(submitCode(await requestCode())).rejects.toMatchObject({code: 'rateLimited'});
});
