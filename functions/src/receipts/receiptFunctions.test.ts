// Calls the deployed functions on the emulator, with the real media store and recognition.
import {randomUUID} from 'node:crypto';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {doc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {renderReceiptPhoto} from '../../../dev/receipts/renderReceiptPhoto';
import {RESTAURANT_RECEIPT} from '../../../dev/receipts/sampleReceipts';
import {
  getMediaUrlContract,
  parseReceiptContract,
  uploadMediaContract,
} from '../../../domain/receipts/contracts';
import {setUpClients} from '../../../test/integration/setUpClients';

const IMAGE_KEY = 'photo-jpg';

const {connectClient} = setUpClients();

async function uploadPhotoAsNewUser() {
  const client = connectClient();
  const {user} = await createUserWithEmailAndPassword(
    client.auth,
    `${randomUUID()}@example.com`,
    'test-password',
  );
  const photo = await renderReceiptPhoto(RESTAURANT_RECEIPT);
  await client.callFunction(uploadMediaContract, {
    key: IMAGE_KEY,
    contentType: 'image/jpeg',
    contentBase64: photo.toString('base64'),
  });
  return {...client, userId: user.uid, photo};
}

test('recognizes an uploaded receipt', async () => {
  const {firestore, callFunction, userId} = await uploadPhotoAsNewUser();
  await setDoc(doc(firestore, `users/${userId}/receipts/receipt-1`), {
    id: 'receipt-1',
    userId,
    imageKey: IMAGE_KEY,
    capturedAt: '2025-03-14T12:30:00.000Z',
    transactionId: null,
    deletedAt: null,
    updatedAt: serverTimestamp(),
  });

  expect(await callFunction(parseReceiptContract, {receiptId: 'receipt-1'})).toEqual({
    date: '2025-03-14',
    totalCents: 2850,
    supplier: 'Trattoria del Ponte',
  });
});

test('serves an uploaded photo at its signed URL', async () => {
  const {callFunction, photo} = await uploadPhotoAsNewUser();

  const {url} = await callFunction(getMediaUrlContract, {key: IMAGE_KEY});
  const response = await fetch(url);

  expect(Buffer.from(await response.arrayBuffer()).equals(photo)).toBe(true);
});
