import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore/lite';
import {getFunctions, type Functions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {createFirebaseAuthService} from './firebaseAuthService';
import {createFirebaseFunctionsClient} from './firebaseFunctionsClient';
import {createFirestoreRemoteStore} from './firestoreRemoteStore';

export interface FirebaseSetup {
  options: FirebaseOptions;
  /** Runs before the first request, which is when the SDK accepts other endpoints. */
  configureClients?: (clients: {auth: Auth; firestore: Firestore; functions: Functions}) => void;
}

export function createFirebaseServices(
  {options, configureClients}: FirebaseSetup,
  persistence: Persistence,
) {
  const app = initializeApp(options);
  const auth = initializeAuth(app, {persistence});
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  configureClients?.({auth, firestore, functions});
  return {
    auth: createFirebaseAuthService(auth),
    functions: createFirebaseFunctionsClient(functions, auth),
    remoteStore: createFirestoreRemoteStore(firestore, auth),
  };
}
