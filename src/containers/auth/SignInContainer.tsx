import type {Credentials} from '../../../domain/auth/signInForms';
import {useServices} from '../../contexts/ServicesContext';
import {useSessionStore} from '../../contexts/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {SignInScreen} from '../../screens/auth/SignInScreen';

export function SignInContainer({navigation}: RootScreenProps<'SignIn'>) {
  const {auth} = useServices();
  const startSession = useSessionStore(state => state.startSession);
  const setLocale = useSessionStore(state => state.setLocale);
  const hasExpired = useSessionStore(state => state.hasExpired);
  const isFirstRun = useSessionStore(state => state.isFirstRun);

  async function submitCredentials({mode, email, password}: Credentials) {
    const user =
      mode === 'signUp'
        ? await auth.signUp(email, password)
        : await auth.signInWithPassword(email, password);
    await startSession(user);
  }

  return (
    <SignInScreen
      initialMode={isFirstRun ? 'signUp' : 'signIn'}
      hasSessionExpired={hasExpired}
      onSubmit={submitCredentials}
      onUseCode={email => navigation.navigate('RequestCode', {email, purpose: 'signIn'})}
      onForgotPassword={email =>
        navigation.navigate('RequestCode', {email, purpose: 'passwordReset'})
      }
      onChangeLocale={setLocale}
    />
  );
}
