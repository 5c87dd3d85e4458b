import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage & {clear: () => Promise<void>} {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    async removeItem(key) {
      values.delete(key);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}
