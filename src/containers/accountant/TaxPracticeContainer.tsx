import {useTranslation} from 'react-i18next';
import type {TaxPracticeFields} from '../../../domain/accountant/taxPractice';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useSingleton} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {TaxPracticeScreen} from '../../screens/accountant/TaxPracticeScreen';

export function TaxPracticeContainer({navigation}: RootScreenProps<'TaxPractice'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const today = useToday();
  const practice = useSingleton('taxPractice');

  async function enablePractice(fields: TaxPracticeFields) {
    const enabledDate = practice?.isEnabled ? practice.enabledDate : today;
    await repository.saveRecord('taxPractice', {
      ...fields,
      id: SINGLETON_ID,
      isEnabled: true,
      enabledDate,
    });
    navigation.goBack();
  }

  async function disablePractice() {
    if (practice) {
      await repository.saveRecord('taxPractice', {...practice, isEnabled: false});
      navigation.goBack();
      showToast(t('accountant.practice.disabled'));
    }
  }

  return (
    <TaxPracticeScreen
      practice={practice}
      onSubmit={enablePractice}
      onDisable={() => disablePractice().catch(showErrorToast)}
      onBack={navigation.goBack}
    />
  );
}
