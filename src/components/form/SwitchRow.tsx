import type {FieldValues} from 'react-hook-form';
import {StyleSheet, Switch} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {SIZE} from '../../styles/metrics';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {useField, type FieldProps} from './useField';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({label, hint, value, disabled, onChange}: Props) {
  const {colors} = useTheme();
  return (
    <Row gap={16} style={styles.row}>
      <Column flex={1} gap={1}>
        <TermText>{label}</TermText>
        {hint !== undefined && (
          <TermText variant="caption" color="secondary">
            {hint}
          </TermText>
        )}
      </Column>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        thumbColor={colors.onAction}
        trackColor={{false: colors.controlBorder, true: colors.action}}
        ios_backgroundColor={colors.controlBorder}
        onValueChange={onChange}
      />
    </Row>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  label,
  hint,
  ...binding
}: FieldProps<Values, Output>) {
  const {value, onChange} = useField(binding);
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  row: {minHeight: SIZE.control, paddingVertical: 12},
});
