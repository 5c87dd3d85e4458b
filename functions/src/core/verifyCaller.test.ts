import {setUpBackend} from '../../../test/server/setUpBackend';
import {signInAsUser} from '../../../test/server/signIn';
import {claimAccount} from '../auth/claimAccount';
import {verifyCaller} from './verifyCaller';

const {dependencies, createUser} = setUpBackend();
const otherProject = setUpBackend();
const {auth} = dependencies;

async function createAuthorization(userId: string): Promise<string> {
  return `Bearer ${await signInAsUser(auth, userId)}`;
}

async function expectUnauthenticated(authorization: string | undefined) {
  await expect(verifyCaller(auth, authorization)).rejects.toMatchObject({code: 'unauthenticated'});
}

test('returns the user id of a valid token', async () => {
  const userId = await createUser();

  expect(await verifyCaller(auth, await createAuthorization(userId))).toBe(userId);
});

test.each([undefined, 'Bearer ', 'Basic dXNlcg==', 'Bearer not-a-token'])(
  'refuses the header %p',
  async authorization => {
    await expectUnauthenticated(authorization);
  },
);

test('refuses a token of another project', async () => {
  const idToken = await signInAsUser(otherProject.dependencies.auth, await createUser());

  await expectUnauthenticated(`Bearer ${idToken}`);
});

test('refuses the token of a deleted user', async () => {
  const userId = await createUser();
  const authorization = await createAuthorization(userId);
  await auth.deleteUser(userId);

  await expectUnauthenticated(authorization);
});

test('refuses a revoked token', async () => {
  const authorization = await createAuthorization(await createUser({email: 'owner@example.com'}));
  await claimAccount(dependencies, 'owner@example.com');

  await expectUnauthenticated(authorization);
});

test('rethrows an Auth outage, so that the app keeps its session', async () => {
  const outage = new Error('connection reset');
  jest.spyOn(auth, 'verifyIdToken').mockRejectedValueOnce(outage);

  await expect(verifyCaller(auth, 'Bearer token')).rejects.toBe(outage);
});
