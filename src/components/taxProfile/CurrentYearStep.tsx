import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {Notice} from '../feedback/Notice';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';
import {YearTotalsFields} from './YearTotalsFields';

export function CurrentYearStep(step: StepProps) {
  const {t} = useTranslation();
  const year = getYear(step.questionnaire.cutoffDate);
  return (
    <>
      <YearTotalsFields step={step} group="currentYear" year={year} />
      <AmountQuestion
        step={step}
        name="opening.balanceCents"
        label={t('taxProfile.figures.balance')}
        hint={t('taxProfile.figures.balanceHint')}
      />
      {step.questions.includes('currentYear.revenueCents') && (
        <Notice message={t('taxProfile.figures.itemisedNotice')} />
      )}
    </>
  );
}
