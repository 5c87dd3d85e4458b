import {useRepository} from '../contexts/SessionContext';
import {useAsyncAction} from './useAsyncAction';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(): PullToRefresh {
  const {run, isRunning} = useAsyncAction(useRepository().synchronize);
  return {refreshing: isRunning, onRefresh: run};
}
