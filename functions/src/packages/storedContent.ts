import {gunzipSync, gzipSync} from 'node:zlib';
import type {DocumentReference} from 'firebase-admin/firestore';
import {CHUNK_BYTE_COUNT} from '../core/firestoreLimits';

const CHUNK_COLLECTION_ID = 'contentChunks';

/** Stores `content` of any size as compressed JSON below `parent`, which must have none yet. */
export async function writeContent(parent: DocumentReference, content: object): Promise<void> {
  const bytes = gzipSync(JSON.stringify(content));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = {offset, bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)};
    await parent.collection(CHUNK_COLLECTION_ID).add(chunk);
  }
}

/** Only `writeContent` writes the chunks, so the result is not validated. */
export async function readContent<Content>(parent: DocumentReference): Promise<Content> {
  const {docs} = await parent.collection(CHUNK_COLLECTION_ID).orderBy('offset').get();
  return JSON.parse(gunzipSync(Buffer.concat(docs.map(chunk => chunk.get('bytes')))).toString());
}
