import {randomUUID} from 'node:crypto';
import {createUserWithEmailAndPassword, signInWithCustomToken} from 'firebase/auth';
import {collection, getDocs, type Firestore} from 'firebase/firestore/lite';
import * as z from 'zod';
import {getLocalUrl} from '../../dev/config';
import {issueCodeContract, verifyCodeContract} from '../../domain/auth/contracts';
import {getCollectionPath} from '../../domain/records/collections';
import {setUpClients} from './setUpClients';

const {connectClient} = setUpClients();

async function readMailedCode(email: string): Promise<string> {
  const response = await fetch(`${getLocalUrl('inbox')}/?to=${encodeURIComponent(email)}`);
  const [mail] = z.tuple([z.object({subject: z.string()})]).parse(await response.json());
  return mail.subject.slice(0, 6);
}

async function signInByCode(email: string) {
  const {auth, firestore, callFunction} = connectClient();
  await callFunction(issueCodeContract, {email, locale: 'en'});
  const code = await readMailedCode(email);
  const {customToken} = await callFunction(verifyCodeContract, {email, code});
  const {user} = await signInWithCustomToken(auth, customToken);
  return {user, firestore};
}

async function registerByPassword(email: string) {
  const {auth, firestore} = connectClient();
  const {user} = await createUserWithEmailAndPassword(auth, email, 'registered-password');
  return {user, firestore};
}

function listTransactions(firestore: Firestore, userId: string) {
  return getDocs(collection(firestore, getCollectionPath(userId, 'transactions')));
}

test('signs in with the mailed code', async () => {
  const email = `${randomUUID()}@example.com`;

  expect((await signInByCode(email)).user).toMatchObject({email, emailVerified: true});
});

describe('when someone else registered the address by password', () => {
  test('its owner reads the account after signing in by code', async () => {
    const email = `${randomUUID()}@example.com`;
    const {user} = await registerByPassword(email);

    const {firestore} = await signInByCode(email);

    expect((await listTransactions(firestore, user.uid)).size).toBe(0);
  });

  test('the earlier ID token stops working', async () => {
    const email = `${randomUUID()}@example.com`;
    const {user, firestore} = await registerByPassword(email);

    await signInByCode(email);

    await expect(listTransactions(firestore, user.uid)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
