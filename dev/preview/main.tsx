// The entry point of the browser preview: stand-ins for the phone's hardware, and the emulators.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createFirebaseServices} from '../../src/services/backend/createFirebaseServices';
import type {Services} from '../../src/services/Services';
import {EMULATOR_SETUP} from '../emulatorSetup';
import {browserNetworkMonitor} from './browserNetworkMonitor';
import {createPreviewDeviceServices} from './device/createPreviewDeviceServices';
import {browserLocalPersistence} from 'firebase/auth';

const services: Services = {
  ...createPreviewDeviceServices(),
  ...createFirebaseServices(EMULATOR_SETUP, browserLocalPersistence),
  network: browserNetworkMonitor,
  storage: createAsyncStorage('daparte'),
};

createRoot(document.getElementById('root')!).render(<App services={services} />);
