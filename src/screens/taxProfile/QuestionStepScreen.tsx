import {useEffect, type ComponentProps, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {getYear} from '../../../domain/dates/isoDate';
import type {Answers} from '../../../domain/taxProfile/answers';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {listQuestions, type StepName} from '../../../domain/taxProfile/questions';
import {createStepSchema} from '../../../domain/taxProfile/steps';
import {PageTitle} from '../../components/common/PageTitle';
import {SubmitButton} from '../../components/form/SubmitButton';
import {StackScreen} from '../../components/layout/StackScreen';
import {ActivityStep} from '../../components/taxProfile/ActivityStep';
import {AddizionaliStep} from '../../components/taxProfile/AddizionaliStep';
import {BusinessStep} from '../../components/taxProfile/BusinessStep';
import {CurrentYearStep} from '../../components/taxProfile/CurrentYearStep';
import {FromYearField} from '../../components/taxProfile/FromYearField';
import {PastDeadlinesStep} from '../../components/taxProfile/PastDeadlinesStep';
import {PensionStep} from '../../components/taxProfile/PensionStep';
import {PriorPaymentsStep} from '../../components/taxProfile/PriorPaymentsStep';
import {PriorYearStep} from '../../components/taxProfile/PriorYearStep';
import {RegimeStep} from '../../components/taxProfile/RegimeStep';
import {StartupRateStep} from '../../components/taxProfile/StartupRateStep';
import type {StepProps} from '../../components/taxProfile/StepProps';
import {useForfettarioFigures} from '../../components/taxProfile/useForfettarioFigures';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  business: BusinessStep,
  regime: RegimeStep,
  activity: ActivityStep,
  startupRate: StartupRateStep,
  addizionali: AddizionaliStep,
  pension: PensionStep,
  priorYear: PriorYearStep,
  priorPayments: PriorPaymentsStep,
  currentYear: CurrentYearStep,
  pastDeadlines: PastDeadlinesStep,
};

export type StepHeader = Pick<
  ComponentProps<typeof StackScreen>,
  'title' | 'backIcon' | 'onBack' | 'actions'
>;

interface Props {
  header: StepHeader;
  step: StepName;
  questionnaire: Questionnaire;
  answers: Answers;
  showsFromYear: boolean;
  onChange: (answers: Answers) => void;
  onContinue: () => void;
}

/** One step's form. It reports every edit, so that leaving the step in either direction keeps it. */
export function QuestionStepScreen({
  header,
  step,
  questionnaire,
  answers,
  showsFromYear,
  onChange,
  onContinue,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const form = useSchemaForm({
    schema: createStepSchema(step, questionnaire),
    defaultValues: answers,
    confirmsDiscard: false,
    onSubmit: onContinue,
  });
  const year = getYear(questionnaire.cutoffDate);
  const textParams = {
    ...useForfettarioFigures(questionnaire.position),
    year,
    priorYear: year - 1,
    date: formatDate(questionnaire.cutoffDate),
  };
  const questions = listQuestions(step, questionnaire, answers);
  const textKey = questions[0] === 'opening.balanceCents' ? 'balanceOnly' : step;
  const title = t(`taxProfile.steps.${textKey}.title`, textParams);

  const {subscribe} = form;
  useEffect(
    () => subscribe({formState: {values: true}, callback: ({values}) => onChange({...values})}),
    [subscribe, onChange],
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const Step = STEP_COMPONENTS[step];
  const stepProps = {questionnaire, form, answers, questions};
  return (
    <StackScreen
      {...header}
      layout="form"
      footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <PageTitle title={title} subtitle={t(`taxProfile.steps.${textKey}.subtitle`, textParams)} />
      {showsFromYear && <FromYearField {...stepProps} />}
      <Step {...stepProps} />
    </StackScreen>
  );
}
