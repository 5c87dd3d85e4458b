import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {customDeadlineFormSchema} from '../../../domain/calendar/customDeadline';
import type {Deadline} from '../../../domain/calendar/deadline';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {DateField} from '../../components/form/DateField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Props {
  /** Null for a new deadline. */
  deadline: Deadline | null;
  initialDate?: IsoDate;
  onSubmit: (fields: z.output<typeof customDeadlineFormSchema>) => Promise<void>;
  onBack: () => void;
}

export function CustomDeadlineScreen({deadline, initialDate = '', onSubmit, onBack}: Props) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatters();
  const form = useSchemaForm({
    schema: customDeadlineFormSchema,
    defaultValues: {
      title: deadline?.title ?? '',
      date: deadline?.date ?? initialDate,
      amount: formatAmountInput(deadline?.amountCents),
    },
    onSubmit,
  });
  return (
    <StackScreen
      title={t(`calendar.custom.${deadline ? 'edit' : 'new'}`)}
      layout="form"
      backIcon="x"
      submitCount={form.formState.submitCount}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}>
      <TextField
        control={form.control}
        name="title"
        label={t('calendar.custom.name')}
        placeholder={t('calendar.custom.namePlaceholder')}
      />
      <DateField control={form.control} name="date" label={t('calendar.custom.date')} />
      <TextField
        control={form.control}
        name="amount"
        kind="amount"
        label={t('calendar.custom.amount')}
        hint={t('calendar.custom.amountHint')}
      />
    </StackScreen>
  );
}
