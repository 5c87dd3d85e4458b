import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {PROJECT_ID} from '../config';
import {ADMIN_ENVIRONMENT} from './environment';

/** Connects the Admin SDK to the running emulators. Each `projectId` has its own data. */
export function connectAdmin(projectId = PROJECT_ID) {
  Object.assign(process.env, ADMIN_ENVIRONMENT);
  const app = initializeApp({projectId}, randomUUID());
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getNowMs: Date.now,
    disconnect: () => deleteApp(app),
  };
}
