import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {phoneSecureStorage} from './phoneSecureStorage';

const {getItem, removeItem} = nativeModules.RNEncryptedStorage;

test('returns null for a missing key', async () => {
  expect(await phoneSecureStorage.getItem('session')).toBeNull();
});

test('removes a stored key', async () => {
  getItem.mockResolvedValueOnce('token');

  await phoneSecureStorage.removeItem('session');

  expect(removeItem).toHaveBeenCalledWith('session');
});

test('does not ask the Keychain to remove a missing key', async () => {
  await phoneSecureStorage.removeItem('session');

  expect(removeItem).not.toHaveBeenCalled();
});
