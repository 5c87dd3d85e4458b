import {Fragment, useCallback, useState} from 'react';
import type {Answers} from '../../../domain/taxProfile/answers';
import {getInitialAnswers} from '../../../domain/taxProfile/initialAnswers';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {restoreAnswers, type SetupDraft} from '../../../domain/taxProfile/setupDraft';
import {asksFromYear} from '../../../domain/taxProfile/steps';
import {DoubleTapGuard} from '../../components/taxProfile/DoubleTapGuard';
import {StepProgress} from '../../components/taxProfile/StepProgress';
import {useQuestionnairePages} from '../../components/taxProfile/useQuestionnairePages';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatters} from '../../hooks/useFormatters';
import {QuestionStepScreen, type StepHeader} from './QuestionStepScreen';
import {ResultStepScreen, type SaveProfile} from './ResultStepScreen';

interface Props {
  questionnaire: Questionnaire;
  initialDraft?: SetupDraft | null;
  onChangeDraft?: (draft: SetupDraft) => void;
  onSave: SaveProfile;
  /** The header controls of the first step, which has no step to go back to. */
  firstStepHeader: Omit<StepHeader, 'title'>;
}

/** The steps of setup, or of an edit to one part of the profile. */
export function QuestionnaireScreen({
  questionnaire,
  initialDraft,
  onChangeDraft,
  onSave,
  firstStepHeader,
}: Props) {
  const {cutoffDate} = questionnaire;
  const formatters = useFormatters();
  const [initialAnswers] = useState(() => getInitialAnswers(questionnaire, formatters));
  const [answers, setAnswers] = useState(() =>
    initialDraft ? restoreAnswers(initialAnswers, initialDraft, cutoffDate) : initialAnswers,
  );
  const {page, isFirstPage, sectionFractions, goForward, goBack} = useQuestionnairePages(
    questionnaire,
    answers,
  );
  const hasEdits = JSON.stringify(answers) !== JSON.stringify(initialAnswers);
  const runUnguarded = useDiscardGuard(hasEdits && questionnaire.scope !== 'setup');

  const changeAnswers = useCallback(
    (changedAnswers: Answers) => {
      setAnswers(changedAnswers);
      onChangeDraft?.({cutoffDate, answers: changedAnswers});
    },
    [cutoffDate, onChangeDraft],
  );

  const header: StepHeader = {
    title: <StepProgress sectionFractions={sectionFractions} />,
    ...(isFirstPage ? firstStepHeader : {onBack: goBack}),
  };

  return (
    <Fragment key={page}>
      {page !== 'result' ? (
        <QuestionStepScreen
          header={header}
          step={page}
          questionnaire={questionnaire}
          answers={answers}
          showsFromYear={isFirstPage && asksFromYear(questionnaire)}
          onChange={changeAnswers}
          onContinue={goForward}
        />
      ) : (
        <ResultStepScreen
          header={header}
          questionnaire={questionnaire}
          answers={answers}
          onSave={(change, options) => runUnguarded(() => onSave(change, options))}
        />
      )}
      <DoubleTapGuard />
    </Fragment>
  );
}
