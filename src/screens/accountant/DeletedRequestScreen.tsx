import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

export function DeletedRequestScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen title={null} onBack={onBack}>
      <EmptyState icon="trash-2" title={t('accountant.request.deleted')} />
    </StackScreen>
  );
}
