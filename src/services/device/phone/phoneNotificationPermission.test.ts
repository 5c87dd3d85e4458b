import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {setUpPlatform} from '../../../../test/jest/setUpPlatform';
import {phoneNotificationPermission} from './phoneNotificationPermission';

const {getNotificationSettings, requestPermission} = nativeModules.NotifeeApiModule;

function mockStatus(authorizationStatus: AuthorizationStatus): void {
  getNotificationSettings.mockResolvedValue({authorizationStatus});
  requestPermission.mockResolvedValue({authorizationStatus});
}

beforeEach(() => AsyncStorage.clear());

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps the iOS status %i to %s', async (nativeStatus, expectedStatus) => {
  mockStatus(nativeStatus);

  expect(await phoneNotificationPermission.getPermissionStatus()).toBe(expectedStatus);
});

describe('on Android', () => {
  setUpPlatform('android');

  test('is undetermined before the first request', async () => {
    mockStatus(AuthorizationStatus.DENIED);

    expect(await phoneNotificationPermission.getPermissionStatus()).toBe('undetermined');
  });

  test('is denied after a refused request', async () => {
    mockStatus(AuthorizationStatus.DENIED);

    await phoneNotificationPermission.requestPermission();

    expect(await phoneNotificationPermission.getPermissionStatus()).toBe('denied');
  });
});
