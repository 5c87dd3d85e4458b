import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {TYPOGRAPHY} from '../../styles/typography';
import {fitFontSize} from '../../utils/fitFontSize';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {ParsedAmountCaption} from './ParsedAmountCaption';
import {useField, type FieldProps} from './useField';

const MAX_FONT_SIZE = 52;
const PLACEHOLDER = '0';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'readOnly'>;

/** The large, centred amount at the top of a form. */
export function HeroAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {ref, value, onChange, onBlur, error} = useField({control, name});
  const text: string = value || PLACEHOLDER;
  const fontSize = fitFontSize(MAX_FONT_SIZE, text.length + 2, useWindowDimensions().width * 0.85);
  const symbolWidth = fontSize * 0.66;
  return (
    <Column gap={2}>
      <AppText variant="label" color="secondary" align="center">
        {label}
      </AppText>
      <View>
        {/* An invisible copy of the text positions the symbol, while the input keeps the full width. */}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.symbolRow]}>
          <AppText
            variant="hero"
            color={value ? 'text' : 'controlBorder'}
            allowFontScaling={false}
            style={{fontSize, width: symbolWidth}}>
            €
          </AppText>
          <AppText variant="hero" allowFontScaling={false} style={[styles.spacer, {fontSize}]}>
            {text}
          </AppText>
        </View>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          inputMode="decimal"
          returnKeyType="done"
          allowFontScaling={false}
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.controlBorder}
          inputAccessoryViewButtonLabel={t('common.done')}
          value={value}
          style={[
            TYPOGRAPHY.hero,
            styles.input,
            {fontSize, paddingLeft: symbolWidth, color: colors.text},
          ]}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </View>
      <ParsedAmountCaption text={text} align="center" />
      <ErrorMessage error={error} />
      {hint !== undefined && (
        <TermText variant="caption" color="secondary" align="center">
          {hint}
        </TermText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  symbolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spacer: {opacity: 0},
  input: {height: 72, padding: 0, textAlign: 'center', fontVariant: ['tabular-nums']},
});
