import {useTranslation} from 'react-i18next';
import {issueCodeContract, verifyCodeContract} from '../../../domain/auth/contracts';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useServices} from '../../contexts/ServicesContext';
import {useSessionStore} from '../../contexts/SessionContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {EnterCodeScreen} from '../../screens/auth/EnterCodeScreen';
import {callContract} from '../../services/backend/callContract';

export function EnterCodeContainer({navigation, route}: RootScreenProps<'EnterCode'>) {
  const {t} = useTranslation();
  const {auth, functions} = useServices();
  const {locale} = useFormatters();
  const startSession = useSessionStore(state => state.startSession);
  const {email} = route.params;

  async function verifyCode(code: string) {
    const {customToken, wasPasswordRemoved} = await callContract(functions, verifyCodeContract, {
      email,
      code,
    });
    await startSession(await auth.signInWithToken(customToken));
    if (wasPasswordRemoved) {
      showToast(t('auth.code.passwordRemoved'), {
        label: t('auth.reset.send'),
        onPress: () =>
          auth
            .sendPasswordReset(email, locale)
            .then(() => showToast(t('auth.reset.sentTitle')), showErrorToast),
      });
    }
  }

  return (
    <EnterCodeScreen
      email={email}
      onSubmit={verifyCode}
      onResend={() => callContract(functions, issueCodeContract, {email, locale})}
      onBack={navigation.goBack}
    />
  );
}
