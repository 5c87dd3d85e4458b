import {useTranslation} from 'react-i18next';
import {getAnsweredRegime} from '../../../domain/taxProfile/answeredYears';
import {AmountQuestion} from './AmountQuestion';
import type {StepProps} from './StepProps';

interface Props {
  step: StepProps;
  group: 'priorYear' | 'currentYear';
  year: number;
}

export function YearTotalsFields({step, group, year}: Props) {
  const {t} = useTranslation();
  const regime = getAnsweredRegime(step.questionnaire, step.answers, year);
  return (
    <>
      <AmountQuestion
        step={step}
        name={`${group}.revenueCents`}
        label={t('taxProfile.figures.revenue', {year})}
        hint={t(`taxProfile.figures.revenueHint.${regime}`)}
      />
      <AmountQuestion
        step={step}
        name={`${group}.expenseCents`}
        label={t('taxProfile.figures.expenses')}
        hint={t('taxProfile.figures.expensesHint')}
      />
      <AmountQuestion
        step={step}
        name={`${group}.withholdingCents`}
        label={t('taxProfile.figures.withholding')}
        hint={t('taxProfile.figures.withholdingHint')}
      />
    </>
  );
}
