import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRecords, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import type {SectionProps} from '../../navigation/types';
import {ClientListScreen} from '../../screens/invoices/ClientListScreen';

export function ClientListContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const openClient = useCallback(
    (clientId: string) => navigation.navigate('ClientForm', {clientId}),
    [navigation],
  );
  return (
    <ClientListScreen
      sectionTabs={sectionTabs}
      clients={useRecords('clients')}
      syncStates={useSyncStates('clients')}
      refusalActions={useRefusalActions('clients')}
      refresh={usePullToRefresh()}
      onAdd={() => navigation.navigate('ClientForm')}
      onOpen={openClient}
    />
  );
}
