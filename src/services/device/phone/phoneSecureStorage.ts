import EncryptedStorage from 'react-native-encrypted-storage';
import type {SecureStorage} from '../SecureStorage';

async function getItem(key: string): Promise<string | null> {
  // iOS resolves with undefined for a missing key.
  return (await EncryptedStorage.getItem(key)) ?? null;
}

export const phoneSecureStorage: SecureStorage = {
  getItem,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),

  async removeItem(key) {
    // iOS rejects for a missing key.
    if ((await getItem(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },

  clear: () => EncryptedStorage.clear(),
};
