import {useTranslation} from 'react-i18next';
import {Notice} from '../feedback/Notice';
import {TextField} from '../form/TextField';
import type {StepProps} from './StepProps';

export function AddizionaliStep({form}: StepProps) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="settings.regionalRate"
        kind="percent"
        label={t('taxProfile.addizionali.regional')}
        hint={t('taxProfile.addizionali.regionalHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('settings.municipalRate')}
      />
      <TextField
        control={form.control}
        name="settings.municipalRate"
        kind="percent"
        label={t('taxProfile.addizionali.municipal')}
        hint={t('taxProfile.addizionali.municipalHint')}
      />
      <Notice message={t('taxProfile.addizionali.notice')} />
    </>
  );
}
