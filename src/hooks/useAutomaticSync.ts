import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useRepository} from '../contexts/SessionContext';
import {useOnForeground} from './useOnForeground';
import {usePolling} from './usePolling';
import {useRecordsStore} from './useRecords';

const RETRY_INTERVAL_MS = 15_000;

/** Synchronizes at start, on reconnection, in the foreground, and repeatedly after a failure. */
export function useAutomaticSync(): void {
  const {network} = useServices();
  const {store, synchronize} = useRepository();
  const needsRetry = useRecordsStore(state => !state.isOnline || state.pullError !== null);

  useEffect(
    () =>
      network.subscribe(isConnected => {
        if (!isConnected) {
          store.setState({isOnline: false, pullError: {code: 'networkUnavailable'}});
        }
        // The system can report no connection while the server is reachable, so a request decides.
        void synchronize();
      }),
    [network, store, synchronize],
  );
  useOnForeground(synchronize);
  usePolling(synchronize, RETRY_INTERVAL_MS, needsRetry);
}
