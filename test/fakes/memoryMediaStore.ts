import type {MediaFile, MediaReference, MediaStore} from '../../functions/src/media/MediaStore';

function getPath({userId, key}: MediaReference): string {
  return `${userId}/${key}`;
}

export function createMemoryMediaStore(): MediaStore {
  const fileByPath = new Map<string, MediaFile>();
  return {
    async put(reference, file) {
      if (!fileByPath.has(getPath(reference))) {
        fileByPath.set(getPath(reference), file);
      }
    },
    async read(reference) {
      return fileByPath.get(getPath(reference)) ?? null;
    },
    async getByteCount(reference) {
      return fileByPath.get(getPath(reference))?.bytes.length ?? null;
    },
    async getUrl(reference) {
      const path = getPath(reference);
      const mediaUrl = {url: `memory:${path}`, expiresAt: '2100-01-01T00:00:00.000Z'};
      return fileByPath.has(path) ? mediaUrl : null;
    },
    async remove(reference) {
      fileByPath.delete(getPath(reference));
    },
  };
}
