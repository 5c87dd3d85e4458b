import {randomBytes, randomUUID} from 'node:crypto';
import {buildPdfFile} from '../../../test/factories/media';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {createMediaDependencies} from './mediaDependencies';

const {firestore, mediaStore} = createMediaDependencies(setUpBackend().dependencies, {
  baseUrl: 'https://example.com/serveMedia',
  signingKey: 'test-key',
});

async function storeFile(file = buildPdfFile()) {
  const reference = {userId: randomUUID(), key: 'file-pdf'};
  await mediaStore.put(reference, file);
  return reference;
}

test('reads back a file that spans several chunks', async () => {
  const bytes = randomBytes(2_000_000);
  const reference = await storeFile({contentType: 'application/pdf', bytes});

  expect((await mediaStore.read(reference))?.bytes.equals(bytes)).toBe(true);
});

test('keeps the first content when a key is stored again', async () => {
  const reference = await storeFile(buildPdfFile('first'));

  await mediaStore.put(reference, buildPdfFile('second'));

  expect(await mediaStore.read(reference)).toEqual(buildPdfFile('first'));
});

test('reports the size of a file', async () => {
  const reference = await storeFile({contentType: 'application/pdf', bytes: Buffer.alloc(1234)});

  expect(await mediaStore.getByteCount(reference)).toBe(1234);
});

test('signs a URL that expires after 15 minutes', async () => {
  expect(await mediaStore.getUrl(await storeFile())).toEqual({
    url: expect.stringContaining('https://example.com/serveMedia?'),
    expiresAt: '2026-10-15T10:15:00.000Z',
  });
});

test('gives another user no URL for the same key', async () => {
  const {key} = await storeFile();

  expect(await mediaStore.getUrl({userId: 'other-user', key})).toBeNull();
});

test('does not read a removed file', async () => {
  const reference = await storeFile();

  await mediaStore.remove(reference);

  expect(await mediaStore.read(reference)).toBeNull();
});

test('deletes the chunks of a removed file', async () => {
  const reference = await storeFile();

  await mediaStore.remove(reference);

  const chunks = firestore.collection(`users/${reference.userId}/media/file-pdf/chunks`);
  expect(await chunks.listDocuments()).toEqual([]);
});

test('accepts the removal of a missing file', async () => {
  await expect(mediaStore.remove({userId: 'user-1', key: 'missing-pdf'})).resolves.toBeUndefined();
});
