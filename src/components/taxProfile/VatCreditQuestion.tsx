import {useTranslation} from 'react-i18next';
import {getUnpaidVatStartDate} from '../../../domain/taxProfile/settingsOptions';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';

interface Props {
  step: StepProps;
  group: 'priorYear' | 'currentYear';
  year: number;
}

export function VatCreditQuestion({step, group, year}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const quarterStartDate = getUnpaidVatStartDate(year, step.questionnaire.cutoffDate);
  return (
    <AmountQuestion
      step={step}
      name={`${group}.vatCreditCents`}
      label={t('taxProfile.figures.vatCredit')}
      hint={t('taxProfile.figures.vatCreditHint', {date: formatDate(quarterStartDate, 'month')})}
    />
  );
}
