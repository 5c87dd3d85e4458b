import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A symbol before the text, such as "€". */
  unit?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  icon,
  unit,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color="secondary" />}
      {unit !== undefined && (
        <AppText color="secondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
      <TextInput
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

interface PickerBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerBoxProps) {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[styles.box, isInvalid && styles.invalid]}
      onPress={onPress}>
      {icon && <Icon name={icon} size={18} color="secondary" />}
      <AppText color={valueText === null ? 'secondary' : 'text'} style={styles.pickerText}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: SIZE.control,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    focused: {borderColor: colors.progress, boxShadow: `0 0 0 1px ${colors.progress}`},
    invalid: {borderColor: colors.destructive, boxShadow: `0 0 0 1px ${colors.destructive}`},
    unit: {flexShrink: 0},
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: 14,
      fontSize: 16,
      color: colors.text,
    },
    multiline: {minHeight: 88, textAlignVertical: 'top'},
    pickerText: {flex: 1, paddingVertical: 8},
  }),
);
