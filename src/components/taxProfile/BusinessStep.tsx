import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/dates/isoDate';
import {OTHER_REGIMES} from '../../../domain/taxProfile/answeredYears';
import {ListCard} from '../common/Card';
import {DateField} from '../form/DateField';
import {SwitchField} from '../form/SwitchRow';
import {TextField} from '../form/TextField';
import {RegimeStep} from './RegimeStep';
import type {StepProps} from './StepProps';

export function BusinessStep(props: StepProps) {
  const {t} = useTranslation();
  const {questionnaire, form, answers, questions} = props;
  const {today} = questionnaire.input;
  const otherRegime = OTHER_REGIMES[answers.settings.regime];
  return (
    <>
      <TextField
        control={form.control}
        name="profile.partitaIva"
        kind="digits"
        icon="hash"
        label={t('taxProfile.business.partitaIva')}
        placeholder={t('taxProfile.business.partitaIvaPlaceholder')}
      />
      <DateField
        control={form.control}
        name="profile.startDate"
        label={t('taxProfile.business.startDate')}
        hint={t('taxProfile.business.startDateHint')}
        maxDate={today}
      />
      {questions.includes('settings.regime') && <RegimeStep {...props} />}
      {questions.includes('period.hasChangedRegime') && (
        <ListCard>
          <SwitchField
            control={form.control}
            name="period.hasChangedRegime"
            label={t('taxProfile.business.changedRegime')}
            hint={t(`taxProfile.regime.${otherRegime}.priorYear`, {year: getYear(today) - 1})}
          />
        </ListCard>
      )}
    </>
  );
}
