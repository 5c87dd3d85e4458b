import type {Auth} from 'firebase-admin/auth';
import * as z from 'zod';
import {getLocalUrl} from '../../dev/config';

/**
 * Signs in through the Auth emulator's REST API and returns the ID token. The client SDK reaches
 * only the default project; `targetProjectId` needs the emulator's admin token, `owner`.
 */
async function requestIdToken(auth: Auth, method: string, credentials: object): Promise<string> {
  const url = `${getLocalUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {Authorization: 'Bearer owner', 'Content-Type': 'application/json'},
    body: JSON.stringify({...credentials, targetProjectId: auth.app.options.projectId}),
  });
  if (!response.ok) {
    throw new Error(`${method} failed: ${await response.text()}`);
  }
  return z.object({idToken: z.string()}).parse(await response.json()).idToken;
}

export function signInWithPassword(auth: Auth, email: string, password: string): Promise<string> {
  return requestIdToken(auth, 'signInWithPassword', {email, password});
}

export function signInWithCustomToken(auth: Auth, token: string): Promise<string> {
  return requestIdToken(auth, 'signInWithCustomToken', {token});
}

export async function signInAsUser(auth: Auth, userId: string): Promise<string> {
  return signInWithCustomToken(auth, await auth.createCustomToken(userId));
}
