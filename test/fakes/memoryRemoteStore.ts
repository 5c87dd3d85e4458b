import type {CollectionName} from '../../domain/records/collections';
import type {RemoteStore} from '../../src/services/backend/RemoteStore';

/** A server without rules. Each write is one millisecond later than the one before. */
export function createMemoryRemoteStore(): RemoteStore {
  const collections = new Map<string, Map<string, {updatedAtMicros: number; data: object}>>();
  let clockMicros = 0;

  function getDocuments(userId: string, collection: CollectionName) {
    const path = `${userId}/${collection}`;
    if (!collections.has(path)) {
      collections.set(path, new Map());
    }
    return collections.get(path)!;
  }

  return {
    async writeFields(userId, {collection, id}, fields) {
      const documents = getDocuments(userId, collection);
      clockMicros += 1000;
      documents.set(id, {
        updatedAtMicros: clockMicros,
        data: {...documents.get(id)?.data, ...fields},
      });
    },
    readRecord: async (userId, {collection, id}) =>
      getDocuments(userId, collection).get(id)?.data ?? null,
    listChanges: async (userId, collection, {after, size}) =>
      [...getDocuments(userId, collection)]
        .map(([id, {updatedAtMicros, data}]) => ({position: {updatedAtMicros, id}, data}))
        .filter(({position}) => !after || position.updatedAtMicros > after.updatedAtMicros)
        .sort((left, right) => left.position.updatedAtMicros - right.position.updatedAtMicros)
        .slice(0, size),
  };
}
