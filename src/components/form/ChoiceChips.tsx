import {StyleSheet} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';
import {Touchable} from '../common/Touchable';
import type {Option} from './Option';

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value> extends ChoicesProps<Value> {
  justify?: 'flex-start' | 'center';
}

export function ChoiceChips<Value>({label, options, value, justify, onChange}: Props<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row role="radiogroup" aria-label={label} gap={isNarrow ? 6 : 8} justify={justify} wrap>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.chip, isNarrow && styles.narrowChip, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}>
            <AppText
              variant="detailStrong"
              color={isSelected ? 'onTint' : 'secondary'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, tones}) =>
  StyleSheet.create({
    chip: {
      justifyContent: 'center',
      minWidth: SIZE.touchTarget,
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: tones.neutral.background,
      borderRadius: RADIUS.chip,
      backgroundColor: tones.neutral.background,
    },
    narrowChip: {paddingHorizontal: 8},
    selected: {borderColor: colors.progress, backgroundColor: colors.tint},
  }),
);
