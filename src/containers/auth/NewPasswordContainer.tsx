import {useServices} from '../../contexts/ServicesContext';
import {useSessionStore} from '../../contexts/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {NewPasswordScreen} from '../../screens/auth/NewPasswordScreen';

export function NewPasswordContainer({navigation, route}: RootScreenProps<'NewPassword'>) {
  const {auth} = useServices();
  const startSession = useSessionStore(state => state.startSession);
  const {customToken, wasClaimed} = route.params;
  return (
    <NewPasswordScreen
      wasClaimed={wasClaimed}
      onSubmit={password => auth.resetPassword(customToken, password).then(startSession)}
      onSkip={() => auth.signInWithToken(customToken).then(startSession)}
      onBack={navigation.goBack}
    />
  );
}
