import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CoreDependencies} from './dependencies';
import {memoize} from './memoize';

export const getCoreDependencies = memoize((): CoreDependencies => {
  const app = initializeApp();
  return {auth: getAuth(app), firestore: getFirestore(app), getNowMs: Date.now};
});
