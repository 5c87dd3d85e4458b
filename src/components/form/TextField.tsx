import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame} from './FieldFrame';
import {InputBox, type InputBoxProps} from './InputBox';
import {ParsedAmountCaption} from './ParsedAmountCaption';
import {useField, type FieldProps} from './useField';

const INPUT_PRESETS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  amount: {inputMode: 'decimal', unit: '€'},
  percent: {inputMode: 'decimal', unit: '%'},
  digits: {inputMode: 'numeric'},
  /** An IBAN, codice fiscale or similar identifier. */
  code: {autoCapitalize: 'characters', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, icon: 'mail'},
} satisfies Record<string, InputBoxProps>;

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputBoxProps, 'ref' | 'value' | 'onChangeText'> & {kind?: keyof typeof INPUT_PRESETS};

/** Holds the text as typed. The form's schema converts it, for example to cents. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  ...inputProps
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const {ref, value, onChange, onBlur, error} = useField({control, name});
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        ref={ref}
        aria-label={label}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        // iOS shows it above a number pad, in English by default.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.continue' : 'common.done',
        )}
        value={value}
        isInvalid={error !== null}
        onChangeText={onChange}
        onBlur={onBlur}
        {...INPUT_PRESETS[kind]}
        {...inputProps}
      />
      {kind === 'amount' && <ParsedAmountCaption text={value} />}
    </FieldFrame>
  );
}
