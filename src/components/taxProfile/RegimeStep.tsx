import {useTranslation} from 'react-i18next';
import {yearSettingsSchema} from '../../../domain/taxProfile/taxProfile';
import {ChoiceField} from '../form/ChoiceField';
import type {StepProps} from './StepProps';

export function RegimeStep({form}: StepProps) {
  const {t} = useTranslation();
  return (
    <ChoiceField
      control={form.control}
      name="settings.regime"
      appearance="cards"
      label={t('taxProfile.regime.label')}
      hint={t('taxProfile.regime.hint')}
      options={yearSettingsSchema.shape.regime.options.map(regime => ({
        value: regime,
        termId: regime,
        label: t(`taxProfile.regime.${regime}.name`),
        description: t(`taxProfile.regime.${regime}.description`),
      }))}
    />
  );
}
