import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../sheets/OptionSheet';
import {FieldFrame} from './FieldFrame';
import {PickerBox} from './InputBox';
import type {Option} from './Option';
import {useField, type FieldProps} from './useField';

/** One of up to about twenty options, chosen in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  label,
  hint,
  ...binding
}: FieldProps<Values, Output> & {options: readonly Option<unknown>[]}) {
  const {t} = useTranslation();
  const {value, onChange, error} = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        icon={selectedOption?.icon}
        valueText={selectedOption?.label ?? null}
        placeholder={t('common.choose')}
        isInvalid={error !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
