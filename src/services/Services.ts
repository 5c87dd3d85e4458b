import type {AuthService} from './backend/AuthService';
import type {FunctionsClient} from './backend/FunctionsClient';
import type {RemoteStore} from './backend/RemoteStore';
import type {DeviceServices} from './device/DeviceServices';
import type {KeyValueStorage} from './KeyValueStorage';
import type {NetworkMonitor} from './network/NetworkMonitor';

/** Everything outside JavaScript that the app uses. Only an entry point chooses implementations. */
export interface Services extends DeviceServices {
  auth: AuthService;
  functions: FunctionsClient;
  network: NetworkMonitor;
  remoteStore: RemoteStore;
  storage: KeyValueStorage;
}
