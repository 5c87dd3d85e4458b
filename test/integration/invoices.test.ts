import {randomUUID} from 'node:crypto';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {doc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {connectAdmin} from '../../dev/backend/connectAdmin';
import {
  getInvoiceFileContract,
  refreshInvoicesContract,
  retryInvoiceContract,
  sendInvoiceContract,
} from '../../domain/invoices/contracts';
import {invoiceRecord} from '../../domain/invoices/invoice';
import {getCollectionPath} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {openCollection} from '../../functions/src/core/records';
import {buildClientDetails, buildInvoice} from '../factories/invoices';
import {createSenderRecords} from '../server/setUpInvoicing';
import {setUpClients} from './setUpClients';

const {connectClient} = setUpClients();
const admin = connectAdmin();
const {id: invoiceId, createdAt} = buildInvoice();

afterAll(admin.disconnect);

async function signUpSender() {
  const {auth, firestore, callFunction} = connectClient();
  const email = `${randomUUID()}@example.com`;
  const userId = (await createUserWithEmailAndPassword(auth, email, 'test-password')).user.uid;
  await openCollection(admin.firestore, userId, 'account').setRecord({
    id: SINGLETON_ID,
    email,
    locale: 'en',
    createdAt,
    plan: 'premium',
  });
  await createSenderRecords(admin.firestore, userId);

  /** Saves the draft through the rules, as the app does, and sends it. */
  async function saveAndSend(sdiCode: string) {
    const draft = buildInvoice({
      userId,
      version: randomUUID(),
      client: buildClientDetails({sdiCode}),
      date: '2026-01-15',
    });
    const entries = Object.entries(draft).filter(([key]) =>
      invoiceRecord.clientFields.includes(key),
    );
    await setDoc(
      doc(firestore, getCollectionPath(userId, 'invoices'), invoiceId),
      {...Object.fromEntries(entries), updatedAt: serverTimestamp()},
      {merge: true},
    );
    return callFunction(sendInvoiceContract, {invoiceId, version: draft.version});
  }

  return {saveAndSend, callFunction};
}

test('lets the user correct and resend a rejected invoice', async () => {
  const {saveAndSend} = await signUpSender();
  expect(await saveAndSend('REJECT1')).toEqual({status: 'rejected', number: '1/2026'});
  expect(await saveAndSend('ABC1234')).toEqual({status: 'delivered', number: '1/2026'});
});

test('delivers a failed invoice on retry', async () => {
  const {saveAndSend, callFunction} = await signUpSender();
  await saveAndSend('FAILURE');
  expect((await callFunction(retryInvoiceContract, {invoiceId})).status).toBe('delivered');
});

test('counts an invoice without a notice as pending', async () => {
  const {saveAndSend, callFunction} = await signUpSender();
  await saveAndSend('PENDING');
  expect(await callFunction(refreshInvoicesContract, {})).toEqual({pendingCount: 1});
});

test('renders the PDF in the bundled functions', async () => {
  const {saveAndSend, callFunction} = await signUpSender();
  await saveAndSend('ABC1234');
  const {base64} = await callFunction(getInvoiceFileContract, {
    invoiceId,
    format: 'pdf',
    locale: 'en',
  });
  expect(Buffer.from(base64, 'base64').toString('latin1')).toMatch(/^%PDF-/);
});
