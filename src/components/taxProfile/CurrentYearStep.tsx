import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {getUnpaidVatStartDate} from '../../../domain/taxProfile/settingsOptions';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';
import {VatCreditQuestion} from './VatCreditQuestion';
import {YearTotalsFields} from './YearTotalsFields';

export function CurrentYearStep(step: StepProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const year = getYear(step.questionnaire.cutoffDate);
  const vatStartDate = getUnpaidVatStartDate(year, step.questionnaire.cutoffDate);
  return (
    <>
      <YearTotalsFields step={step} group="currentYear" year={year} />
      <AmountQuestion
        step={step}
        name="currentYear.unpaidVatCents"
        label={t('taxProfile.figures.vat')}
        hint={t('taxProfile.figures.vatHint', {date: formatDate(vatStartDate, 'month')})}
      />
      <VatCreditQuestion step={step} group="currentYear" year={year} />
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
