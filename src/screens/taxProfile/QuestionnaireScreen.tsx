import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getInitialAnswers} from '../../../domain/taxProfile/initialAnswers';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {asksFromYear} from '../../../domain/taxProfile/steps';
import {Button} from '../../components/common/Button';
import {Row} from '../../components/common/Stack';
import {StepProgress} from '../../components/taxProfile/StepProgress';
import {useQuestionnaireSteps} from '../../components/taxProfile/useQuestionnaireSteps';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatters} from '../../hooks/useFormatters';
import {QuestionStepScreen, type StepHeader} from './QuestionStepScreen';
import {ResultStepScreen, type SaveProfile} from './ResultStepScreen';

interface Props {
  questionnaire: Questionnaire;
  onSave: SaveProfile;
  /** Leaves from the first step: setup signs out, and an edit closes. */
  onExit: () => void;
}

/** The steps of setup, or of an edit to one part of the profile. */
export function QuestionnaireScreen({questionnaire, onSave, onExit}: Props) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [initialAnswers] = useState(() => getInitialAnswers(questionnaire, formatters));
  const [answers, setAnswers] = useState(initialAnswers);
  const {step, stepIndex, stepCount, goForward, goBack} = useQuestionnaireSteps(
    questionnaire,
    answers,
  );
  const isSetup = questionnaire.scope === 'setup';
  const isFirstStep = stepIndex === 0;
  const hasEdits = JSON.stringify(answers) !== JSON.stringify(initialAnswers);
  const runUnguarded = useDiscardGuard(hasEdits && !isSetup);

  const header: StepHeader = {
    title: (
      <Row gap={16} style={styles.title}>
        <StepProgress stepNumber={stepIndex + 1} stepCount={stepCount} />
        {isSetup && isFirstStep && (
          <Button variant="link" label={t('common.signOut.action')} onPress={onExit} />
        )}
      </Row>
    ),
    ...(!isFirstStep && {onBack: goBack}),
    ...(isFirstStep && !isSetup && {backIcon: 'x', onBack: onExit}),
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

const styles = StyleSheet.create({
  title: {paddingRight: 10},
});
