import type {SecureStorage} from '../../../src/services/device/SecureStorage';
import {STORAGE_KEYS} from './storageKeys';

const PREFIX = STORAGE_KEYS.secureStoragePrefix;

export const previewSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(PREFIX + key),
  clear: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .forEach(key => localStorage.removeItem(key)),
};
