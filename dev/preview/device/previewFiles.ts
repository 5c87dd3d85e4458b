import {AppError} from '../../../domain/errors/AppError';
import type {FileEncoding, Files} from '../../../src/services/device/Files';
import {runWithErrorCode} from '../../../src/services/device/runWithErrorCode';
import {readBlobAsBase64} from './browserFiles';

const CACHE_NAME = 'dev.files';

function getCacheUrl(path: string): string {
  return `${window.location.origin}/files/${encodeURIComponent(path)}`;
}

async function findBlob(path: string): Promise<Blob | undefined> {
  const cache = await window.caches.open(CACHE_NAME);
  return (await cache.match(getCacheUrl(path)))?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) {
    throw new AppError('storageUnreadable', `No file at path ${path}`);
  }
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await window.caches.open(CACHE_NAME);
  await cache.put(getCacheUrl(path), new Response(blob));
}

function decodeContent(content: string, encoding: FileEncoding): BlobPart {
  return encoding === 'utf8'
    ? content
    : Uint8Array.from(window.atob(content), character => character.charCodeAt(0));
}

async function storeResponse(url: string, path: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Unexpected HTTP status ${response.status}`);
  }
  await writeBlob(path, await response.blob());
}

/** Keeps files in Cache Storage, which survives a page reload. */
export const previewFiles: Files = {
  importFile: storeResponse,
  write: (path, content, encoding) => writeBlob(path, new Blob([decodeContent(content, encoding)])),
  readBase64: async path => readBlobAsBase64(await readBlob(path)),
  exists: async path => (await findBlob(path)) !== undefined,
  getUri: async path => URL.createObjectURL(await readBlob(path)),

  async download(url, path, onProgress) {
    await runWithErrorCode('downloadFailed', () => storeResponse(url, path));
    onProgress?.(1);
  },

  async remove(path) {
    const cache = await window.caches.open(CACHE_NAME);
    await cache.delete(getCacheUrl(path));
  },

  async removeDirectory(path) {
    const cache = await window.caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({url}) =>
      url.startsWith(getCacheUrl(`${path}/`)),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },

  removeTemporaryFiles: async () => {},
};
