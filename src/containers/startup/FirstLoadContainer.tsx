import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRecordsStore} from '../../hooks/useRecords';
import {useSignOut} from '../../hooks/useSignOut';
import {FailureScreen} from '../../screens/startup/FailureScreen';
import {LoadingScreen} from '../../screens/startup/LoadingScreen';

export function FirstLoadContainer() {
  const {t} = useTranslation();
  const pullError = useRecordsStore(state => state.pullError);
  const {refreshing, onRefresh} = usePullToRefresh();
  const signOut = useSignOut();
  if (!pullError) {
    return <LoadingScreen />;
  }
  return (
    <FailureScreen error={pullError} isRetrying={refreshing} onRetry={onRefresh}>
      <Button variant="link" label={t('common.signOut.action')} onPress={signOut} />
    </FailureScreen>
  );
}
