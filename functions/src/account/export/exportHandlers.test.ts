import {COLLECTION_NAMES} from '../../../../domain/records/collections';
import {readZip} from '../../../../test/server/readZip';
import {setUpBackend} from '../../../../test/server/setUpBackend';
import {
  INVOICE_XML,
  RECEIPT_CONTENT,
  RECEIPT_KEY,
  storeDocuments,
  withMediaStore,
} from '../../../../test/server/storeDocuments';
import {confirmExport, createExport, serveExport} from './exportHandlers';

const {dependencies: core, setClock, createUser} = setUpBackend();
const dependencies = {...withMediaStore(core), exportBaseUrl: 'https://export.example.com'};

async function createFreeUserWithDocuments(): Promise<string> {
  const userId = await createUser({plan: 'free'});
  await storeDocuments(core, userId);
  return userId;
}

function downloadFirstPart({parts}: {parts: {url: string}[]}) {
  const [token = '', filePath = ''] = parts[0]!.url.split('/').slice(-2);
  return serveExport(dependencies, {token, filePath});
}

async function readExport(userId: string) {
  return readZip((await downloadFirstPart(await createExport(dependencies, userId))).body);
}

test('has a JSON and a CSV file for every collection, even without a tax profile', async () => {
  const paths = Object.keys(await readExport(await createUser()));

  expect(paths).toEqual(
    expect.arrayContaining(
      COLLECTION_NAMES.flatMap(name => [`dati/json/${name}.json`, `dati/csv/${name}.csv`]),
    ),
  );
});

test('writes the records as JSON', async () => {
  const entries = await readExport(await createFreeUserWithDocuments());

  expect(JSON.parse(entries['dati/json/transactions.json']!)).toMatchObject([
    {id: 'expense-1', counterparty: 'Caffè Centrale', amountCents: 4250},
  ]);
});

test('includes invoices and attachments', async () => {
  expect(await readExport(await createFreeUserWithDocuments())).toMatchObject({
    'fatture/xml/IT12345670017_00001.xml': INVOICE_XML,
    'fatture/pdf/2026-09-10-n-1-2026-Officina-Blu-S-r-l.pdf': expect.stringMatching(/^%PDF/),
    'ricevute/2026-08-28-Caffe-Centrale.jpg': RECEIPT_CONTENT,
  });
});

test('counts an attachment that is not on the server', async () => {
  const userId = await createFreeUserWithDocuments();
  await dependencies.mediaStore.remove({userId, key: RECEIPT_KEY});

  expect((await createExport(dependencies, userId)).missingFileCount).toBe(1);
});

test('refuses a download after three hours', async () => {
  const createdExport = await createExport(dependencies, await createUser());

  setClock('2026-10-15T13:00:00.000Z');

  expect(await downloadFirstPart(createdExport)).toEqual({status: 410});
});

test('refuses a download of an export that a newer one replaced', async () => {
  const userId = await createUser();
  const firstExport = await createExport(dependencies, userId);

  await createExport(dependencies, userId);

  expect(await downloadFirstPart(firstExport)).toEqual({status: 410});
});

test('refuses a confirmation without an export', async () => {
  await expect(confirmExport(dependencies, await createUser())).rejects.toMatchObject({
    code: 'exportExpired',
  });
});
