import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsPremium, useRecords, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import type {SectionProps} from '../../navigation/types';
import {AccountantScreen} from '../../screens/accountant/AccountantScreen';
import {useNowMs} from './useNowMs';
import {usePracticeSection} from './usePracticeSection';

export function AccountantContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const openRequest = useCallback(
    (requestId: string) => navigation.navigate('AccountantRequest', {requestId}),
    [navigation],
  );
  return (
    <AccountantScreen
      sectionTabs={sectionTabs}
      requests={useRecords('accountantRequests')}
      syncStates={useSyncStates('accountantRequests')}
      practiceSection={usePracticeSection()}
      nowMs={useNowMs()}
      isPremium={useIsPremium()}
      refresh={usePullToRefresh()}
      refusalActions={useRefusalActions('accountantRequests')}
      onAdd={() => navigation.navigate('AccountantRequestForm')}
      onOpen={openRequest}
      onUpgrade={useOpenSubscription()}
    />
  );
}
