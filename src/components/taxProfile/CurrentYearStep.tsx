import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {
  getUnpaidVatStartDate,
  isPriorYearVatPending,
} from '../../../domain/taxProfile/settingsOptions';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';
import {YearTotalsFields} from './YearTotalsFields';

export function CurrentYearStep(step: StepProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {cutoffDate} = step.questionnaire;
  const year = getYear(cutoffDate);
  const vatStartMonth = formatDate(getUnpaidVatStartDate(year, cutoffDate), 'month');
  // Until last year's VAT is due, its own step asks for the credit that it carries forward.
  const creditScope = isPriorYearVatPending(cutoffDate) ? 'withoutCarried' : 'withCarried';
  return (
    <>
      <YearTotalsFields step={step} group="currentYear" year={year} />
      <AmountQuestion
        step={step}
        name="currentYear.unpaidVatCents"
        label={t('taxProfile.figures.vat')}
        hint={t('taxProfile.figures.vatHint', {date: vatStartMonth})}
      />
      <AmountQuestion
        step={step}
        name="currentYear.vatCreditCents"
        label={t('taxProfile.figures.vatCredit')}
        hint={t(`taxProfile.figures.vatCreditHint.${creditScope}`, {date: vatStartMonth})}
      />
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
