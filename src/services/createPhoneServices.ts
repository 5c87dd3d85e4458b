import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {createFirebaseServices, type FirebaseSetup} from './backend/createFirebaseServices';
import {createPhoneDeviceServices} from './device/createPhoneDeviceServices';
import {createNetInfoMonitor} from './network/netInfoMonitor';
import type {Services} from './Services';

export function createPhoneServices(firebaseSetup: FirebaseSetup): Services {
  const deviceServices = createPhoneDeviceServices();
  return {
    ...deviceServices,
    ...createFirebaseServices(
      firebaseSetup,
      getReactNativePersistence(deviceServices.secureStorage),
    ),
    network: createNetInfoMonitor(),
    storage: createAsyncStorage('daparte'),
  };
}
