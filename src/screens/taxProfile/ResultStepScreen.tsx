import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answers} from '../../../domain/taxProfile/answers';
import {buildProfileChange, type ProfileChange} from '../../../domain/taxProfile/profileChange';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';
import {Button} from '../../components/common/Button';
import {PageTitle} from '../../components/common/PageTitle';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {StackScreen} from '../../components/layout/StackScreen';
import {TargetCard} from '../../components/taxProfile/TargetCard';
import {TargetDetails} from '../../components/taxProfile/TargetDetails';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import type {StepHeader} from './QuestionStepScreen';

export type SaveProfile = (change: ProfileChange, options: {opensImport: boolean}) => Promise<void>;

interface Props {
  header: StepHeader;
  questionnaire: Questionnaire;
  answers: Answers;
  onSave: SaveProfile;
}

/** Shows the target that the answers give, before anything is saved. */
export function ResultStepScreen({header, questionnaire, answers, onSave}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatWholeEuros} = useFormatters();
  const change = useMemo(
    () => buildProfileChange(questionnaire, answers),
    [questionnaire, answers],
  );
  const saving = useAsyncAction(onSave);
  const mode = questionnaire.scope === 'setup' ? 'setup' : 'edit';
  const {target, required, monthlySaving} = change.position.setAside;

  function getCaption(): string {
    const oldTargetCents = questionnaire.position.setAside.target.amountCents;
    if (mode === 'edit') {
      return oldTargetCents === target.amountCents
        ? t('taxProfile.result.unchanged')
        : t('taxProfile.result.oldTarget', {amount: formatAmount(oldTargetCents)});
    }
    if (monthlySaving.amountCents > 0) {
      const amount = formatWholeEuros(monthlySaving.amountCents);
      return t('taxProfile.result.monthlySaving', {amount});
    }
    return t(`taxProfile.result.${required.amountCents > 0 ? 'covered' : 'nothingDue'}`);
  }

  const footer = (
    <>
      <ErrorMessage error={saving.error} />
      <Button
        label={t(`taxProfile.result.${mode}.save`)}
        isLoading={saving.isRunning}
        onPress={() => saving.run(change, {opensImport: false})}
      />
      {mode === 'setup' && (
        <Button
          variant="link"
          icon="download"
          label={t('taxProfile.result.import')}
          disabled={saving.isRunning}
          onPress={() => saving.run(change, {opensImport: true})}
        />
      )}
    </>
  );
  return (
    <StackScreen {...header} footer={footer}>
      <PageTitle
        title={t(`taxProfile.result.${mode}.title`)}
        subtitle={t(`taxProfile.result.${mode}.subtitle`)}
      />
      <TargetCard targetCents={target.amountCents} caption={getCaption()} />
      <TargetDetails position={change.position} />
    </StackScreen>
  );
}
