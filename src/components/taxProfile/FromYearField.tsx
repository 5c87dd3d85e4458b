import {useTranslation} from 'react-i18next';
import {listChangeYears} from '../../../domain/taxProfile/answeredYears';
import {ChoiceField} from '../form/ChoiceField';
import type {StepProps} from './StepProps';

export function FromYearField({questionnaire, form, answers}: StepProps) {
  const {t} = useTranslation();
  const {fromYear} = answers.period;
  return (
    <ChoiceField
      control={form.control}
      name="period.fromYear"
      label={t('taxProfile.fromYear.label')}
      hint={
        fromYear === null
          ? t('taxProfile.fromYear.startHint')
          : t('taxProfile.fromYear.yearHint', {year: fromYear})
      }
      options={[
        {value: null, label: t('taxProfile.fromYear.start')},
        ...listChangeYears(questionnaire.position).map(year => ({
          value: year,
          label: String(year),
        })),
      ]}
    />
  );
}
