import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {SetAside} from '../../../domain/setAside/setAside';
import type {HistoryProps} from '../../components/setAside/RecentHistory';
import {useRepository} from '../../contexts/SessionContext';
import {useFocusedPolling} from '../../hooks/useFocusedPolling';
import {useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import {useDeleteSetAside} from './useDeleteSetAside';

const POLL_INTERVAL_MS = 5000;

/** Returns the history and its row actions, and polls while an automatic transfer is pending. */
export function useSetAsideHistory(): HistoryProps {
  const navigation = useNavigation();
  const repository = useRepository();
  const {setAside, calendar} = useTaxPosition();
  const syncStates = useSyncStates('setAsides');
  const refusalActions = useRefusalActions('setAsides');
  const deleteRecord = useDeleteSetAside();

  useFocusedPolling(
    () => repository.pullChanges(['setAsides']),
    POLL_INTERVAL_MS,
    setAside.pendingCents > 0,
  );

  const actions = useMemo(() => {
    function openRecord({id, source, deadlineId}: SetAside) {
      const paidEntry = calendar.find(({payments}) =>
        payments.some(({record}) => record.id === deadlineId),
      );
      if (paidEntry) {
        navigation.navigate('Deadline', {entryId: paidEntry.id});
      } else if (source === 'auto') {
        navigation.navigate('AutomaticTransfer', {setAsideId: id});
      } else {
        navigation.navigate('TransferForm', {setAsideId: id});
      }
    }
    return {...refusalActions, onOpen: openRecord, onDelete: deleteRecord};
  }, [calendar, deleteRecord, navigation, refusalActions]);

  return {records: setAside.history, syncStates, actions};
}
