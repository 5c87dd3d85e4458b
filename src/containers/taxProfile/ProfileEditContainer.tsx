import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileChange} from '../../../domain/taxProfile/profileChange';
import {createQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import {showToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useTaxInput} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {QuestionnaireScreen} from '../../screens/taxProfile/QuestionnaireScreen';
import {buildProfileWrites} from './buildProfileWrites';

export function ProfileEditContainer({
  navigation,
  route,
}: RootScreenProps<'TaxProfileEdit' | 'OpeningFigures'>) {
  const {t} = useTranslation();
  const repository = useRepository();
  const input = useTaxInput();
  // A snapshot, so that a pull or the save itself cannot change the steps on screen.
  const [questionnaire] = useState(() =>
    createQuestionnaire(route.params?.part ?? 'openingFigures', input),
  );

  async function saveChange(change: ProfileChange) {
    await repository.commitRequests(buildProfileWrites(change));
    navigation.goBack();
    showToast(t('taxProfile.saved'));
  }

  return (
    <QuestionnaireScreen
      questionnaire={questionnaire}
      onSave={saveChange}
      firstStepHeader={{backIcon: 'x', onBack: navigation.goBack}}
    />
  );
}
