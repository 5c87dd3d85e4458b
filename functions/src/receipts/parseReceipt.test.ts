import {randomUUID} from 'node:crypto';
import {logger} from 'firebase-functions';
import type {Receipt} from '../../../domain/receipts/receipt';
import {buildReceipt} from '../../../test/factories/receipts';
import {buildTextBoxes} from '../../../test/factories/textBoxes';
import {createMemoryMediaStore} from '../../../test/fakes/memoryMediaStore';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {openCollection} from '../core/records';
import {parseReceipt} from './parseReceipt';

jest.mock('firebase-functions', () => ({logger: {error: jest.fn()}}));

const RECEIPT_LINES = ['BAR CENTRALE', 'VIA VERDI 3', 'TOTALE|4,50', '14/10/2026 08:15'];
const EXPECTED_FIELDS = {date: '2026-10-14', totalCents: 450, supplier: 'Bar Centrale'};
const EMPTY_FIELDS = {date: null, totalCents: null, supplier: null};

const backend = setUpBackend();

async function createUploadedReceipt(overrides: Partial<Receipt> = {}) {
  const userId = randomUUID();
  const receipt = buildReceipt(overrides);
  const receipts = openCollection(backend.dependencies.firestore, userId, 'receipts');
  const mediaStore = createMemoryMediaStore();
  const imageReference = {userId, key: receipt.imageKey};
  const recognizeText = jest.fn(async () => buildTextBoxes(RECEIPT_LINES));
  const dependencies = {...backend.dependencies, mediaStore, textRecognizer: {recognizeText}};
  await receipts.setRecord(receipt);
  await mediaStore.put(imageReference, {contentType: 'image/jpeg', bytes: Buffer.from('photo')});
  return {
    recognizeText,
    callParse: (callerId: string = userId) =>
      parseReceipt(dependencies, callerId, {receiptId: receipt.id}),
    getStoredReceipt: () => receipts.getRecord(receipt.id),
    fileReceipt: () => receipts.updateRecord(receipt.id, {transactionId: 'expense-1'}),
    removeImage: () => mediaStore.remove(imageReference),
  };
}

test('returns the date, the total and the supplier', async () => {
  const {callParse} = await createUploadedReceipt();

  expect(await callParse()).toEqual(EXPECTED_FIELDS);
});

test('stores the result for review', async () => {
  const {callParse, getStoredReceipt} = await createUploadedReceipt();

  await callParse();

  expect(await getStoredReceipt()).toMatchObject({
    status: 'review',
    parsedDate: '2026-10-14',
    parsedTotalCents: 450,
    parsedSupplier: 'Bar Centrale',
  });
});

test('answers a repeated call without recognizing again', async () => {
  const {callParse, recognizeText} = await createUploadedReceipt();
  await callParse();

  expect(await callParse()).toEqual(EXPECTED_FIELDS);
  expect(recognizeText).toHaveBeenCalledTimes(1);
});

test('resumes a receipt whose recognition was interrupted', async () => {
  const {callParse} = await createUploadedReceipt({status: 'parsing'});

  expect(await callParse()).toEqual(EXPECTED_FIELDS);
});

test('marks a photo with neither total nor date as failed', async () => {
  const {callParse, recognizeText, getStoredReceipt} = await createUploadedReceipt();
  recognizeText.mockResolvedValue([]);

  await callParse();

  expect((await getStoredReceipt()).status).toBe('failed');
});

test('logs a recognition error and marks the receipt as failed', async () => {
  const {callParse, recognizeText, getStoredReceipt} = await createUploadedReceipt();
  recognizeText.mockRejectedValue(new Error('inference failed'));

  await callParse();

  expect((await getStoredReceipt()).status).toBe('failed');
  expect(logger.error).toHaveBeenCalled();
});

test('skips recognition of a receipt that is already filed', async () => {
  const {callParse, recognizeText} = await createUploadedReceipt({transactionId: 'expense-1'});

  await callParse();

  expect(recognizeText).not.toHaveBeenCalled();
});

test('keeps a filing that happens during recognition', async () => {
  const {callParse, recognizeText, fileReceipt, getStoredReceipt} = await createUploadedReceipt();
  recognizeText.mockImplementation(() => fileReceipt().then(() => []));

  await callParse();

  expect((await getStoredReceipt()).transactionId).toBe('expense-1');
});

test('returns empty fields for a discarded receipt', async () => {
  const {callParse} = await createUploadedReceipt({deletedAt: '2026-10-15T09:31:00.000Z'});

  expect(await callParse()).toEqual(EMPTY_FIELDS);
});

test('reveals nothing of another user’s receipt', async () => {
  const {callParse} = await createUploadedReceipt();
  await callParse();

  expect(await callParse('other-user')).toEqual(EMPTY_FIELDS);
});

test('refuses a receipt whose image is missing', async () => {
  const {callParse, removeImage} = await createUploadedReceipt();
  await removeImage();

  await expect(callParse()).rejects.toMatchObject({code: 'mediaNotFound'});
});
