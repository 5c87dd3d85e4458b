import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {DatePrompt} from './DatePrompt';
import {FieldFrame} from './FieldFrame';
import {PickerBox} from './InputBox';
import {useField, type FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  minDate?: IsoDate;
  maxDate?: IsoDate;
};

/** Holds an IsoDate, or an empty string before the user chooses one. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...range
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useToday();
  const {value, onChange, error} = useField({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const describeDate = (date: IsoDate) =>
    date === today
      ? t('common.todayWithDate', {date: formatDate(date, 'dayMonth')})
      : formatDate(date);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        icon="calendar"
        valueText={value ? describeDate(value) : null}
        placeholder={t('common.chooseDate')}
        isInvalid={error !== null}
        onPress={() => setIsOpen(true)}
      />
      <DatePrompt
        {...range}
        isOpen={isOpen}
        title={label}
        value={value || today}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
