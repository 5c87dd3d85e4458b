import {mockHybridObjects} from '../../../../test/jest/nativeModuleMocks';
import {phoneCamera} from './phoneCamera';

const {CameraFactory} = mockHybridObjects;

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (nativeStatus, expectedStatus) => {
  CameraFactory.cameraPermissionStatus = nativeStatus;

  expect(await phoneCamera.getPermissionStatus()).toBe(expectedStatus);
});

test('returns denied when the user refuses the prompt', async () => {
  CameraFactory.requestCameraPermission.mockResolvedValueOnce(false);

  expect(await phoneCamera.requestPermission()).toBe('denied');
});
