import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {EmailFormScreen} from '../../screens/auth/EmailFormScreen';
import {ResetLinkSentScreen} from '../../screens/auth/ResetLinkSentScreen';

export function ResetPasswordContainer({navigation, route}: RootScreenProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const {auth} = useServices();
  const {locale} = useFormatters();
  const [isSent, setIsSent] = useState(false);

  async function sendResetLink(email: string) {
    await auth.sendPasswordReset(email, locale);
    setIsSent(true);
  }

  if (isSent) {
    return <ResetLinkSentScreen onBack={navigation.goBack} />;
  }
  return (
    <EmailFormScreen
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      submitLabel={t('auth.reset.send')}
      initialEmail={route.params.email}
      onSubmit={sendResetLink}
      onBack={navigation.goBack}
    />
  );
}
