import type {FieldValues} from 'react-hook-form';
import {ChoiceChips} from './ChoiceChips';
import {FieldFrame} from './FieldFrame';
import type {Option} from './Option';
import {OptionCards} from './OptionCards';
import {useField, type FieldProps} from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<unknown>[];
  /** `chips` suits short labels; `cards` shows each option's description. */
  appearance?: 'chips' | 'cards';
};

/** One of a few options, all visible. */
export function ChoiceField<Values extends FieldValues, Output>({
  options,
  appearance = 'chips',
  label,
  hint,
  ...binding
}: Props<Values, Output>) {
  const {value, onChange, error} = useField(binding);
  const Choices = appearance === 'chips' ? ChoiceChips : OptionCards;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Choices<unknown> label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
