import {useMemo} from 'react';
import {getInitialAnswers} from '../../../domain/taxProfile/initialAnswers';
import {createQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import {listQuestions, type StepName} from '../../../domain/taxProfile/questions';
import {useFormatters} from '../../hooks/useFormatters';
import {useSingletonRefusal} from '../../hooks/useSingletonRefusal';
import {useTaxInput} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {TaxProfileScreen} from '../../screens/taxProfile/TaxProfileScreen';

export function TaxProfileContainer({navigation}: RootScreenProps<'TaxProfile'>) {
  const input = useTaxInput();
  const questionnaire = useMemo(() => createQuestionnaire('business', input), [input]);
  const savedAnswers = getInitialAnswers(questionnaire, useFormatters());
  const hasQuestions = (step: StepName) =>
    listQuestions(step, questionnaire, savedAnswers).length > 0;
  return (
    <TaxProfileScreen
      position={questionnaire.position}
      showsStartupRate={hasQuestions('startupRate')}
      showsAddizionali={hasQuestions('addizionali')}
      refusal={useSingletonRefusal('taxProfile')}
      onEdit={part => navigation.navigate('TaxProfileEdit', {part})}
      onBack={navigation.goBack}
    />
  );
}
