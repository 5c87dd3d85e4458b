import type {Auth} from 'firebase/auth';
import {httpsCallable, type Functions} from 'firebase/functions';
import type {FunctionsClient} from './FunctionsClient';
import {REQUEST_TIMEOUT_MS, sendRequest} from './sendRequest';

export function createFirebaseFunctionsClient(functions: Functions, auth: Auth): FunctionsClient {
  return {
    async callFunction({name, input, timeoutSeconds}) {
      const timeoutMs = timeoutSeconds * 1000 + REQUEST_TIMEOUT_MS;
      const callable = httpsCallable(functions, name, {timeout: timeoutMs});
      return (await sendRequest(auth, () => callable(input), timeoutMs)).data;
    },
  };
}
