import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/feedback/ErrorState';
import {StackScreen} from '../../components/layout/StackScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  isOnline: boolean;
  refresh: PullToRefresh;
  onBack: () => void;
}

/** For a transfer that the server created just before the connection dropped. */
export function MissingTransferScreen({isOnline, refresh, onBack}: Props) {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('billing.transfer.title')} onBack={onBack}>
      <ErrorState
        error={{code: isOnline ? 'unknown' : 'networkUnavailable'}}
        isRetrying={refresh.refreshing}
        onRetry={refresh.onRefresh}
      />
    </StackScreen>
  );
}
