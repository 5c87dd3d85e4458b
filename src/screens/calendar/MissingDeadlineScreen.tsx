import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

/** For a deadline that changed figures or another device removed, such as an old reminder's. */
export function MissingDeadlineScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen title={null} onBack={onBack}>
      <EmptyState
        icon="calendar"
        title={t('calendar.missing.title')}
        message={t('calendar.missing.message')}
        action={{label: t('common.done'), onPress: onBack}}
      />
    </StackScreen>
  );
}
