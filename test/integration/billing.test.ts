import {randomUUID} from 'node:crypto';
import type {DocumentData, Query} from 'firebase-admin/firestore';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {connectAdmin} from '../../dev/backend/connectAdmin';
import {
  setBillingEnabledContract,
  startTransferContract,
  verifyPurchaseContract,
} from '../../domain/billing/contracts';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {openCollection} from '../../functions/src/core/records';
import {buildPurchase} from '../factories/billing';
import {createTransferRecords} from '../factories/transfers';
import {setUpClients} from './setUpClients';

const {connectClient} = setUpClients();
const {firestore, disconnect} = connectAdmin();

afterAll(disconnect);

async function signUpFreeUser() {
  const {auth, callFunction} = connectClient();
  const email = `${randomUUID()}@example.com`;
  const {user} = await createUserWithEmailAndPassword(auth, email, 'test-password');
  await openCollection(firestore, user.uid, 'account').setRecord({
    id: SINGLETON_ID,
    email,
    locale: 'en',
    createdAt: '2026-01-01T10:00:00.000Z',
  });
  return {callFunction, ...(await createTransferRecords(firestore, user.uid))};
}

function waitForDocument(query: Query): Promise<DocumentData> {
  return new Promise((resolve, reject) => {
    const unsubscribe = query.onSnapshot(({docs: [snapshot]}) => {
      if (snapshot) {
        unsubscribe();
        resolve(snapshot.data());
      }
    }, reject);
  });
}

test("refuses a Free user's direct call to startTransfer", async () => {
  const {callFunction} = await signUpFreeUser();

  await expect(
    callFunction(startTransferContract, {setAsideId: 'transfer-1', amountCents: 100}),
  ).rejects.toMatchObject({details: {code: 'premiumRequired'}});
});

test('sets aside a new income after an upgrade with billing on', async () => {
  const {callFunction, addIncome, setAsides} = await signUpFreeUser();
  const purchaseToken = `dev-active-${randomUUID()}`;
  await callFunction(verifyPurchaseContract, buildPurchase({purchaseToken}));
  await callFunction(setBillingEnabledContract, {billingEnabled: true});

  const income = await addIncome();

  expect(await waitForDocument(setAsides.reference.where('status', '==', 'done'))).toMatchObject({
    source: 'auto',
    transactionId: income.id,
  });
});
