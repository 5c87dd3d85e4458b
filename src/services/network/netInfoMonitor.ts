import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // NetInfo's reachability probe contacts a third party. The app's own requests serve instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
