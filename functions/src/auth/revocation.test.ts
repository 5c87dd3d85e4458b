import {setUpBackend} from '../../../test/server/setUpBackend';
import {signInAsUser} from '../../../test/server/signIn';
import {verifyCaller} from '../core/verifyCaller';
import {revokeAccess} from './revocation';

const {dependencies, createUser} = setUpBackend();
const {auth} = dependencies;

test('closes the functions to an unexpired ID token', async () => {
  const userId = await createUser();
  const idToken = await signInAsUser(auth, userId);

  await revokeAccess(dependencies, userId);

  await expect(verifyCaller(auth, `Bearer ${idToken}`)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('prevents a new sign-in', async () => {
  const userId = await createUser();

  await revokeAccess(dependencies, userId);

  await expect(signInAsUser(auth, userId)).rejects.toThrow('USER_DISABLED');
});

test('succeeds for a user who is already deleted', async () => {
  await expect(revokeAccess(dependencies, 'deleted-user')).resolves.toBeUndefined();
});
