import {useState} from 'react';
import {getInitialAnswers} from '../../../domain/taxProfile/initialAnswers';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {asksFromYear} from '../../../domain/taxProfile/steps';
import {StepProgress} from '../../components/taxProfile/StepProgress';
import {useQuestionnaireSteps} from '../../components/taxProfile/useQuestionnaireSteps';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatters} from '../../hooks/useFormatters';
import {QuestionStepScreen, type StepHeader} from './QuestionStepScreen';
import {ResultStepScreen, type SaveProfile} from './ResultStepScreen';

interface Props {
  questionnaire: Questionnaire;
  onSave: SaveProfile;
  /** The header controls of the first step, which has no step to go back to. */
  firstStepHeader: Omit<StepHeader, 'title'>;
}

/** The steps of setup, or of an edit to one part of the profile. */
export function QuestionnaireScreen({questionnaire, onSave, firstStepHeader}: Props) {
  const formatters = useFormatters();
  const [initialAnswers] = useState(() => getInitialAnswers(questionnaire, formatters));
  const [answers, setAnswers] = useState(initialAnswers);
  const {step, stepIndex, stepCount, goForward, goBack} = useQuestionnaireSteps(
    questionnaire,
    answers,
  );
  const isFirstStep = stepIndex === 0;
  const hasEdits = JSON.stringify(answers) !== JSON.stringify(initialAnswers);
  const runUnguarded = useDiscardGuard(hasEdits && questionnaire.scope !== 'setup');

  const header: StepHeader = {
    title: <StepProgress stepNumber={stepIndex + 1} stepCount={stepCount} />,
    ...(isFirstStep ? firstStepHeader : {onBack: goBack}),
  };

  return step ? (
    <QuestionStepScreen
      key={step}
      header={header}
      step={step}
      questionnaire={questionnaire}
      answers={answers}
      showsFromYear={isFirstStep && asksFromYear(questionnaire)}
      onChange={setAnswers}
      onContinue={goForward}
    />
  ) : (
    <ResultStepScreen
      header={header}
      questionnaire={questionnaire}
      answers={answers}
      onSave={(change, options) => runUnguarded(() => onSave(change, options))}
    />
  );
}
