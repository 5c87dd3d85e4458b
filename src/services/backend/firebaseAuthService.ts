import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import type {AuthService, AuthUser} from './AuthService';
import {sendRequest} from './sendRequest';

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function authenticateUser(request: () => Promise<UserCredential>): Promise<AuthUser> {
    const {user} = await sendRequest(auth, request);
    return {userId: user.uid, email: user.email ?? ''};
  }

  return {
    signUp: (email, password) =>
      authenticateUser(() => createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: (email, password) =>
      authenticateUser(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: customToken =>
      authenticateUser(() => signInWithCustomToken(auth, customToken)),
    resetPassword: (customToken, password) =>
      authenticateUser(async () => {
        const {user} = await signInWithCustomToken(auth, customToken);
        await updatePassword(user, password);
        // A password change revokes the sessions that began before it.
        return signInWithEmailAndPassword(auth, user.email ?? '', password);
      }),
    signOut: () => sendRequest(auth, () => signOut(auth)),
    subscribeToSessionEnd: listener =>
      onAuthStateChanged(auth, user => {
        if (!user) {
          listener();
        }
      }),
  };
}
