import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Answers} from '../../../domain/taxProfile/answers';
import {asksPastDeadlines} from '../../../domain/taxProfile/profileChange';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {listSteps} from '../../../domain/taxProfile/steps';
import {useBackPress} from '../../hooks/useBackPress';

/** Tracks the current step. Android's back button returns to the previous one. */
export function useQuestionnaireSteps(questionnaire: Questionnaire, answers: Answers) {
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [hasPastDeadlines, setHasPastDeadlines] = useState(false);
  const questionSteps = listSteps(questionnaire, answers);
  const steps = hasPastDeadlines ? [...questionSteps, 'pastDeadlines' as const] : questionSteps;

  function goForward() {
    if (stepIndex === questionSteps.length - 1 && !questionSteps.includes('pastDeadlines')) {
      setHasPastDeadlines(asksPastDeadlines(questionnaire, answers));
    }
    setStepIndex(stepIndex + 1);
  }

  const goBack = () => setStepIndex(stepIndex - 1);

  useBackPress(goBack, isFocused && stepIndex > 0);

  return {
    /** Null after the last question, where the result is shown. */
    step: steps[stepIndex] ?? null,
    stepIndex,
    stepCount: steps.length + 1,
    goForward,
    goBack,
  };
}
