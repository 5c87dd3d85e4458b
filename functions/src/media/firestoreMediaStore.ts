import {createHash} from 'node:crypto';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {MEDIA_TYPES} from '../../../domain/receipts/media';
import {CHUNK_BYTE_COUNT} from '../core/firestoreLimits';
import type {MediaReference, MediaStore} from './MediaStore';
import type {MediaUrlSigner} from './mediaUrlSigner';

const manifestSchema = z.object({
  contentType: z.enum(MEDIA_TYPES),
  byteCount: z.int(),
  sha256: z.string(),
});

type Manifest = z.output<typeof manifestSchema>;

/** Chunk ids contain the digest, so that concurrent uploads to one key cannot mix their content. */
function listChunkDocuments(manifestDocument: DocumentReference, {byteCount, sha256}: Manifest) {
  const chunkCount = Math.ceil(byteCount / CHUNK_BYTE_COUNT);
  return Array.from({length: chunkCount}, (_, index) =>
    manifestDocument.collection('chunks').doc(`${sha256}-${index}`),
  );
}

/** Stores a file as a manifest at `users/{userId}/media/{key}`, with its content in `chunks`. */
export function createFirestoreMediaStore(
  firestore: Firestore,
  urlSigner: MediaUrlSigner,
): MediaStore {
  function getManifestDocument({userId, key}: MediaReference): DocumentReference {
    return firestore.doc(`users/${userId}/media/${key}`);
  }

  async function findManifest(reference: MediaReference): Promise<Manifest | null> {
    const snapshot = await getManifestDocument(reference).get();
    return snapshot.exists ? manifestSchema.parse(snapshot.data()) : null;
  }

  return {
    async put(reference, {contentType, bytes}) {
      if (await findManifest(reference)) {
        return;
      }
      const manifestDocument = getManifestDocument(reference);
      const manifest: Manifest = {
        contentType,
        byteCount: bytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      };
      for (const [index, chunk] of listChunkDocuments(manifestDocument, manifest).entries()) {
        const offset = index * CHUNK_BYTE_COUNT;
        await chunk.set({bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)});
      }
      // The manifest is written last, so that an interrupted upload is never readable.
      await manifestDocument.set(manifest);
    },

    async read(reference) {
      const manifest = await findManifest(reference);
      if (!manifest) {
        return null;
      }
      const chunkDocuments = listChunkDocuments(getManifestDocument(reference), manifest);
      const chunks = await firestore.getAll(...chunkDocuments);
      const isBeingRemoved = chunks.some(chunk => !chunk.exists);
      if (isBeingRemoved) {
        return null;
      }
      const bytes = Buffer.concat(chunks.map(chunk => chunk.get('bytes')));
      return {contentType: manifest.contentType, bytes};
    },

    async getByteCount(reference) {
      return (await findManifest(reference))?.byteCount ?? null;
    },

    async getUrl(reference) {
      return (await findManifest(reference)) ? urlSigner.signUrl(reference) : null;
    },

    async remove(reference) {
      await firestore.recursiveDelete(getManifestDocument(reference));
    },
  };
}
