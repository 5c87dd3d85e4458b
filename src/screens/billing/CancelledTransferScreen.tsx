import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

export function CancelledTransferScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('billing.transfer.title')} onBack={onBack}>
      <EmptyState
        icon="x"
        title={t('billing.transfer.cancelled.title')}
        message={t('billing.transfer.cancelled.message')}
        action={{label: t('common.done'), onPress: onBack}}
      />
    </StackScreen>
  );
}
