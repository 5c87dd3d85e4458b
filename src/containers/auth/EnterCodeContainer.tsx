import {issueCodeContract, verifyCodeContract} from '../../../domain/auth/contracts';
import {useServices} from '../../contexts/ServicesContext';
import {useSessionStore} from '../../contexts/SessionContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {EnterCodeScreen} from '../../screens/auth/EnterCodeScreen';
import {callContract} from '../../services/backend/callContract';

export function EnterCodeContainer({navigation, route}: RootScreenProps<'EnterCode'>) {
  const {auth, functions} = useServices();
  const {locale} = useFormatters();
  const startSession = useSessionStore(state => state.startSession);
  const {email, purpose} = route.params;

  async function verifyCode(code: string) {
    const result = await callContract(functions, verifyCodeContract, {email, code});
    if (purpose === 'passwordReset' || result.wasClaimed) {
      navigation.replace('NewPassword', result);
    } else {
      await startSession(await auth.signInWithToken(result.customToken));
    }
  }

  return (
    <EnterCodeScreen
      email={email}
      purpose={purpose}
      onSubmit={verifyCode}
      onResend={() => callContract(functions, issueCodeContract, {email, locale})}
      onBack={navigation.goBack}
    />
  );
}
