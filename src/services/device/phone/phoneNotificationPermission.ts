import notifee, {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Permission} from '../Permission';

const WAS_REQUESTED_KEY = 'notifications.wasPermissionRequested';

function isGranted(status: AuthorizationStatus): boolean {
  return status === AuthorizationStatus.AUTHORIZED || status === AuthorizationStatus.PROVISIONAL;
}

export const phoneNotificationPermission: Permission = {
  async getPermissionStatus() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (isGranted(authorizationStatus)) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested =
      Platform.OS === 'android'
        ? (await AsyncStorage.getItem(WAS_REQUESTED_KEY)) !== null
        : authorizationStatus !== AuthorizationStatus.NOT_DETERMINED;
    return wasRequested ? 'denied' : 'undetermined';
  },

  async requestPermission() {
    const {authorizationStatus} = await notifee.requestPermission();
    await AsyncStorage.setItem(WAS_REQUESTED_KEY, 'true');
    return isGranted(authorizationStatus) ? 'granted' : 'denied';
  },
};
