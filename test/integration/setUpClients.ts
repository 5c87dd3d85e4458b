import {randomUUID} from 'node:crypto';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';
import type * as z from 'zod';
import {getLocalUrl, LOOPBACK_HOST, PORTS, PROJECT_ID} from '../../dev/config';
import {FUNCTIONS_REGION, type CallableContract} from '../../domain/callableContract';

/** Connects the client SDK to the project that the functions emulator serves. */
function connectClient() {
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'emulator'}, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getLocalUrl('auth'), {disableWarnings: true});
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);

  async function callFunction<InputSchema extends z.ZodType, Output>(
    contract: CallableContract<InputSchema, Output>,
    input: z.input<InputSchema>,
  ): Promise<Output> {
    const {data} = await httpsCallable(functions, contract.name)(input);
    return contract.outputSchema.parse(data);
  }

  return {auth, firestore, callFunction};
}

export function setUpClients() {
  // The SDK logs a warning for every denied request.
  beforeAll(() => setLogLevel('silent'));
  afterAll(() => Promise.all(getApps().map(deleteApp)));

  return {connectClient};
}
