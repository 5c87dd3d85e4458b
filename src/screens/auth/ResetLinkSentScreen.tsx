import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

export function ResetLinkSentScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen title={null} onBack={onBack}>
      <EmptyState
        icon="mail"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage')}
        action={{label: t('auth.reset.backToSignIn'), onPress: onBack}}
      />
    </StackScreen>
  );
}
