import {buildPdfFile} from '../../../test/factories/media';
import {createMemoryMediaStore} from '../../../test/fakes/memoryMediaStore';
import {createMediaUrlSigner} from './mediaUrlSigner';
import {serveMedia} from './serveMedia';

const SETTINGS = {baseUrl: 'https://example.com/serveMedia', signingKey: 'test-key'};
const SIGNED_AT = '2026-10-15T10:00:00Z';
const REFERENCE = {userId: 'user-1', key: 'file-pdf'};

const mediaStore = createMemoryMediaStore();

beforeAll(() => mediaStore.put(REFERENCE, buildPdfFile()));

function createSignerAt(timestamp: string) {
  return createMediaUrlSigner(SETTINGS, () => Date.parse(timestamp));
}

function buildSignedQuery(reference = REFERENCE) {
  return Object.fromEntries(new URL(createSignerAt(SIGNED_AT).signUrl(reference).url).searchParams);
}

function requestMedia({query = buildSignedQuery(), method = 'GET', timestamp = SIGNED_AT} = {}) {
  return serveMedia({mediaStore, mediaUrlSigner: createSignerAt(timestamp)}, {method, query});
}

test('serves the file of a signed URL', async () => {
  expect(await requestMedia()).toMatchObject({
    status: 200,
    headers: {
      'Content-Type': 'application/pdf',
      'Content-Disposition': 'inline; filename="file.pdf"',
    },
    body: buildPdfFile().bytes,
  });
});

test('forbids content sniffing and scripts', async () => {
  expect((await requestMedia()).headers).toMatchObject({
    'X-Content-Type-Options': 'nosniff',
    'Content-Security-Policy': "script-src 'none'",
  });
});

test('refuses a URL after 15 minutes', async () => {
  expect((await requestMedia({timestamp: '2026-10-15T10:15:00Z'})).status).toBe(403);
});

test.each([
  ['userId', 'other-user'],
  ['key', 'other-pdf'],
  ['expiresAt', '2100-01-01T00:00:00.000Z'],
  ['signature', 'abc'],
])('refuses a URL with an altered %s', async (name, value) => {
  expect((await requestMedia({query: {...buildSignedQuery(), [name]: value}})).status).toBe(403);
});

test('refuses a request without a query', async () => {
  expect((await requestMedia({query: {}})).status).toBe(403);
});

test('answers 404 for a file that no longer exists', async () => {
  const query = buildSignedQuery({...REFERENCE, key: 'removed-pdf'});

  expect((await requestMedia({query})).status).toBe(404);
});

test('refuses a POST request', async () => {
  expect((await requestMedia({method: 'POST'})).status).toBe(405);
});
