import {useMemo} from 'react';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {getInitialAnswers} from '../../../domain/taxProfile/initialAnswers';
import {createQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import {listQuestions, type StepName} from '../../../domain/taxProfile/questions';
import {useFormatters} from '../../hooks/useFormatters';
import {useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useTaxInput} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {TaxProfileScreen} from '../../screens/taxProfile/TaxProfileScreen';

export function TaxProfileContainer({navigation}: RootScreenProps<'TaxProfile'>) {
  const input = useTaxInput();
  const syncState = useSyncStates('taxProfile').get(SINGLETON_ID);
  const refusalActions = useRefusalActions('taxProfile');
  const questionnaire = useMemo(() => createQuestionnaire('business', input), [input]);
  const savedAnswers = getInitialAnswers(questionnaire, useFormatters());
  const hasQuestions = (step: StepName) =>
    listQuestions(step, questionnaire, savedAnswers).length > 0;
  return (
    <TaxProfileScreen
      position={questionnaire.position}
      showsStartupRate={hasQuestions('startupRate')}
      showsAddizionali={hasQuestions('addizionali')}
      syncState={syncState}
      refusalActions={refusalActions}
      onEdit={part => navigation.navigate('TaxProfileEdit', {part})}
      onBack={navigation.goBack}
    />
  );
}
