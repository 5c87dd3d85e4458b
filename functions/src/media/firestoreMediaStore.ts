import {createHash} from 'node:crypto';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {MEDIA_TYPES} from '../../../domain/receipts/media';
import type {MediaReference, MediaStore} from './MediaStore';
import type {MediaUrlSigner} from './mediaUrlSigner';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 900_000;

const manifestSchema = z.object({
  contentType: z.enum(MEDIA_TYPES),
  chunkCount: z.int(),
  sha256: z.string(),
});

type Manifest = z.output<typeof manifestSchema>;

/** Chunk ids contain the digest, so that concurrent uploads to one key cannot mix their content. */
function listChunkDocuments(manifestDocument: DocumentReference, {chunkCount, sha256}: Manifest) {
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

  async function hasFile(reference: MediaReference): Promise<boolean> {
    return (await getManifestDocument(reference).get()).exists;
  }

  return {
    async put(reference, {contentType, bytes}) {
      if (await hasFile(reference)) {
        return;
      }
      const manifestDocument = getManifestDocument(reference);
      const manifest: Manifest = {
        contentType,
        chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT),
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
      const snapshot = await getManifestDocument(reference).get();
      if (!snapshot.exists) {
        return null;
      }
      const manifest = manifestSchema.parse(snapshot.data());
      const chunks = await firestore.getAll(...listChunkDocuments(snapshot.ref, manifest));
      const isBeingRemoved = chunks.some(chunk => !chunk.exists);
      if (isBeingRemoved) {
        return null;
      }
      const bytes = Buffer.concat(chunks.map(chunk => chunk.get('bytes')));
      return {contentType: manifest.contentType, bytes};
    },

    async getUrl(reference) {
      return (await hasFile(reference)) ? urlSigner.signUrl(reference) : null;
    },

    async remove(reference) {
      await firestore.recursiveDelete(getManifestDocument(reference));
    },
  };
}
