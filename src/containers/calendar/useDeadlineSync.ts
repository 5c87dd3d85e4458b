import type {DeadlineSync} from '../../components/calendar/EntryRefusals';
import {useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';

export function useDeadlineSync(): DeadlineSync {
  return {states: useSyncStates('deadlines'), actions: useRefusalActions('deadlines')};
}
