import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {getAnsweredRegime} from '../../../domain/taxProfile/answeredYears';
import {Notice} from '../feedback/Notice';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';
import {YearTotalsFields} from './YearTotalsFields';

export function PriorYearStep(step: StepProps) {
  const {t} = useTranslation();
  const nextYear = getYear(step.questionnaire.cutoffDate);
  const year = nextYear - 1;
  const regime = getAnsweredRegime(step.questionnaire, step.answers, year);
  const creditHandling = step.questions.includes('priorYear.vatCreditCents')
    ? 'beforeCredit'
    : 'afterCredit';
  return (
    <>
      <YearTotalsFields step={step} group="priorYear" year={year} />
      <AmountQuestion
        step={step}
        name="priorYear.lastQuarterVatCents"
        label={t('taxProfile.figures.lastQuarterVat')}
        hint={t(`taxProfile.figures.lastQuarterVatHint.${creditHandling}`, {nextYear})}
      />
      <AmountQuestion
        step={step}
        name="priorYear.vatCreditCents"
        label={t('taxProfile.figures.vatCredit')}
        hint={t('taxProfile.figures.vatCreditHint.lastQuarter')}
      />
      <AmountQuestion
        step={step}
        name="priorYear.vatAccontoPaidCents"
        label={t('taxProfile.figures.vatAcconto')}
        hint={t('taxProfile.figures.vatAccontoHint', {year})}
      />
      <AmountQuestion
        step={step}
        name="priorYear.taxCents"
        label={t('taxProfile.figures.tax', {year})}
        hint={t(`taxProfile.figures.taxHint.${regime}`, {nextYear})}
        placeholder={t('taxProfile.figures.taxPlaceholder')}
      />
      <Notice message={t('taxProfile.figures.itemisedNotice')} />
    </>
  );
}
