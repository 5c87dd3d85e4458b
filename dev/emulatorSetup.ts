import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseSetup} from '../src/services/backend/createFirebaseServices';
import {getLocalUrl, LOOPBACK_HOST, PORTS, PROJECT_ID} from './config';

/** Points the app's Firebase clients at the local emulators. */
export const EMULATOR_SETUP: FirebaseSetup = {
  options: {projectId: PROJECT_ID, apiKey: 'emulator'},
  configureClients({auth, firestore, functions}) {
    connectAuthEmulator(auth, getLocalUrl('auth'), {disableWarnings: true});
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);
  },
};
