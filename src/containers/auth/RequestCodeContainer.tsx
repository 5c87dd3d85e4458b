import {issueCodeContract} from '../../../domain/auth/contracts';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {RequestCodeScreen} from '../../screens/auth/RequestCodeScreen';
import {callContract} from '../../services/backend/callContract';

export function RequestCodeContainer({navigation, route}: RootScreenProps<'RequestCode'>) {
  const {functions} = useServices();
  const {locale} = useFormatters();
  const {purpose} = route.params;

  async function requestCode(email: string) {
    await callContract(functions, issueCodeContract, {email, locale});
    navigation.navigate('EnterCode', {email, purpose});
  }

  return (
    <RequestCodeScreen
      purpose={purpose}
      initialEmail={route.params.email}
      onSubmit={requestCode}
      onBack={navigation.goBack}
    />
  );
}
