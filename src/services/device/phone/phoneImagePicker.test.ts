import type {ImagePickerResponse} from 'react-native-image-picker';
import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {phoneImagePicker} from './phoneImagePicker';

function mockResponse(response: ImagePickerResponse): void {
  nativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback(response),
  );
}

test('returns the URI of the selected photo', async () => {
  mockResponse({assets: [{uri: 'file:///tmp/photo.jpg'}]});

  expect(await phoneImagePicker.pickImage()).toBe('file:///tmp/photo.jpg');
});

test('returns null when the user cancels', async () => {
  mockResponse({didCancel: true});

  expect(await phoneImagePicker.pickImage()).toBeNull();
});

test('rejects when the response holds an error', async () => {
  mockResponse({errorCode: 'others', errorMessage: 'Unsupported file type'});

  await expect(phoneImagePicker.pickImage()).rejects.toMatchObject({code: 'fileSelectionFailed'});
});
