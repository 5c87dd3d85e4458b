import {mockHybridObjects, nativeModules} from '../../../test/jest/nativeModuleMocks';
import {createPhoneDeviceServices} from './createPhoneDeviceServices';

test('copies text to the system clipboard', () => {
  createPhoneDeviceServices().clipboard.copyText('1792');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('1792');
});

test('does not connect to the store at startup', () => {
  createPhoneDeviceServices();

  expect(mockHybridObjects.RnIap.initConnection).not.toHaveBeenCalled();
});
