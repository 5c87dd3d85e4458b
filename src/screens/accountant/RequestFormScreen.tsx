import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getPresetPeriod} from '../../../domain/accountant/period';
import {
  createRequestFormSchema,
  toRequestFormValues,
  type RequestFields,
} from '../../../domain/accountant/requestForm';
import {getYear} from '../../../domain/dates/isoDate';
import {formatQuarter} from '../../components/accountant/formatQuarter';
import {NeededKindsField} from '../../components/accountant/NeededKindsField';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DateField} from '../../components/form/DateField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useToday} from '../../contexts/TodayContext';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  initialFields: RequestFields;
  isNew: boolean;
  onSubmit: (fields: RequestFields) => Promise<void>;
  onBack: () => void;
}

export function RequestFormScreen({initialFields, isNew, onSubmit, onBack}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const form = useSchemaForm({
    schema: createRequestFormSchema(today),
    defaultValues: toRequestFormValues(initialFields, today),
    onSubmit,
  });
  const {control} = form;
  const preset = useWatch({control, name: 'preset'});
  const presetOptions = [
    {value: 'lastQuarter', label: formatQuarter(t, getPresetPeriod('lastQuarter', today))},
    {value: 'lastYear', label: t('accountant.form.lastYear', {year: getYear(today) - 1})},
    {value: 'yearToDate', label: t('accountant.form.yearToDate', {year: getYear(today)})},
    {value: 'custom', label: t('accountant.form.custom')},
  ];
  return (
    <StackScreen
      layout="form"
      backIcon="x"
      title={t(isNew ? 'accountant.newRequest' : 'accountant.form.editTitle')}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t(isNew ? 'common.continue' : 'common.save')} />}>
      <TextField
        control={control}
        name="title"
        label={t('accountant.form.title')}
        placeholder={t('accountant.form.titlePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('recipientEmail')}
      />
      <TextField
        control={control}
        name="recipientEmail"
        kind="email"
        label={t('accountant.form.recipient')}
      />
      <ChoiceField
        control={control}
        name="preset"
        label={t('accountant.form.period')}
        options={presetOptions}
      />
      {preset === 'custom' && (
        <>
          <DateField control={control} name="periodFrom" label={t('accountant.form.periodFrom')} />
          <DateField control={control} name="periodTo" label={t('accountant.form.periodTo')} />
        </>
      )}
      <NeededKindsField
        control={control}
        name="neededKinds"
        label={t('accountant.form.neededKinds')}
      />
    </StackScreen>
  );
}
