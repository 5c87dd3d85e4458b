import type {SavingsAccount} from '../../../domain/billing/transferForms';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {useRepository} from '../../contexts/SessionContext';
import {useSingleton} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {SavingsAccountScreen} from '../../screens/billing/SavingsAccountScreen';

export function SavingsAccountContainer({navigation}: RootScreenProps<'SavingsAccount'>) {
  const repository = useRepository();
  const settings = useSingleton('transferSettings');

  async function saveAccount(savingsAccount: SavingsAccount) {
    await repository.saveRecord('transferSettings', {
      ...settings,
      ...savingsAccount,
      id: SINGLETON_ID,
    });
    navigation.goBack();
  }

  return (
    <SavingsAccountScreen
      savedAccount={settings}
      onSubmit={saveAccount}
      onBack={navigation.goBack}
    />
  );
}
