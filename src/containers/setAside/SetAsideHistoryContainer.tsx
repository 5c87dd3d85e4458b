import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {SetAsideHistoryScreen} from '../../screens/setAside/SetAsideHistoryScreen';
import {useSetAsideHistory} from './useSetAsideHistory';

export function SetAsideHistoryContainer({navigation}: RootScreenProps<'SetAsideHistory'>) {
  const history = useSetAsideHistory();
  const {balance} = useTaxPosition().setAside;
  const refresh = usePullToRefresh();
  return (
    <SetAsideHistoryScreen
      {...history}
      balanceCents={balance.amountCents}
      refresh={refresh}
      onLogTransfer={() => navigation.navigate('TransferForm')}
      onBack={navigation.goBack}
    />
  );
}
