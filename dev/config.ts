import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix stops the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-daparte';

export const LOOPBACK_HOST = '127.0.0.1';

const {auth, firestore, functions, hub} = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  hub: hub.port,
  smtp: 2525,
  inbox: 2580,
  metro: 8081,
  preview: 5173,
};

export function getLocalUrl(service: keyof typeof PORTS): string {
  return `http://${LOOPBACK_HOST}:${PORTS[service]}`;
}
