import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../../domain/dates/isoDate';
import type {InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import {useToday} from '../../../contexts/TodayContext';
import {ChoiceChips} from '../../form/ChoiceChips';
import {DateField} from '../../form/DateField';
import {FieldFrame} from '../../form/FieldFrame';

const PAYMENT_DAY_COUNTS = [15, 30, 60];

export function DateSection({hasPaymentTerm}: {hasPaymentTerm: boolean}) {
  const {t} = useTranslation();
  const today = useToday();
  const {control, setValue} = useFormContext<InvoiceFormValues>();
  const [date, dueDate] = useWatch({control, name: ['date', 'dueDate']});
  const dueDateOptions = [
    {value: null, label: t('invoices.editor.noPaymentTerm')},
    ...PAYMENT_DAY_COUNTS.map(count => ({
      value: addDays(date, count),
      label: t('invoices.editor.paymentDays', {count}),
    })),
  ];
  return (
    <>
      <DateField control={control} name="date" label={t('invoices.editor.date')} maxDate={today} />
      {hasPaymentTerm && (
        <FieldFrame label={t('invoices.editor.paymentTerm')}>
          <ChoiceChips<string | null>
            label={t('invoices.editor.paymentTerm')}
            options={dueDateOptions}
            value={dueDate}
            onChange={value => setValue('dueDate', value, {shouldDirty: true})}
          />
        </FieldFrame>
      )}
      {dueDate !== null && (
        <DateField
          control={control}
          name="dueDate"
          label={t('invoices.editor.dueDate')}
          minDate={date}
        />
      )}
    </>
  );
}
