import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {previewAssumptions} from '../../../domain/taxProfile/profileChange';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';

const PAYMENT_FIELDS = ['taxAccontiPaidCents', 'inpsAccontiPaidCents', 'inpsPaidCents'] as const;

export function PriorPaymentsStep(step: StepProps) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatters();
  const {questionnaire, form, answers} = step;
  const year = getYear(questionnaire.cutoffDate) - 1;
  const assumptions = useMemo(
    () => previewAssumptions(questionnaire, answers),
    [questionnaire, answers],
  );

  function confirmAssumptions() {
    for (const {field, amountCents} of assumptions) {
      form.setValue(`priorYear.${field}`, formatAmountInput(amountCents));
    }
  }

  return (
    <>
      {PAYMENT_FIELDS.map(field => {
        const assumption = assumptions.find(candidate => candidate.field === field);
        return (
          <AmountQuestion
            key={field}
            step={step}
            name={`priorYear.${field}`}
            label={t(`taxProfile.payments.${field}.label`, {year})}
            hint={t(`taxProfile.payments.${field}.hint`, {year})}
            placeholder={
              assumption &&
              t('taxProfile.payments.assumed', {amount: formatAmountInput(assumption.amountCents)})
            }
          />
        );
      })}
      {assumptions.length > 0 && (
        <Notice
          message={t('taxProfile.payments.notice', {year, earlierYear: year - 1})}
          action={{label: t('taxProfile.payments.confirm'), onPress: confirmAssumptions}}
        />
      )}
    </>
  );
}
