import {useTranslation} from 'react-i18next';
import {issueCodeContract} from '../../../domain/auth/contracts';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {EmailFormScreen} from '../../screens/auth/EmailFormScreen';
import {callContract} from '../../services/backend/callContract';

export function RequestCodeContainer({navigation, route}: RootScreenProps<'RequestCode'>) {
  const {t} = useTranslation();
  const {functions} = useServices();
  const {locale} = useFormatters();

  async function requestCode(email: string) {
    await callContract(functions, issueCodeContract, {email, locale});
    navigation.navigate('EnterCode', {email});
  }

  return (
    <EmailFormScreen
      title={t('auth.code.requestTitle')}
      subtitle={t('auth.code.requestSubtitle')}
      submitLabel={t('auth.code.send')}
      initialEmail={route.params.email}
      onSubmit={requestCode}
      onBack={navigation.goBack}
    />
  );
}
