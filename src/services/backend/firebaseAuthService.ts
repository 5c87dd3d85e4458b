import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import {getErrorDetails} from '../../../domain/errors/AppError';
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
    async sendPasswordReset(email, locale) {
      auth.languageCode = locale;
      try {
        await sendRequest(auth, () => sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address gets the same answer as a known one.
        if (getErrorDetails(error).code !== 'credentialsInvalid') {
          throw error;
        }
      }
    },
    signOut: () => sendRequest(auth, () => signOut(auth)),
    subscribeToSessionEnd: listener =>
      onAuthStateChanged(auth, user => {
        if (!user) {
          listener();
        }
      }),
  };
}
